import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {StopReason} from '../../../../domain/fleet/readiness';
import {Banner} from '../../../Components';
import {useCallDispatch} from '../hooks/useCallDispatch';

const StopBanner = ({reason}: {reason: StopReason | null}): ReactNode => {
  const {t} = useTranslation('inspection');
  const callDispatch = useCallDispatch();
  return (
    reason && (
      <Banner
        tone="danger"
        icon="hand-left"
        message={t('stop.title')}
        detail={t(`stop.${reason}`)}
        action={callDispatch}
      />
    )
  );
};

export default StopBanner;
