import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CompanyDocument} from '../../../domain/documents/records';
import {Acknowledge, Banner, Button, Loaded, Screen} from '../../Components';
import {useDocument} from '../../hooks/documents/useDocuments';
import type {ScreenProps} from '../../Navigations/area';
import {useNavigate} from '../../Navigations/useNavigate';
import EditionView from './components/EditionView';
import SignSheet from './components/SignSheet';
import {subjectOf, useMyRecords} from './hooks/useMyDocuments';

const Reading = ({document}: {document: CompanyDocument}): ReactNode => {
  const {t} = useTranslation('documents');
  const navigate = useNavigate();
  const [latest] = useMyRecords(document.id);
  const [readable, setReadable] = useState(document.fileId === null);
  const [signing, setSigning] = useState(false);
  return (
    <Screen
      title={t('detail')}
      scroll={false}
      muted
      footer={
        <>
          {document.archived ? (
            <Banner tone="neutral" message={t('shelves.archived')} />
          ) : (
            <Acknowledge
              subject={subjectOf(document)}
              disabled={!readable}
              onSign={document.requiresSignature ? () => setSigning(true) : undefined}
            />
          )}
          {latest && (
            <Button
              look="link"
              label={
                latest.version === document.version
                  ? t('record.view')
                  : t('record.viewEarlier', {version: latest.version})
              }
              onPress={() => navigate.to('DocumentRecords', {documentId: document.id})}
            />
          )}
        </>
      }>
      <EditionView edition={document} onPdfReadable={setReadable} />
      {signing && <SignSheet document={document} onClose={() => setSigning(false)} />}
    </Screen>
  );
};

const DocumentScreen = ({route}: ScreenProps<'Document'>): ReactNode => {
  const {t} = useTranslation('documents');
  const source = useDocument(route.params.documentId);
  // A version that arrives in mid-reading starts afresh, so nobody signs what they haven't seen.
  if (source.data) return <Reading key={source.data.version} document={source.data} />;
  return (
    <Screen title={t('detail')} muted>
      <Loaded source={source}>{() => null}</Loaded>
    </Screen>
  );
};

export default DocumentScreen;
