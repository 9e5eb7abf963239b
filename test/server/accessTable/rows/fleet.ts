import {vehicles} from '../../../../domain/fleet/vehicles';
import {MEMBERS, type AccessRows} from '../table';

export const fleetRows: AccessRows = {
  collections: [{collection: vehicles, example: ({addVan}) => addVan('AT-1'), readers: MEMBERS}],
};
