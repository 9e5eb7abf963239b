import {NativeSelect, SimpleGrid} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {
  addPunch,
  changePunch,
  correctedPunchSchema,
  type EntryAddress,
} from '../../../../domain/timeclock/callables';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useSchemaForm} from '../../../../src/hooks/useSchemaForm';
import {FormDialog, FormText, FormValue, MemberPicker} from '../../../components';
import {useSaved} from '../../../hooks/useSaved';

type Draft = z.infer<typeof addPunch.input>;

const BLANK = {memberId: '', type: 'in', time: '', reason: ''} as const;

interface Props {
  start: Partial<Draft>;
  replaces?: EntryAddress;
  onClose(): void;
}

const PunchDialog = ({start, replaces, onClose}: Props): ReactNode => {
  const {t} = useTranslation('timeclock');
  const call = useCall();
  const form = useSchemaForm(addPunch.input, {...BLANK, ...start});
  const {control} = form;
  const saved = useSaved(onClose);
  const types = correctedPunchSchema.shape.type.options.map(value => ({
    value,
    label: t(`types.${value}`),
  }));

  async function save(draft: Draft): Promise<void> {
    await (replaces ? call(changePunch, {...draft, ...replaces}) : call(addPunch, draft));
    saved();
  }

  return (
    <FormDialog
      title={t(replaces ? 'correct.change' : 'correct.add')}
      form={form}
      onSubmit={save}
      onClose={onClose}>
      {!start.memberId && (
        <FormValue control={control} name="memberId">
          {bound => <MemberPicker {...bound} data-autofocus label={t('correct.person')} />}
        </FormValue>
      )}
      <FormValue control={control} name="type">
        {bound => <NativeSelect {...bound} label={t('correct.type')} data={types} />}
      </FormValue>
      <SimpleGrid cols={{base: 1, xs: 2}}>
        <FormText control={control} name="date" type="date" label={t('correct.date')} />
        <FormText
          data-autofocus
          control={control}
          name="time"
          type="time"
          label={t('correct.time')}
        />
      </SimpleGrid>
      <FormText
        control={control}
        name="reason"
        label={t('correct.reason')}
        description={t(replaces ? 'correct.keepsOriginal' : 'correct.shown')}
        rows={2}
      />
    </FormDialog>
  );
};

export default PunchDialog;
