import {Group, Modal, NumberInput, Radio} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {setScoreTarget} from '../../../../domain/scores/callables';
import type {Goal} from '../../../../domain/scores/metrics';
import {DIRECTIONS} from '../../../../domain/scores/records';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useSchemaForm} from '../../../../src/hooks/useSchemaForm';
import {Form, FormValue, useUnsaved} from '../../../components';

const TargetForm = ({goal, onClose}: {goal: Goal; onClose(): void}): ReactNode => {
  const {t} = useTranslation('scores');
  const call = useCall();
  const current = goal.target ?? undefined;
  const form = useSchemaForm(setScoreTarget.input, {
    metric: goal.label,
    better: goal.better ?? undefined,
    target: current,
  });
  useUnsaved(form.formState.isDirty);
  return (
    <Modal opened title={goal.label} onClose={onClose}>
      <Form
        form={form}
        onSubmit={target => call(setScoreTarget, target).then(onClose)}
        onCancel={onClose}>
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
        <FormValue control={form.control} name="better">
          {({value, ...field}) => (
            <Radio.Group {...field} value={value ?? null} label={t('targets.direction')}>
              <Group mt={6}>
                {DIRECTIONS.map(direction => (
                  <Radio key={direction} value={direction} label={t(`better.${direction}`)} />
                ))}
              </Group>
            </Radio.Group>
          )}
        </FormValue>
      </Form>
    </Modal>
  );
};

export default TargetForm;
