import {fuelStations, removeFuelStation, saveFuelStation} from '../../../../domain/fuel/stations';
import {ADMINS, MEMBERS, type AccessRows} from '../table';

export const fuelRows: AccessRows = {
  collections: [
    {
      collection: fuelStations,
      example: ({company}) => ({id: `${company.orgId}_station`}),
      readers: MEMBERS,
    },
  ],
  callables: [saveFuelStation, removeFuelStation].map(callable => ({callable, callers: ADMINS})),
};
