import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../Components';
import {useDial} from '../../../hooks/useDial';

const CallButton = ({name, number}: {name: string; number?: string | null}): ReactNode => {
  const {t} = useTranslation('dispatch');
  const dial = useDial();
  if (!number) return null;
  return (
    <IconButton
      icon="call-outline"
      color="accent"
      fill="accentTint"
      label={t('call', {name})}
      onPress={() => dial(number)}
    />
  );
};

export default CallButton;
