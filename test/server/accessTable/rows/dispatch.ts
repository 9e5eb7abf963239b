import {addRoute, assignDriver, assignSpareVans, assignVan, callOut, editRoute, removeRoute, replaceDriver, undoCallOut} from '../../../../domain/dispatch/callables';
import {callOuts} from '../../../../domain/dispatch/callOuts';
import {routes} from '../../../../domain/dispatch/routes';
import {aboutDriver, SELF_AND_STAFF, STAFF, type AccessRows} from '../table';

const STAFF_ONLY = [addRoute, editRoute, removeRoute, assignDriver, assignVan, assignSpareVans, replaceDriver];

export const dispatchRows: AccessRows = {
  collections: [
    {
      collection: routes,
      example: team => team.addRoute('AT1', {memberId: team.driver.id}),
      readers: SELF_AND_STAFF,
    },
    {collection: callOuts, example: aboutDriver, readers: SELF_AND_STAFF},
  ],
  callables: [
    ...STAFF_ONLY.map(callable => ({callable, callers: STAFF})),
    ...[callOut, undoCallOut].map(callable => ({
      callable,
      callers: SELF_AND_STAFF,
      input: ({driver}) => ({memberId: driver.id, date: '2099-01-01', reason: 'sick', note: ''}),
    })),
  ],
};
