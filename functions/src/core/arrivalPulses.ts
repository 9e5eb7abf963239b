import {chatMutes} from '../../../domain/chat/mutes';
import type {Collection} from '../../../domain/core/collection';
import type {OwnedRecord} from '../../../domain/core/fields';
import {inspections} from '../../../domain/fleet/inspections';
import {inboxMarks} from '../../../domain/notifications/records';
import {receipts} from '../../../domain/receipts/records';
import {onArrival, type ServerArea} from './area';

const PULSED: Collection<OwnedRecord>[] = [inspections, receipts, inboxMarks, chatMutes];

/** Phones write these themselves, so their pulse beats when they arrive. */
export const arrivalPulses: ServerArea = {
  reactions: PULSED.map(collection =>
    onArrival({
      name: 'pulse',
      collection,
      work: async ({change, record}) => change.beat(collection, record),
    }),
  ),
};
