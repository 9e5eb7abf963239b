import {Refusal} from '../../core/refusal';
import {parseNumber} from '../../imports/table/cells';
import {headerKey, PERSON_NAME_HEADERS, TRANSPORTER_ID_HEADERS} from '../../imports/table/headers';
import type {Table} from '../../imports/table/table';
import {metricKeyOf, pairNames} from '../metricNames';
import {MAX_CELL_LENGTH, MAX_METRICS} from '../sheet';

const SUFFIXES = {
  tier: /[\s_-]*tier$/i,
  score: /[\s_-]*score$/i,
  weight: /[\s_-]*weight([\s_-]*applied)?$/i,
};
type Role = keyof typeof SUFFIXES;
const ROLES = Object.keys(SUFFIXES) as Role[];

/** They say who or where, not how well. */
const NOT_METRICS = new Set(
  ['', 'Email', 'Station', 'DSP', 'Year', ...TRANSPORTER_ID_HEADERS, ...PERSON_NAME_HEADERS].map(
    headerKey,
  ),
);

interface Column {
  label: string;
  index: number;
  role: Role | undefined;
  /** The label without its role. */
  base: string;
}

/** Where a metric's value is, and its tier, score and weight if it has them. */
export interface MetricColumns extends Partial<Record<Role, number>> {
  key: string;
  label: string;
  index: number;
  /** False for a column of nothing but words, which are kept as they are. */
  numeric: boolean;
}

function candidatesIn({headers, columns, rows}: Table): Column[] {
  const taken = Object.values(columns);
  const found = new Map<string, Column>();
  for (const [index, label] of headers.entries()) {
    if (taken.includes(index) || NOT_METRICS.has(headerKey(label))) continue;
    const twin = found.get(metricKeyOf(label));
    if (twin && rows.some(({cells}) => cells[index] && cells[index] !== cells[twin.index]))
      throw new Refusal('imports:errors.columnTwice', {column: label});
    const role = ROLES.find(each => label.search(SUFFIXES[each]) > 0);
    const base = role ? label.replace(SUFFIXES[role], '') : label;
    found.set(metricKeyOf(label), twin ?? {label, index, role, base});
  }
  return [...found.values()];
}

/** For a tier column that no name explains: the one metric without a tier whose name overlaps. */
function renameByOverlap(columns: Column[]): Column[] {
  const values = columns.filter(column => !column.role).map(column => column.label);
  const tiers = columns.filter(column => column.role === 'tier').map(column => column.base);
  const paired = pairNames(tiers, values);
  const free = values.filter(label => ![...paired.values()].includes(label));
  const overlap = (a: string, b: string): boolean => metricKeyOf(a).includes(metricKeyOf(b));
  return columns.map(column => {
    const {role, base} = column;
    if (!role || !tiers.includes(base) || paired.has(base)) return column;
    const [only, ...others] = free.filter(label => overlap(label, base) || overlap(base, label));
    return only && others.length === 0 ? {...column, base: only} : column;
  });
}

function attach(role: Role, values: Column[], columns: Column[]): Map<Column, Column | undefined> {
  const companions = columns.filter(column => column.role === role && !values.includes(column));
  const pairs = pairNames(
    values.map(value => value.label),
    companions.map(companion => companion.base),
  );
  return new Map(
    values.map(value => [value, companions.find(({base}) => base === pairs.get(value.label))]),
  );
}

/** Sorts a scorecard's columns into metrics by their headers, in whatever order they stand. */
export function metricColumnsOf(table: Table): MetricColumns[] {
  const columns = renameByOverlap(candidatesIn(table));
  const plain = columns.filter(column => !column.role);
  const scores = attach('score', plain, columns);
  // A score with no value beside it is the value, as `FICO Score` is in older files.
  const scored = new Set(scores.values());
  const measured = [
    ...plain,
    ...columns.filter(each => each.role === 'score' && !scored.has(each)),
  ];
  const tiers = attach('tier', measured, columns);
  const weights = attach('weight', measured, columns);

  const used = new Set([...measured, ...scored, ...tiers.values(), ...weights.values()]);
  for (const column of columns.filter(each => !used.has(each))) {
    if (/weight$/i.test(column.label)) measured.push(column);
    else
      table.problems.push({
        row: null,
        column: column.label,
        key: 'scores:errors.noMetric',
        params: {},
      });
  }
  if (measured.length > MAX_METRICS)
    throw new Refusal('scores:errors.tooManyMetrics', {max: MAX_METRICS});
  if (measured.some(({label}) => label.length > MAX_CELL_LENGTH))
    throw new Refusal('scores:errors.headerTooLong', {max: MAX_CELL_LENGTH});

  return measured.map(column => {
    const {label, index} = column;
    const [tier, score, weight] = [tiers, scores, weights].map(each => each.get(column)?.index);
    const numeric =
      (tier ?? score ?? weight) !== undefined ||
      table.rows.some(row => parseNumber(row.text(index) ?? '', table.sheet.decimalMark) !== null);
    return {key: metricKeyOf(label), label, index, tier, score, weight, numeric};
  });
}
