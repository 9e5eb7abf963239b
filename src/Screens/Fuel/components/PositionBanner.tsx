import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../Components';
import {useDevice} from '../../../context/DeviceContext';
import {useAction} from '../../../hooks/useAction';
import type {Whereabouts} from '../hooks/usePosition';

/** Says why the list isn't sorted by a fresh fix. */
const PositionBanner = ({source, lookAgain}: Whereabouts): ReactNode => {
  const {t} = useTranslation(['fuel', 'common']);
  const {permissions} = useDevice();
  const openSettings = useAction(() => permissions.openSettings());
  if (source === 'fix' || source === 'searching') return null;
  return (
    <Banner
      tone="caution"
      icon="location-outline"
      message={t(`position.${source}.title`)}
      detail={t(`position.${source}.detail`)}
      action={
        source === 'denied'
          ? {label: t('common:openSettings'), onPress: openSettings.run}
          : {label: t('common:tryAgain'), onPress: lookAgain}
      }
    />
  );
};

export default PositionBanner;
