import {addRoute, callOut, replaceDriver} from '../../../domain/dispatch/callables';
import {routeFormOf} from '../../../domain/dispatch/routeDetails';
import {routes} from '../../../domain/dispatch/routes';
import {nth, type Sample} from '../sample';

/** A morning under way: one call-out covered, one still open, and an extra that nobody has yet. */
export async function seedDispatch(sample: Sample): Promise<void> {
  const {company, dispatcher, drivers} = sample;
  const date = company.today;
  const [sick, stranded, standby] = [nth(drivers, 22), nth(drivers, 23), nth(drivers, 26)];

  await company.change(change => {
    for (const {id, memberId} of sample.routes.slice(1, 14)) {
      change.update(routes, id, {seenById: memberId});
    }
  });
  await company.call(dispatcher, callOut, {
    memberId: stranded.id,
    date,
    reason: 'transport',
    note: "Car won't start.",
  });
  await company.call(dispatcher, replaceDriver, {
    memberId: stranded.id,
    date,
    replacementId: standby.id,
  });
  await company.call(sick, callOut, {
    memberId: sick.id,
    date,
    reason: 'sick',
    note: 'Fever since last night. Sorry for the short notice.',
  });
  await company.call(dispatcher, addRoute, {
    ...routeFormOf(),
    date,
    code: 'RX1',
    isExtra: true,
    stagingLocation: 'STG.K1',
    packageCount: '64',
    departureTime: '12:30',
  });
}
