import {Alert, FileInput} from '@mantine/core';
import type {ReactNode} from 'react';
import {flushSync} from 'react-dom';
import {useTranslation} from 'react-i18next';
import {IoAttach} from 'react-icons/io5';
import {useNavigate} from 'react-router';
import {z} from 'zod';
import {documentFields, hasContent, publishDocument} from '../../../../domain/documents/callables';
import type {CompanyDocument} from '../../../../domain/documents/records';
import {useFeedback} from '../../../../src/context/FeedbackContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useSchemaForm} from '../../../../src/hooks/useSchemaForm';
import {FormCheckbox, FormDialog, FormText, FormValue} from '../../../components';
import {usePdfUpload} from '../hooks/usePdfUpload';
import {MAX_PDF_MEGABYTES} from '../readPdf';

const formSchema = documentFields.extend({pdf: z.instanceof(File).nullable()}).check(hasContent);

/** Publishes a new document, or the next version of the one given. */
const PublishDialog = ({
  document,
  onClose,
}: {
  document?: CompanyDocument;
  onClose(): void;
}): ReactNode => {
  const {t} = useTranslation(['documents', 'common']);
  const {toast} = useFeedback();
  const call = useCall();
  const upload = usePdfUpload();
  const navigate = useNavigate();
  const form = useSchemaForm(formSchema, {
    title: document?.title ?? '',
    requiresSignature: document?.requiresSignature ?? false,
    body: document?.body ?? '',
    pdf: null,
  });
  const {control} = form;

  async function publish({pdf, ...fields}: z.infer<typeof formSchema>): Promise<void> {
    const {documentId} = await call(publishDocument, {
      ...fields,
      documentId: document?.id ?? null,
      pdf: pdf && (await upload(pdf)),
    });
    toast(t('panel.published'));
    // The form must be gone before the page changes, or leaving would ask about its text.
    flushSync(onClose);
    await navigate(`/documents/${documentId}`, {replace: document !== undefined});
  }

  return (
    <FormDialog
      size={620}
      title={t(document ? 'panel.newVersion' : 'panel.new')}
      form={form}
      submitLabel={t('panel.publish')}
      onSubmit={publish}
      onClose={onClose}>
      {document && (
        <Alert color="accent">{t('panel.asksAgain', {version: document.version + 1})}</Alert>
      )}
      <FormText data-autofocus control={control} name="title" label={t('panel.title')} />
      {!form.watch('pdf') && (
        <FormText control={control} name="body" label={t('panel.text')} rows={10} />
      )}
      <FormValue control={control} name="pdf">
        {bound => (
          <FileInput
            {...bound}
            label={t('panel.pdf')}
            description={t('panel.pdfDetail', {max: MAX_PDF_MEGABYTES})}
            placeholder={t('panel.choosePdf')}
            accept="application/pdf"
            leftSection={<IoAttach aria-hidden />}
            clearable
            clearButtonProps={{'aria-label': t('common:remove')}}
          />
        )}
      </FormValue>
      <FormCheckbox
        control={control}
        name="requiresSignature"
        label={t('panel.requireSignature')}
        description={t('panel.requireSignatureDetail')}
      />
    </FormDialog>
  );
};

export default PublishDialog;
