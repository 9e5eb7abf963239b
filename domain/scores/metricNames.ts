/* The network names one metric differently in each column and file. This finds which is which. */
import {searchable} from '../core/text';

const BRACKETED = /\(([^()]*)\)/g;
/** Words that come and go between the names of one metric. "Rate" isn't one: it names another. */
const FILLER = /dpmo|metric|score|pertrip/g;

/** The same for a label however it is spaced, punctuated or capitalized. */
export const metricKeyOf = (label: string): string =>
  searchable(label).replace(/[\s()/_.,:-]/g, '');

/** What a name may also be known as, from the surest to the loosest. */
function spellingsOf(name: string): string[][] {
  const parts = [name.replace(BRACKETED, ''), ...(name.match(BRACKETED) ?? [])].map(metricKeyOf);
  return [[metricKeyOf(name)], parts, parts.map(part => part.replace(FILLER, '') || part)];
}

/** Gives each label the one name that means it, if any. A surer match claims a name first. */
export function pairNames(
  labels: readonly string[],
  names: readonly string[],
): Map<string, string> {
  const wanted = labels.map(label => ({label, spellings: spellingsOf(label)}));
  const free = new Map(names.map(name => [name, spellingsOf(name)]));
  const pairs = new Map<string, string>();
  for (const looseness of [0, 1, 2]) {
    for (const {label, spellings} of wanted) {
      if (pairs.has(label)) continue;
      const ours = spellings[looseness] ?? [];
      // Two names that share only a bracket, such as a unit, aren't one metric.
      const [name] =
        [...free].find(([, {[looseness]: theirs = []}]) =>
          ours.some((spelling, index) =>
            index === 0 ? theirs.includes(spelling) : theirs[0] === spelling,
          ),
        ) ?? [];
      if (name === undefined) continue;
      pairs.set(label, name);
      free.delete(name);
    }
  }
  return pairs;
}
