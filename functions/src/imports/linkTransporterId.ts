import {Refusal} from '../../../domain/core/refusal';
import {linkTransporterId} from '../../../domain/imports/people';
import {editPerson} from '../access/membership';
import {handle} from '../core/handlers';
import {findPeople} from './people';

export const linkTransporterIdHandler = handle(linkTransporterId, async call => {
  const {memberId, transporterId} = call.input;
  const [holder] = await findPeople(call.change, [transporterId]);
  if (holder && holder.id !== memberId) {
    throw new Refusal('imports:errors.idTaken', {name: holder.displayName});
  }
  await editPerson(call.change, call, memberId, {transporterId});
});
