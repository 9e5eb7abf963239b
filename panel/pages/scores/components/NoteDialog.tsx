import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CoachingDraft} from '../../../../domain/scores/callables';
import {useComposer, useRecipients} from '../../../../src/hooks/scores/useCoaching';
import {FormDialog, FormText, FormValue, Picker} from '../../../components';

const NoteDialog = ({
  draft,
  onClose,
}: {
  draft: Partial<CoachingDraft>;
  onClose(): void;
}): ReactNode => {
  const {t} = useTranslation('scores');
  const recipients = useRecipients();
  const {form, metrics, send} = useComposer(draft);
  const {control} = form;
  return (
    <FormDialog
      size={620}
      title={t('composer.title')}
      form={form}
      submitLabel={t('composer.submit')}
      onSubmit={note => send(note).then(onClose)}
      onClose={onClose}>
      <FormValue control={control} name="memberId">
        {field => (
          <Picker
            data-autofocus={draft.memberId ? undefined : true}
            {...field}
            label={t('driver')}
            data={recipients}
          />
        )}
      </FormValue>
      <FormText data-autofocus control={control} name="topic" label={t('composer.topic')} />
      <FormText control={control} name="body" label={t('composer.body')} rows={6} />
      {metrics.length > 0 && (
        <FormValue control={control} name="metricKey">
          {field => (
            <Picker
              {...field}
              label={t('composer.metric')}
              description={t('composer.metricHint')}
              placeholder={t('composer.noMetric')}
              data={metrics}
              clearable
            />
          )}
        </FormValue>
      )}
    </FormDialog>
  );
};

export default NoteDialog;
