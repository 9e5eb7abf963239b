import {defineLayout, type FileKind} from '../../imports/fileKind';
import {headerKey} from '../../imports/table/headers';
import {findTable} from '../../imports/table/table';
import {repeatCheck} from '../../imports/table/tableRow';
import {metricKeyOf} from '../metricNames';
import type {Direction, Target} from '../records';
import {tierOf} from '../tiers';

export interface ThresholdRow extends Target {
  week: string | null;
  /** Best tier first. */
  thresholds: {tier: string; value: number | null}[];
}

const layout = defineLayout({
  headers: {
    metric: ['Metric', 'Metric Name'],
    indicator: ['Indicator'],
    week: ['Scorecard Week', 'Week'],
    // A threshold is its tier's best edge, so the second tier's is where the top tier begins.
    target: ['Gold Threshold', 'Great Threshold', 'Target'],
  },
  required: ['metric', 'indicator', 'target'],
});

const INDICATORS = new Map<string, Direction>([
  ['positive', 'higher'],
  ['negative', 'lower'],
]);

export const targetsKind: FileKind<ThresholdRow, null> = {
  kind: 'targets',
  layout,
  read(file) {
    const table = findTable(file, layout);
    if (!table) return null;
    const tierColumns = table.headers
      .flatMap((header, index) => {
        const tier = header.replace(/[\s_-]*threshold$/i, '');
        const rank = tierOf(tier)?.rank;
        return rank === undefined ? [] : {tier, rank, index};
      })
      .sort((a, b) => a.rank - b.rank);
    const isRepeat = repeatCheck('metric');
    const rows = table.rows.flatMap(row => {
      const metric = row.required('metric');
      if (!metric || !row.required('indicator') || !row.required('target')) return [];
      const week = row.text('week');
      const better = row.parsed('indicator', 'scores:errors.notIndicator', text =>
        INDICATORS.get(headerKey(text)),
      );
      const target = row.number('target');
      if (!better || target === null || isRepeat(row, `${week}\n${metricKeyOf(metric)}`)) return [];
      const thresholds = tierColumns.map(({tier, index}) => ({tier, value: row.number(index)}));
      return {week, metric, better, target, thresholds};
    });
    return {rows, problems: table.problems, details: null};
  },
};
