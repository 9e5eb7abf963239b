import {addDays} from '../../../domain/core/time';
import {notifications} from '../../../domain/notifications/records';
import {decideTimeOff, requestTimeOff} from '../../../domain/schedule/callables';
import {shiftIdOf, shifts} from '../../../domain/schedule/shifts';
import {createTeam} from '../../support/team';

/** A team whose days are counted from today. */
export async function createSchedule(details = {}) {
  const team = await createTeam(details);
  const {company, owner} = team;
  const {today} = company;
  const on = offset => addDays(today, offset);
  const ask = (person, first, last = first) =>
    company.call(person, requestTimeOff, {start: on(first), end: on(last), reason: 'Family'});
  return {
    ...team,
    on,
    ask,
    async grant(person, first, last = first) {
      const {id} = await ask(person, first, last);
      await company.call(owner, decideTimeOff, {id, decision: 'approved', note: ''});
      return id;
    },
    shiftOf: (person, offset) => company.read.get(shifts, shiftIdOf(person.id, on(offset))),
    noticesTo: async (person, name) =>
      (
        await company.read.list({collection: notifications, where: [['memberId', '==', person.id]]})
      ).filter(notice => notice.kind === `schedule:notices.${name}`),
  };
}

export const refusal = name => ({key: `schedule:errors.${name}`});
