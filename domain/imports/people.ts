import {z} from 'zod';
import type {Member, Profile} from '../access/records';
import {defineCallable, done} from '../core/callable';
import {id, requiredText} from '../core/fields';
import {groupBy, indexById} from '../core/lists';
import {searchable} from '../core/text';

export const transporterIdSchema = requiredText(40).toUpperCase();

/** A member together with what files know them by. */
export type Person = Member & Pick<Profile, 'email' | 'transporterId' | 'qualifications'>;

/** Someone whom a file names. */
export interface Named {
  transporterId: string;
  name: string | null;
}

export function peopleOf(members: readonly Member[], profiles: readonly Profile[]): Person[] {
  const profileOf = indexById(profiles);
  return members.flatMap(member => {
    const profile = profileOf.get(member.id);
    return profile ? [{...profile, ...member}] : [];
  });
}

export const byTransporterId = (people: readonly Person[]): Map<string | null, Person> =>
  new Map(people.map(person => [person.transporterId, person]));

/** Those whom nobody's Transporter ID matches, once each. */
export function unmatchedAmong(named: readonly Named[], people: readonly Person[]): Named[] {
  const known = byTransporterId(people);
  const strangers = named.filter(({transporterId}) => !known.has(transporterId));
  return [...groupBy(strangers, one => one.transporterId)].map(([transporterId, mentions]) => ({
    transporterId,
    name: mentions.find(one => one.name)?.name ?? null,
  }));
}

const SUFFIXES = ['jr', 'sr', 'ii', 'iii', 'iv'];

/** First name first, also for "Vega, Ana". */
const wordsOf = (name: string): string[] =>
  searchable(name.split(',').reverse().join(' '))
    .replace(/['’.]/g, '')
    .split(/[ -]+/)
    .filter(word => word && !SUFFIXES.includes(word));

/**
 * Makes a search for the one person whom a name may mean. Middle names and second surnames come
 * and go, so the first names must agree and one name must hold the other's last word.
 */
export function nameSuggester(people: readonly Person[]): (name: string | null) => Person | null {
  const worded = people.map(person => ({person, words: wordsOf(person.displayName)}));
  const byFirstName = groupBy(worded, ({words}) => words[0]);
  const endsWithin = (a: string[], b: string[]): boolean => b.indexOf(a.at(-1) ?? '', 1) > 0;
  return name => {
    const wanted = wordsOf(name ?? '');
    const alike = (byFirstName.get(wanted[0]) ?? []).filter(
      ({words}) => endsWithin(words, wanted) || endsWithin(wanted, words),
    );
    return alike.length === 1 ? (alike[0]?.person ?? null) : null;
  };
}

export const linkTransporterId = defineCallable({
  name: 'linkTransporterId',
  needs: ['writeAll', 'members'],
  input: z.object({memberId: id, transporterId: transporterIdSchema}),
  output: done,
});
