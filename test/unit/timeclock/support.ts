import {instantOf} from '../../../domain/core/time';
import {newEntry} from '../../../domain/timeclock/entries';
import {inTimeOrder} from '../../../domain/timeclock/hours';
import {weekStartsAround, withEntries} from '../../../domain/timeclock/judge';

export const ZONE = 'America/Chicago';
export const ORG = {timezone: ZONE, weekStart: 0};

export const at = (moment: string) => instantOf(moment.slice(0, 10), moment.slice(11), ZONE);

export const punch = (type, moment: string) =>
  newEntry({id: `${type} ${moment}`, type, at: at(moment), arrivedAt: at(moment)}, ZONE);

/** One at a time, each seeing only the timecards that the server would read for it. */
export const arriving = (entries, cards = [], org = ORG) =>
  entries
    .reduce((held, entry) => {
      const [first, last] = weekStartsAround([entry], ZONE);
      const read = held.filter(({weekStart}) => first <= weekStart && weekStart <= last);
      return [
        ...held.filter(card => !read.includes(card)),
        ...withEntries(read, [entry], 'm', org),
      ];
    }, cards)
    .filter(card => card.entries.length > 0)
    .sort((a, b) => a.weekStart.localeCompare(b.weekStart));

export const entriesOf = cards => inTimeOrder(cards.flatMap(card => card.entries));
export const verdictsOf = cards => entriesOf(cards).map(entry => entry.verdict);
export const approved = card => ({...card, approval: {byName: 'Mia', at: 1}});
