import {nameSuggester, type Person} from '../people';
import type {RouteRow} from './routesFile';

export interface NamedDriver {
  code: string;
  nameInFile: string;
  person: Person;
}

/** For routes that have a name and no id: the person whom each name may mean. */
export function suggestDrivers(rows: readonly RouteRow[], people: readonly Person[]): NamedDriver[] {
  const suggest = nameSuggester(people.filter(person => person.active && person.transporterId));
  return rows.flatMap(({code, transporterIds, names: [nameInFile]}) => {
    if (!nameInFile || transporterIds.length > 0) return [];
    const person = suggest(nameInFile);
    return person ? {code, nameInFile, person} : [];
  });
}

export function withDrivers(rows: readonly RouteRow[], drivers: readonly NamedDriver[]): RouteRow[] {
  const idOn = new Map(drivers.map(({code, person}) => [code, person.transporterId]));
  return rows.map(row => {
    const transporterId = idOn.get(row.code);
    return transporterId ? {...row, transporterIds: [transporterId]} : row;
  });
}
