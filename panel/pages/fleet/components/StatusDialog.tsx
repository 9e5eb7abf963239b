import {Alert, Group, Modal, Radio} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {changeVanStatus} from '../../../../domain/fleet/callables';
import type {Vehicle} from '../../../../domain/fleet/vehicles';
import {STATUS_TONES} from '../../../../src/Components/van/statusTones';
import {useFeedback} from '../../../../src/context/FeedbackContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useStatusForm} from '../../../../src/hooks/fleet/useStatusForm';
import {Form, FormText, FormValue, useDiscardGuard} from '../../../components';

const StatusDialog = ({van, onClose}: {van: Vehicle; onClose(): void}): ReactNode => {
  const {t} = useTranslation(['fleet', 'common']);
  const {toast} = useFeedback();
  const call = useCall();
  const {form, options, warning} = useStatusForm(van);
  const leave = useDiscardGuard(form.formState.isDirty, onClose);
  return (
    <Modal opened title={t('status.of', {van: van.label})} onClose={leave}>
      <Form
        form={form}
        onCancel={leave}
        onSubmit={async input => {
          await call(changeVanStatus, input);
          toast(t('common:saved'));
          onClose();
        }}>
        {van.statusNote && (
          <Alert color={STATUS_TONES[van.status]} title={t(`statuses.${van.status}`)}>
            {van.statusNote}
          </Alert>
        )}
        <FormValue control={form.control} name="status">
          {bound => (
            <Radio.Group {...bound} label={t('status.changeTo')}>
              <Group mt={6} gap="sm">
                {options.map(option => (
                  <Radio key={option.value} {...option} />
                ))}
              </Group>
            </Radio.Group>
          )}
        </FormValue>
        {warning && <Alert color="caution">{warning}</Alert>}
        <FormText
          control={form.control}
          name="note"
          rows={3}
          label={t('status.note')}
          description={t('status.noteHint')}
        />
      </Form>
    </Modal>
  );
};

export default StatusDialog;
