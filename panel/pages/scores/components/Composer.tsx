import {Modal, Select} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CoachingDraft} from '../../../../domain/scores/callables';
import {useComposer, useRecipients} from '../../../../src/hooks/scores/useCoaching';
import {Form, FormText, FormValue, useDiscardGuard} from '../../../components';

const OPTIONS_SHOWN = 50;

const Composer = ({
  draft,
  onClose,
}: {
  draft: Partial<CoachingDraft>;
  onClose(): void;
}): ReactNode => {
  const {t} = useTranslation(['scores', 'common']);
  const recipients = useRecipients();
  const {form, metrics, send} = useComposer(draft);
  const {control, formState} = form;
  const discard = useDiscardGuard(formState.isDirty, onClose);
  return (
    <Modal opened size="lg" title={t('composer.title')} onClose={discard}>
      <Form
        form={form}
        submitLabel={t('composer.submit')}
        onSubmit={note => send(note).then(onClose)}
        onCancel={discard}>
        <FormValue control={control} name="memberId">
          {field => (
            <Select
              {...field}
              label={t('driver')}
              data={recipients}
              searchable
              limit={OPTIONS_SHOWN}
              nothingFoundMessage={t('common:noMatches')}
            />
          )}
        </FormValue>
        <FormText control={control} name="topic" label={t('composer.topic')} />
        <FormText control={control} name="body" label={t('composer.body')} rows={6} />
        {metrics.length > 0 && (
          <FormValue control={control} name="metricKey">
            {field => (
              <Select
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
      </Form>
    </Modal>
  );
};

export default Composer;
