import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {IconButton} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {opensOnBoard} from '../../../Navigations/tabs';
import {useNavigate} from '../../../Navigations/useNavigate';

const LEAST_WIDTH = 375;

/** A narrow header and the board's have no room for it, and Work leads to Settings too. */
const SettingsButton = (): ReactNode => {
  const {t} = useTranslation('settings');
  const navigate = useNavigate();
  const onBoard = opensOnBoard(useCompany());
  return (
    useWindowDimensions().width >= LEAST_WIDTH &&
    !onBoard && (
      <IconButton
        icon="settings-outline"
        fill="neutralTint"
        label={t('open')}
        onPress={() => navigate.to('Settings')}
      />
    )
  );
};

export default SettingsButton;
