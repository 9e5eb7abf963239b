import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {hashOf} from '../../domain/core/text';
import {addDays} from '../../domain/core/time';
import type {FileKind} from '../../domain/imports/fileKind';
import type {Named} from '../../domain/imports/people';

const TIERS = ['Platinum', 'Gold', 'Silver', 'Bronze'];

/** `edges` are each tier's best value, then the value that scores nothing. */
const METRICS = [
  {
    name: 'Speeding Event Rate',
    unit: ' (per trip)',
    digits: 2,
    weight: 20,
    edges: [0, 0.1, 0.2, 0.3, 0.4],
  },
  {
    name: 'Seatbelt-Off Rate',
    unit: ' (per trip)',
    digits: 2,
    weight: 20,
    edges: [0, 0.1, 0.2, 0.3, 0.4],
  },
  {
    name: 'Distractions Rate',
    unit: ' (per trip)',
    digits: 2,
    weight: 15,
    edges: [0, 0.1, 0.2, 0.3, 0.4],
  },
  {name: 'Delivery Completion DPMO', digits: 0, weight: 15, edges: [0, 1200, 2400, 3600, 4800]},
  {name: 'CDF DPMO', digits: 0, weight: 12, edges: [0, 800, 1600, 2400, 3200]},
  {name: 'DSB', digits: 0, weight: 10, edges: [0, 250, 500, 750, 1000]},
  {name: 'POD', sign: '%', digits: 1, weight: 8, edges: [100, 99.5, 99, 98.5, 98]},
] as const;

export interface SampleResult extends Named {
  /** From 0, perfect, to 1, by metric name. Without any, the week is made up from the ID. */
  slips?: Partial<Record<(typeof METRICS)[number]['name'], number>>;
}

const chance = (seed: string): number => parseInt(hashOf(seed).slice(0, 4), 16) / 0x10000;

function madeUpSlip(transporterId: string, week: string, metric: string): number {
  const proneness = 0.08 + 0.4 * chance(transporterId) ** 2;
  return Math.max(0, 1 - chance(transporterId + week + metric) / proneness) ** 2;
}

function lineOf(week: string, {transporterId, name, slips}: SampleResult): string[] {
  const results = METRICS.map(metric => {
    const slip = slips ? (slips[metric.name] ?? 0) : madeUpSlip(transporterId, week, metric.name);
    const [best, , , , worst] = metric.edges;
    const value = (best + slip * (worst - best)).toFixed(metric.digits);
    const score = Math.round(100 * (1 - slip));
    const tier = TIERS[Math.floor(slip * 4)] ?? 'Bronze';
    return {
      points: score * metric.weight,
      cells: [value + ('sign' in metric ? metric.sign : ''), tier, score, metric.weight],
    };
  });
  const overall = results.reduce((total, {points}) => total + points, 0) / 100;
  const standing = TIERS[[93, 85, 75].filter(edge => overall <= edge).length];
  const packages = 620 + Math.floor(560 * chance(week + transporterId));
  const cells = results.flatMap(result => result.cells);
  return [week, name, transporterId, standing, overall, packages, ...cells].map(String);
}

/** A made-up week in the layout of the network's scorecard, header first. */
export const scorecardTable = (week: string, people: readonly SampleResult[]): string[][] => [
  [
    ...['Week', 'Delivery Associate', 'Transporter ID', 'Overall Standing', 'Overall Score'],
    'Packages Delivered',
    ...METRICS.flatMap(metric =>
      ['unit' in metric ? metric.unit : '', ' Tier', ' Score', ' Weight Applied'].map(
        suffix => metric.name + suffix,
      ),
    ),
  ],
  ...people.map(person => lineOf(week, person)),
];

export const thresholdsTable = (week: string): string[][] => [
  ['Metric', 'Scorecard Week', 'Indicator', ...TIERS.map(tier => `${tier} Threshold`)],
  ...METRICS.map(({name, edges}) =>
    [name, week, edges[0] > edges[1] ? 'POSITIVE' : 'NEGATIVE', ...edges.slice(0, -1)].map(String),
  ),
];

export const weekLabelOf = (weekStart: string): string =>
  format(parseISO(addDays(weekStart, 1)), "RRRR-'W'II");

export function rowsReadAs<Row>(kind: FileKind<Row>, table: string[][]): Row[] {
  const rows = table.map((cells, index) => ({line: index + 1, cells}));
  return kind.read({name: '', sheets: [{name: '', rows, decimalMark: '.'}]}, '')?.rows ?? [];
}
