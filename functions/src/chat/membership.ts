import type {Member} from '../../../domain/access/records';
import type {Channel} from '../../../domain/chat/channels';

export const membershipOf = (
  people: readonly Member[],
): Pick<Channel, 'memberIds' | 'memberNames'> => ({
  memberIds: people.map(person => person.id),
  memberNames: Object.fromEntries(people.map(person => [person.id, person.displayName])),
});
