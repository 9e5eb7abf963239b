import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {WaitingCard} from '../../../Components';
import {useNavigate} from '../../../Navigations/useNavigate';
import {useMyDocuments} from '../hooks/useMyDocuments';

const WaitingDocuments = (): ReactNode => {
  const {t} = useTranslation('documents');
  const navigate = useNavigate();
  return (
    <WaitingCard
      icon="document-text-outline"
      label={t('waiting')}
      count={useMyDocuments().data?.waiting.length ?? 0}
      onPress={() => navigate.to('Documents')}
    />
  );
};

export default WaitingDocuments;
