import {Stack, Switch, Text} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {tallyOf, type Entry, type Outcome} from '../../../../domain/imports/plan';
import {useWording} from '../../../../src/hooks/useWording';
import {DataTable, Status, type Column} from '../../../components';
import OutcomeTiles, {OUTCOME_TONES} from './OutcomeTiles';

export interface PlanColumn<Values> {
  title: string;
  text(values: Values): string | null | undefined;
  numeric?: boolean;
  /** Long text may break over lines. Codes, times and numbers don't. */
  wraps?: boolean;
}

interface Props<Values> {
  label: string;
  entries: readonly Entry<Values>[];
  columns: PlanColumn<Values>[];
  replaceEdits: boolean;
  onReplaceEdits(replace: boolean): void;
}

const MOST_TELLING_FIRST: Outcome[] = ['changed', 'new', 'skipped', 'unchanged'];

const hasRemarks = ({kept, notes}: Entry<unknown>): boolean => kept.length + notes.length > 0;

const rankOf = (entry: Entry<unknown>): number =>
  MOST_TELLING_FIRST.indexOf(entry.outcome) - (hasRemarks(entry) ? 0.5 : 0);

function columnOf<Values>(
  {title, text, numeric, wraps}: PlanColumn<Values>,
  index: number,
): Column<Entry<Values>> {
  const cell = ({before, after}: Entry<Values>): ReactNode => {
    const [earlier, value] = [before && text(before), text(after)];
    const isChanged = before !== null && (earlier || null) !== (value || null);
    return (
      <div style={wraps ? {minWidth: 116} : {whiteSpace: 'nowrap'}}>
        {isChanged && earlier && (
          <Text component="del" display="block" fz={12} c="dimmed" td="line-through">
            {earlier}
          </Text>
        )}
        <Text
          size="sm"
          fw={isChanged || index === 0 ? 600 : 400}
          c={isChanged ? 'accent' : undefined}>
          {value || '—'}
        </Text>
      </div>
    );
  };
  return {title, numeric, cell, heading: <span style={{whiteSpace: 'nowrap'}}>{title}</span>};
}

/** What an import will do, row by row, with each changed value under the one that it replaces. */
const PlanTable = <Values,>({label, entries, columns, ...edits}: Props<Values>): ReactNode => {
  const {t} = useTranslation('imports');
  const wording = useWording();
  const [wanted, setWanted] = useState<Outcome | null>(null);
  const tally = tallyOf(entries);
  const chosen = wanted && tally[wanted] > 0 ? wanted : null;
  const shown = entries
    .filter(({outcome}) => !chosen || outcome === chosen)
    .sort((a, b) => rankOf(a) - rankOf(b));

  const filled = columns.filter(({text}) =>
    entries.some(({before, after}) => text(after) || (before && text(before))),
  );

  const result = ({outcome, kept, notes}: Entry<Values>): ReactNode => {
    const remarks = notes.map(({key, params}) => wording(key, params));
    if (kept.length > 0)
      remarks.push(t('kept', {fields: kept.map(key => wording(key)).join(', ')}));
    return (
      <Stack gap={2} align="flex-start">
        <Status tone={OUTCOME_TONES[outcome]} label={t(`outcomes.${outcome}`)} />
        {remarks.length > 0 && (
          <Text fz={12} c="dimmed" miw={170} maw={280}>
            {remarks.join(' ')}
          </Text>
        )}
      </Stack>
    );
  };

  if (entries.length === 0) return null;
  return (
    <>
      <OutcomeTiles tally={tally} chosen={chosen} onChoose={setWanted} />
      <DataTable
        key={chosen}
        label={label}
        pageSize={10}
        rows={shown}
        columns={[...filled.map(columnOf), {title: t('fields.result'), cell: result}]}
      />
      {(edits.replaceEdits || entries.some(({kept}) => kept.length > 0)) && (
        <Switch
          label={t('replaceEdits')}
          checked={edits.replaceEdits}
          onChange={event => edits.onReplaceEdits(event.currentTarget.checked)}
        />
      )}
    </>
  );
};

export default PlanTable;
