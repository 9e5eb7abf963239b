import {randomUUID} from 'node:crypto';
import {
  changeVanStatus,
  closeDefect,
  repairDamage,
  reviewInspection,
  saveChecklist,
  saveVan,
  traceDamage,
} from '../../../../domain/fleet/callables';
import {damages} from '../../../../domain/fleet/damage';
import {defects} from '../../../../domain/fleet/defects';
import {inspectionKits, STARTER_KIT} from '../../../../domain/fleet/inspectionKit';
import {inspectionFlags, inspections, newInspection} from '../../../../domain/fleet/inspections';
import {statusChanges, vehicles} from '../../../../domain/fleet/vehicles';
import {aboutDriver, MEMBERS, SELF_AND_STAFF, STAFF, type AccessRows} from '../table';

export const fleetRows: AccessRows = {
  collections: [
    {collection: vehicles, example: ({addVan}) => addVan('AT-1'), readers: MEMBERS},
    {
      collection: inspectionKits,
      example: ({company}) => ({id: company.orgId, ...STARTER_KIT}),
      readers: MEMBERS,
    },
    {
      collection: inspections,
      example: async ({company, addVan}) => ({
        id: randomUUID(),
        ...newInspection({
          vehicleId: (await addVan('AT-2')).id,
          date: company.today,
          submittedAt: Date.now(),
        }),
      }),
      readers: SELF_AND_STAFF,
      owned: true,
    },
    ...[statusChanges, defects, damages, inspectionFlags].map(collection => ({
      collection,
      example: aboutDriver,
      readers: STAFF,
    })),
  ],
  callables: [
    saveVan,
    changeVanStatus,
    saveChecklist,
    closeDefect,
    repairDamage,
    traceDamage,
    reviewInspection,
  ].map(callable => ({callable, callers: STAFF})),
};
