import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {punches} from '../../../../domain/timeclock/punches';
import {Banner} from '../../../Components';
import {usePending} from '../../../hooks/outbox/useOutbox';
import {useNavigate} from '../../../Navigations/useNavigate';

const RefusedPunches = (): ReactNode => {
  const {t} = useTranslation(['timeclock', 'home']);
  const navigate = useNavigate();
  const count = usePending(punches).filter(punch => punch.syncState === 'failed').length;
  return (
    count > 0 && (
      <Banner
        tone="danger"
        message={t('hours.failed', {count})}
        action={{label: t('home:unsent.view'), onPress: () => navigate.to('Unsent')}}
      />
    )
  );
};

export default RefusedPunches;
