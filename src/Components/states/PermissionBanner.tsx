import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../context/DeviceContext';
import {useAction} from '../../hooks/useAction';
import Banner from '../Banner';
import type {IconName} from '../Icon';

interface Props {
  icon: IconName;
  message: string;
  detail: string;
}

/** Says what a refused permission costs, and leads to the phone's settings. */
const PermissionBanner = (props: Props): ReactNode => {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const openSettings = useAction(() => permissions.openSettings());
  return (
    <Banner
      {...props}
      tone="caution"
      action={{label: t('openSettings'), onPress: openSettings.run}}
    />
  );
};

export default PermissionBanner;
