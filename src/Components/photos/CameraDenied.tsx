import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import PermissionBanner from '../states/PermissionBanner';

const CameraDenied = (): ReactNode => {
  const {t} = useTranslation();
  return (
    <PermissionBanner
      icon="camera-outline"
      message={t('camera.denied')}
      detail={t('camera.deniedDetail')}
    />
  );
};

export default CameraDenied;
