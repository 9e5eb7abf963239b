/* A week's rows without their repeated field names: a fifth of the size, to send and to store. */
import {z} from 'zod';
import {chunksOf} from '../core/lists';
import {isMissing} from '../imports/table/cells';
import {metricKeyOf} from './metricNames';
import type {Reading, ScorePage, ScoreRow} from './records';

export const MAX_DRIVERS_A_WEEK = 3000;
export const MAX_METRICS = 60;
export const MAX_CELL_LENGTH = 120;

/** Keeps a page far inside a document's limit, and its commit far inside a transaction's. */
const PAGE = {characters: 100_000, rows: 250};

const text = z.string().max(MAX_CELL_LENGTH);
const number = z.number().nullable();
const cell = z.tuple([text, number, text.nullable(), number, number]);
const line = z.tuple([text.min(1), text.nullable(), text.nullable(), text, number, z.array(cell)]);

const allDiffer = (values: string[]): boolean => new Set(values).size === values.length;

export const sheetSchema = z
  .object({
    labels: z.array(text.min(1)).max(MAX_METRICS),
    lines: z.array(line).min(1).max(MAX_DRIVERS_A_WEEK),
  })
  .refine(
    ({labels, lines}) =>
      allDiffer(labels.map(metricKeyOf)) &&
      allDiffer(lines.map(([transporterId]) => transporterId)) &&
      lines.every(([, , , , , cells]) => cells.length === labels.length),
  );
export type Sheet = z.infer<typeof sheetSchema>;

const printed = (reading: Reading): string => (isMissing(reading.text) ? '' : reading.text);

/** Every row must have the same metrics, in the same order. */
export const sheetOf = (rows: readonly ScoreRow[]): Sheet => ({
  labels: rows[0]?.metrics.map(metric => metric.label) ?? [],
  lines: rows.map(({transporterId, name, standing, overall, metrics}) => [
    transporterId,
    name,
    standing,
    printed(overall),
    overall.value,
    metrics.map(result => [
      printed(result),
      result.value,
      result.tier,
      result.score,
      result.weight,
    ]),
  ]),
});

export function rowsOf({labels, lines}: Sheet): ScoreRow[] {
  const keys = labels.map(metricKeyOf);
  return lines.map(([transporterId, name, standing, overallText, overallValue, cells]) => ({
    transporterId,
    name,
    standing,
    overall: {text: overallText, value: overallValue},
    metrics: cells.map(([cellText, value, tier, score, weight], index) => ({
      key: keys[index] ?? '',
      label: labels[index] ?? '',
      text: cellText,
      value,
      tier,
      score,
      weight,
    })),
  }));
}

export function splitIntoPages({labels, lines}: Sheet): Sheet[] {
  const longest = Math.max(...lines.map(each => JSON.stringify(each).length));
  const size = Math.min(PAGE.rows, Math.ceil(PAGE.characters / longest));
  return chunksOf(lines, size).map(chunk => ({labels, lines: chunk}));
}

export const rowsInPages = (pages: readonly ScorePage[]): ScoreRow[] =>
  pages.flatMap(page => rowsOf(JSON.parse(page.packed) as Sheet));
