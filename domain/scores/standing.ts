import {groupBy} from '../core/lists';
import {compareText, searchable} from '../core/text';
import {resultIn} from './metrics';
import type {Metric, ScoreRow} from './records';
import {tierOf} from './tiers';

export interface Movement {
  /** Last week's standing. */
  from: string | null;
  /** Positive is up, for both. */
  tiers: number;
  points: number;
}

export interface Place extends ScoreRow {
  id: string;
  /** Shared by drivers with the same tier and score. */
  rank: number;
  /** Null while nobody has the row's Transporter ID. */
  member: {id: string; active: boolean} | null;
  displayName: string;
  movement: Movement | null;
}

export const byTransporterId = (rows: readonly ScoreRow[]): Map<string, ScoreRow> =>
  new Map(rows.map(row => [row.transporterId, row]));

export function movementOf(before: ScoreRow, after: ScoreRow): Movement {
  const tiers = (tierOf(before.standing)?.rank ?? NaN) - (tierOf(after.standing)?.rank ?? NaN);
  const points = (after.overall.value ?? NaN) - (before.overall.value ?? NaN);
  return {from: before.standing, tiers: tiers || 0, points: Math.round(points * 100) / 100 || 0};
}

/** Higher first, and missing last. */
const descending = (a: number | null | undefined, b: number | null | undefined): number =>
  (b ?? -Infinity) - (a ?? -Infinity) || 0;

export interface TierGroup<Row> {
  standing: string | null;
  rows: Row[];
}

/** Best tier first, each by score. Words of another network's are ordered by their best score. */
export function groupByTier<Row extends ScoreRow>(rows: readonly Row[]): TierGroup<Row>[] {
  const byScore = [...rows].sort((a, b) => descending(a.overall.value, b.overall.value));
  const groups = [...groupBy(byScore, row => searchable(row.standing ?? '')).values()].map(
    group => ({standing: group[0]?.standing ?? null, rows: group}),
  );
  // Another network may put its own word above one of ours, as Diamond is above Gold.
  const allKnown = groups.every(({standing}) => standing === null || tierOf(standing));
  const byBestScore = (a: TierGroup<Row>, b: TierGroup<Row>): number =>
    allKnown ? 0 : descending(a.rows[0]?.overall.value, b.rows[0]?.overall.value);
  const rankOf = ({standing}: TierGroup<Row>): number => tierOf(standing)?.rank ?? Infinity;
  return groups.sort(
    (a, b) =>
      Number(a.standing === null) - Number(b.standing === null) ||
      byBestScore(a, b) ||
      rankOf(a) - rankOf(b) ||
      compareText(a.standing ?? '', b.standing ?? ''),
  );
}

/** Ranks by the imported tier, then the imported score. */
export function rankWeek(
  rows: readonly ScoreRow[],
  earlierRows: readonly ScoreRow[],
  memberOf: (scoreId: string) => {id: string; active: boolean; displayName: string} | undefined,
): Place[] {
  const earlier = byTransporterId(earlierRows);
  const places: Place[] = [];
  for (const group of groupByTier(rows)) {
    for (const tied of groupBy(group.rows, row => row.overall.value).values()) {
      const rank = places.length + 1;
      const placed = tied.map((row): Place => {
        const member = memberOf(row.transporterId) ?? null;
        const before = earlier.get(row.transporterId);
        return {
          ...row,
          id: row.transporterId,
          rank,
          member,
          displayName: member?.displayName ?? row.name ?? row.transporterId,
          movement: before ? movementOf(before, row) : null,
        };
      });
      places.push(...placed.sort((a, b) => compareText(a.displayName, b.displayName)));
    }
  }
  return places;
}

/** By rank, or by one metric. Drivers with no data stay last either way. */
export function sortPlaces(
  ranked: readonly Place[],
  metric: Metric | undefined,
  worstFirst: boolean,
): Place[] {
  const sign = (metric && metric.better !== 'lower' ? 1 : -1) * (worstFirst ? -1 : 1);
  const meritOf = (place: Place): number | null => {
    const isRated = place.standing !== null || place.overall.value !== null;
    const value = metric ? resultIn(place, metric.key)?.value : isRated ? place.rank : null;
    return typeof value === 'number' ? sign * value : null;
  };
  return ranked
    .map(place => ({place, merit: meritOf(place)}))
    .sort((a, b) => descending(a.merit, b.merit))
    .map(({place}) => place);
}

/** 1 for up, -1 for down, 0 for neither. A change of tier counts before one of score. */
export const headingOf = (movement: Movement | null): number =>
  Math.sign(movement?.tiers || movement?.points || 0);

/** Those who moved one way, furthest first. */
export const moversAmong = (places: readonly Place[], heading: 1 | -1): Place[] =>
  places
    .filter(place => headingOf(place.movement) === heading)
    .sort(
      ({movement: a}, {movement: b}) =>
        heading * (descending(a?.tiers, b?.tiers) || descending(a?.points, b?.points)),
    );
