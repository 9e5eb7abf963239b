import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../context/DeviceContext';
import {useAction} from '../../hooks/useAction';
import Banner from '../Banner';

const CameraDenied = (): ReactNode => {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const openSettings = useAction(() => permissions.openSettings());
  return (
    <Banner
      tone="caution"
      icon="camera-outline"
      message={t('camera.denied')}
      detail={t('camera.deniedDetail')}
      action={{label: t('openSettings'), onPress: openSettings.run}}
    />
  );
};

export default CameraDenied;
