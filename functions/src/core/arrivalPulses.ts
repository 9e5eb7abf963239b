import type {Collection} from '../../../domain/core/collection';
import type {OwnedRecord} from '../../../domain/core/fields';
import {inspections} from '../../../domain/fleet/inspections';
import {receipts} from '../../../domain/receipts/records';
import {onArrival, type ServerArea} from './area';

const PULSED: Collection<OwnedRecord>[] = [inspections, receipts];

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
