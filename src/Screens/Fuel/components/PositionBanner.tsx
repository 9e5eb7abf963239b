import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, PermissionBanner} from '../../../Components';
import type {Whereabouts} from '../hooks/usePosition';

/** Says why the list isn't sorted by a fresh fix. */
const PositionBanner = ({source, lookAgain}: Whereabouts): ReactNode => {
  const {t} = useTranslation(['fuel', 'common']);
  if (source === 'fix' || source === 'searching') return null;
  const notice = {
    icon: 'location-outline',
    message: t(`position.${source}.title`),
    detail: t(`position.${source}.detail`),
  } as const;
  return source === 'denied' ? (
    <PermissionBanner {...notice} />
  ) : (
    <Banner {...notice} tone="caution" action={{label: t('common:tryAgain'), onPress: lookAgain}} />
  );
};

export default PositionBanner;
