import {Button, NativeSelect, SimpleGrid} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {archiveDocument} from '../../../domain/documents/callables';
import type {CompanyDocument} from '../../../domain/documents/records';
import {useCompany} from '../../../src/context/CompanyContext';
import {useFeedback} from '../../../src/context/FeedbackContext';
import {useCall} from '../../../src/hooks/data/useCall';
import {useDocument, useEdition} from '../../../src/hooks/documents/useDocuments';
import {useAction} from '../../../src/hooks/useAction';
import {useFormat} from '../../../src/hooks/useFormat';
import {Card, Loaded, Page} from '../../components';
import EditionPdf from './components/EditionPdf';
import EditionText from './components/EditionText';
import PublishDialog from './components/PublishDialog';
import SignersTable from './components/SignersTable';

const Versions = ({document}: {document: CompanyDocument}): ReactNode => {
  const {t} = useTranslation('documents');
  const {can} = useCompany();
  const {confirm} = useFeedback();
  const format = useFormat();
  const call = useCall();
  const [publishing, publish] = useDisclosure();
  const [versionsBack, setVersionsBack] = useState(0);
  const {id: documentId, title, archived} = document;
  const source = useEdition(documentId, document.version - versionsBack);

  const toggleArchived = useAction(async () => {
    const question = {
      title: t('panel.archiveQuestion', {title}),
      message: t('panel.archiveDetail'),
      confirmLabel: t('panel.archive'),
      destructive: true,
    };
    if (archived || (await confirm(question)))
      await call(archiveDocument, {documentId, archived: !archived});
  });

  return (
    <Page
      title={title}
      back={{label: t('titles.list'), to: '/documents'}}
      summary={archived ? `${t('panel.archived')}. ${t('panel.archiveDetail')}` : undefined}
      actions={
        <>
          <NativeSelect
            aria-label={t('panel.version')}
            data={document.terms.map((_, back) => ({
              value: String(back),
              label: t('version', {version: document.version - back}),
            }))}
            value={versionsBack}
            onChange={event => setVersionsBack(Number(event.target.value))}
          />
          {can('writeAll', 'documents') && (
            <>
              <Button
                variant="default"
                loading={toggleArchived.busy}
                onClick={() => toggleArchived.run()}>
                {t(archived ? 'panel.restore' : 'panel.archive')}
              </Button>
              <Button onClick={publish.open}>{t('panel.newVersion')}</Button>
            </>
          )}
        </>
      }>
      <Loaded source={source}>
        {edition =>
          edition && (
            <SimpleGrid cols={{base: 1, lg: 2}} spacing="lg" style={{alignItems: 'start'}}>
              <Card
                title={`${t('version', {version: edition.version})} · ${format.moment(edition.publishedAt)}`}>
                {edition.fileId ? (
                  <EditionPdf
                    key={edition.fileId}
                    edition={edition}
                    fileId={edition.fileId}
                    mostPages={1}
                  />
                ) : (
                  <EditionText edition={edition} />
                )}
              </Card>
              <SignersTable document={document} edition={edition} />
            </SimpleGrid>
          )
        }
      </Loaded>
      {publishing && (
        <PublishDialog
          document={document}
          onClose={() => {
            publish.close();
            setVersionsBack(0);
          }}
        />
      )}
    </Page>
  );
};

const DocumentPage = (): ReactNode => {
  const {documentId = ''} = useParams();
  return (
    <Loaded source={useDocument(documentId)}>
      {document => document && <Versions document={document} />}
    </Loaded>
  );
};

export default DocumentPage;
