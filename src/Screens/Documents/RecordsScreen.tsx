import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, Text} from '../../Components';
import {useDocument} from '../../hooks/documents/useDocuments';
import type {ScreenProps} from '../../Navigations/area';
import RecordCard from './components/RecordCard';
import {useMyRecords} from './hooks/useMyDocuments';

const RecordsScreen = ({route}: ScreenProps<'DocumentRecords'>): ReactNode => {
  const {documentId} = route.params;
  const {t} = useTranslation('documents');
  return (
    <Screen title={t('record.yours')} muted>
      <Text variant="title" role="heading" aria-level={2}>
        {useDocument(documentId).data?.title}
      </Text>
      {useMyRecords(documentId).map(receipt => (
        <RecordCard key={receipt.id} receipt={receipt} />
      ))}
    </Screen>
  );
};

export default RecordsScreen;
