import {Alert, Checkbox, Group, SimpleGrid, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {draftShift} from '../../../../domain/schedule/callables';
import {obstacleToPlanning, planSchema, type Plan} from '../../../../domain/schedule/drafts';
import {SHIFT_KINDS} from '../../../../domain/schedule/shifts';
import {clashOn, type PlannedCell} from '../../../../domain/schedule/weekPlan';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useFormat} from '../../../../src/hooks/useFormat';
import {useSchemaForm} from '../../../../src/hooks/useSchemaForm';
import {FormDialog, FormRadios, FormText, FormValue} from '../../../components';
import DayActions from './DayActions';

interface Props {
  title: string;
  cell: PlannedCell;
  week: PlannedCell[];
  initial: Plan;
  onSaved(plan: Plan): void;
  onClose(): void;
}

const ShiftDialog = ({title, cell, week, initial, onSaved, onClose}: Props): ReactNode => {
  const {t} = useTranslation('schedule');
  const format = useFormat();
  const call = useCall();
  const form = useSchemaForm(draftShift.input, {
    ...initial,
    memberId: cell.memberId,
    dates: [cell.date],
  });
  const [start, end, dates] = form.watch(['start', 'end', 'dates']);
  const clashes = week.flatMap(each => {
    const clash = dates.includes(each.date) && clashOn(each);
    return clash ? t(`editor.clashes.${clash}`, {date: each.date}) : [];
  });
  const warnings = cell.flag === 'stale' ? [t('editor.stale'), ...clashes] : clashes;

  return (
    <FormDialog
      size={520}
      title={title}
      form={form}
      submitLabel={t('editor.save')}
      onClose={onClose}
      onSubmit={async shift => {
        await call(draftShift, shift);
        onSaved(planSchema.parse(shift));
        onClose();
      }}>
      <FormRadios
        control={form.control}
        name="kind"
        label={t('editor.kind')}
        options={SHIFT_KINDS.map(value => ({value, label: t(`kinds.${value}`)}))}
      />
      <SimpleGrid minColWidth={140} autoFlow="auto-fit">
        <FormText control={form.control} name="start" type="time" label={t('editor.start')} />
        <FormText
          control={form.control}
          name="end"
          type="time"
          label={t(end !== '' && end < start ? 'editor.endNextDay' : 'editor.end')}
        />
      </SimpleGrid>
      <FormValue control={form.control} name="dates">
        {field => (
          <Checkbox.Group {...field} label={t('editor.days')}>
            <Group mt={6} gap="sm">
              {week.map(each => (
                <Checkbox
                  key={each.date}
                  value={each.date}
                  label={format.day(each.date, 'weekday')}
                  disabled={obstacleToPlanning(each) !== undefined && !dates.includes(each.date)}
                  styles={{label: {paddingInlineStart: 6}}}
                />
              ))}
            </Group>
          </Checkbox.Group>
        )}
      </FormValue>
      {warnings.length > 0 && (
        <Alert color="caution" py="xs">
          {warnings.map(warning => (
            <Text key={warning} size="sm">
              {warning}
            </Text>
          ))}
        </Alert>
      )}
      <DayActions cell={cell} onDone={onClose} />
    </FormDialog>
  );
};

export default ShiftDialog;
