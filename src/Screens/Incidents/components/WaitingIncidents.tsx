import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {WaitingCard} from '../../../Components';
import {useNavigate} from '../../../Navigations/useNavigate';
import {useWaitingCases} from '../hooks/useCases';

const WaitingIncidents = (): ReactNode => {
  const {t} = useTranslation('incidents');
  const navigate = useNavigate();
  return (
    <WaitingCard
      icon="warning-outline"
      label={t('waiting')}
      count={useWaitingCases().length}
      onPress={() => navigate.to('Incidents')}
    />
  );
};

export default WaitingIncidents;
