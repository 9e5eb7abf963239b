import {HOUR, MINUTE} from '../core/time';
import {LONGEST_SHIFT, mealTimeOf, stintsOf} from './hours';
import {isRejection, REVIEWABLE, type Entry, type Reviewable} from './timecards';

const LONGEST_WITHOUT_MEAL = 6 * HOUR;
const SHORTEST_MEAL = 20 * MINUTE;

export type ExceptionKind = Reviewable | 'missingOut' | 'missingMealEnd';

/** Something that a manager must settle before the week is approved. */
export interface Exception {
  kind: ExceptionKind;
  entry: Entry;
}

export const isReviewable = (kind: ExceptionKind): kind is Reviewable =>
  REVIEWABLE.some(each => each === kind);

function doubtsAbout({verdict, flags}: Entry): ExceptionKind[] {
  if (verdict === 'accepted') return flags;
  if (verdict === 'weekLocked') return ['afterApproval'];
  return isRejection(verdict) ? ['rejected'] : [];
}

/** The open ones, in time order. */
export function exceptionsOf(entries: readonly Entry[], now: number): Exception[] {
  const found = entries.flatMap(entry => doubtsAbout(entry).map(kind => ({kind, entry})));
  const stints = stintsOf(entries);
  for (const stint of stints) {
    const {in: opening, out, meals} = stint;
    const unended = meals.find(meal => !meal.end);
    if (!out) {
      const running = stint === stints.at(-1) && now - opening.at <= LONGEST_SHIFT;
      if (!running) found.push({kind: 'missingOut', entry: opening});
    } else if (unended) {
      found.push({kind: 'missingMealEnd', entry: unended.start});
    } else if (mealTimeOf(stint) < SHORTEST_MEAL && out.at - opening.at > LONGEST_WITHOUT_MEAL) {
      found.push({kind: 'noMeal', entry: out});
    }
  }
  return found
    .filter(({kind, entry}) => !entry.reviews.some(review => review.kind === kind))
    .sort((a, b) => a.entry.at - b.entry.at);
}

export function attentionAtOf(entries: readonly Entry[]): number | null {
  if (exceptionsOf(entries, 0).length > 0) return 0;
  const running = stintsOf(entries).find(stint => !stint.out);
  return running ? running.in.at + LONGEST_SHIFT : null;
}
