import {Alert, Checkbox, Group, Radio, Stack, Text} from '@mantine/core';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {draftShift} from '../../../domain/schedule/callables';
import {obstacleToPlanning, planSchema, type Plan} from '../../../domain/schedule/drafts';
import {SHIFT_KINDS} from '../../../domain/schedule/shifts';
import {clashOn, type PlannedCell} from '../../../domain/schedule/weekPlan';
import {useCall} from '../../../src/hooks/data/useCall';
import {useFormat} from '../../../src/hooks/useFormat';
import {useSchemaForm} from '../../../src/hooks/useSchemaForm';
import {Form, FormText, FormValue} from '../../components';
import DayActions from './DayActions';

interface Props {
  cell: PlannedCell;
  week: PlannedCell[];
  initial: Plan;
  onSaved(plan: Plan): void;
  onEdited(edited: boolean): void;
  onCancel(): void;
  onClose(): void;
}

const ShiftForm = ({
  cell,
  week,
  initial,
  onSaved,
  onEdited,
  onCancel,
  onClose,
}: Props): ReactNode => {
  const {t} = useTranslation('schedule');
  const format = useFormat();
  const call = useCall();
  const form = useSchemaForm(draftShift.input, {
    ...initial,
    memberId: cell.memberId,
    dates: [cell.date],
  });
  const {isDirty} = form.formState;
  useEffect(() => onEdited(isDirty), [onEdited, isDirty]);
  const [start, end, dates] = form.watch(['start', 'end', 'dates']);
  const clashes = week.flatMap(each => {
    const clash = dates.includes(each.date) && clashOn(each);
    return clash ? t(`editor.clashes.${clash}`, {date: each.date}) : [];
  });
  const warnings = cell.flag === 'stale' ? [t('editor.stale'), ...clashes] : clashes;

  const obstacle = obstacleToPlanning(cell);
  if (obstacle) {
    return (
      <Stack>
        <Alert color="neutral" title={t('editor.locked')}>
          {t(`obstacles.${obstacle}`)}
        </Alert>
        <DayActions cell={cell} onDone={onClose} />
      </Stack>
    );
  }
  return (
    <Form
      form={form}
      submitLabel={t('editor.save')}
      onCancel={onCancel}
      onSubmit={async shift => {
        await call(draftShift, shift);
        onSaved(planSchema.parse(shift));
        onClose();
      }}>
      <FormValue control={form.control} name="kind">
        {field => (
          <Radio.Group {...field} label={t('editor.kind')}>
            <Group mt={6}>
              {SHIFT_KINDS.map(kind => (
                <Radio key={kind} value={kind} label={t(`kinds.${kind}`)} />
              ))}
            </Group>
          </Radio.Group>
        )}
      </FormValue>
      <Group grow align="flex-start">
        <FormText control={form.control} name="start" type="time" label={t('editor.start')} />
        <FormText
          control={form.control}
          name="end"
          type="time"
          label={t(end !== '' && end < start ? 'editor.endNextDay' : 'editor.end')}
        />
      </Group>
      <FormValue control={form.control} name="dates">
        {field => (
          <Checkbox.Group {...field} label={t('editor.days')}>
            <Group mt={6} gap="xs" justify="space-between">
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
    </Form>
  );
};

export default ShiftForm;
