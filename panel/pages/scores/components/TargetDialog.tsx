import {NumberInput} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {setScoreTarget} from '../../../../domain/scores/callables';
import type {Goal} from '../../../../domain/scores/metrics';
import {DIRECTIONS} from '../../../../domain/scores/records';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useSchemaForm} from '../../../../src/hooks/useSchemaForm';
import {FormDialog, FormRadios, FormValue} from '../../../components';
import {useSaved} from '../../../hooks/useSaved';

const TargetDialog = ({goal, onClose}: {goal: Goal; onClose(): void}): ReactNode => {
  const {t} = useTranslation('scores');
  const call = useCall();
  const current = goal.target ?? undefined;
  const form = useSchemaForm(setScoreTarget.input, {
    metric: goal.label,
    better: goal.better ?? undefined,
    target: current,
  });
  const saved = useSaved(onClose);
  return (
    <FormDialog
      title={goal.label}
      form={form}
      onSubmit={target => call(setScoreTarget, target).then(saved)}
      onClose={onClose}>
      <FormValue control={form.control} name="target">
        {({onChange, error}) => (
          <NumberInput
            data-autofocus
            label={goal.unit ? `${t('target')} (${goal.unit})` : t('target')}
            defaultValue={current}
            onValueChange={({floatValue}) => onChange(floatValue ?? null)}
            hideControls
            error={error}
          />
        )}
      </FormValue>
      <FormRadios
        control={form.control}
        name="better"
        label={t('targets.direction')}
        options={DIRECTIONS.map(value => ({value, label: t(`better.${value}`)}))}
      />
    </FormDialog>
  );
};

export default TargetDialog;
