import {Group, Modal, NativeSelect, Select} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {
  addPunch,
  changePunch,
  correctedPunchSchema,
  type EntryAddress,
} from '../../../domain/timeclock/callables';
import {useFeedback} from '../../../src/context/FeedbackContext';
import {useCall} from '../../../src/hooks/data/useCall';
import {useMembers} from '../../../src/hooks/data/useDirectory';
import {useSchemaForm} from '../../../src/hooks/useSchemaForm';
import {Form, FormText, FormValue, useDiscardGuard} from '../../components';

type Draft = z.infer<typeof addPunch.input>;

const BLANK = {memberId: '', type: 'in', time: '', reason: ''} as const;

interface Props {
  start: Partial<Draft>;
  replaces?: EntryAddress;
  onClose(): void;
}

const PunchModal = ({start, replaces, onClose}: Props): ReactNode => {
  const {t} = useTranslation(['timeclock', 'common']);
  const {toast} = useFeedback();
  const call = useCall();
  const {data: people = []} = useMembers();
  const form = useSchemaForm(addPunch.input, {...BLANK, ...start});
  const {control} = form;
  const {isDirty} = form.formState;
  const leave = useDiscardGuard(isDirty, onClose);
  const types = correctedPunchSchema.shape.type.options.map(value => ({
    value,
    label: t(`types.${value}`),
  }));

  async function save(draft: Draft): Promise<void> {
    await (replaces ? call(changePunch, {...draft, ...replaces}) : call(addPunch, draft));
    toast(t('common:saved'));
    onClose();
  }

  return (
    <Modal
      opened
      title={t(replaces ? 'correct.change' : 'correct.add')}
      closeOnEscape={!isDirty}
      onClose={leave}>
      <Form form={form} onSubmit={save} onCancel={leave}>
        {!start.memberId && (
          <FormValue control={control} name="memberId">
            {bound => (
              <Select
                {...bound}
                searchable
                limit={30}
                label={t('correct.person')}
                nothingFoundMessage={t('common:noMatches')}
                data={people.map(({id, displayName}) => ({value: id, label: displayName}))}
              />
            )}
          </FormValue>
        )}
        <FormValue control={control} name="type">
          {bound => <NativeSelect {...bound} label={t('correct.type')} data={types} />}
        </FormValue>
        <Group grow align="flex-start">
          <FormText control={control} name="date" type="date" label={t('correct.date')} />
          <FormText control={control} name="time" type="time" label={t('correct.time')} />
        </Group>
        <FormText
          control={control}
          name="reason"
          label={t('correct.reason')}
          description={t(replaces ? 'correct.keepsOriginal' : 'correct.shown')}
          rows={2}
        />
      </Form>
    </Modal>
  );
};

export default PunchModal;
