import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {version} from '../../package.json';
import Text from './Text';

const AppVersion = (): ReactNode => {
  const {t} = useTranslation('settings');
  return (
    <Text variant="caption" center>
      {t('version', {version})}
    </Text>
  );
};

export default AppVersion;
