import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {WaitingCard} from '../../../Components';
import {useNavigate} from '../../../Navigations/useNavigate';
import {useWaitingPolicies} from '../hooks/useAnnouncements';

const WaitingPolicies = (): ReactNode => {
  const {t} = useTranslation('announcements');
  const navigate = useNavigate();
  return (
    <WaitingCard
      icon="megaphone-outline"
      label={t('waiting')}
      count={useWaitingPolicies().length}
      onPress={() => navigate.to('Announcements')}
    />
  );
};

export default WaitingPolicies;
