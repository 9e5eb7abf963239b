import {routes} from '../../../domain/dispatch/routes';
import {notifications} from '../../../domain/notifications/records';
import {shiftIdOf, shifts} from '../../../domain/schedule/shifts';
import {createTeam} from '../../support/team';

/** A team, with short forms for looking at its day. */
export async function createStation(details = {}) {
  const team = await createTeam(details);
  const {company} = team;
  return {
    ...team,
    dispatch: (callable, input) => company.call(team.dispatcher, callable, input),
    reread: route => company.read.get(routes, route.id),
    shiftOf: (person, date = company.today) => company.read.get(shifts, shiftIdOf(person.id, date)),
    async noticesOf(person) {
      const inbox = await company.read.list({
        collection: notifications,
        where: [['memberId', '==', person.id]],
      });
      return inbox.map(notice => notice.kind.replace('dispatch:notices.', '')).sort();
    },
  };
}

export const outcomeOf = call =>
  call.then(
    () => 'done',
    error => error.key?.replace(/^\w+:errors\./, '') ?? Promise.reject(error),
  );

export const outcomesOf = async calls => (await Promise.all(calls.map(outcomeOf))).sort();
