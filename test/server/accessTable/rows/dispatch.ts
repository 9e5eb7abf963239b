import {routes} from '../../../../domain/dispatch/routes';
import {SELF_AND_STAFF, type AccessRows} from '../table';

export const dispatchRows: AccessRows = {
  collections: [
    {
      collection: routes,
      example: ({addRoute, driver}) => addRoute('AT1', {memberId: driver.id}),
      readers: SELF_AND_STAFF,
    },
  ],
};
