import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from './EmptyState';

const Denied = (): ReactNode => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title={t('states.denied.title')}
      message={t('states.denied.message')}
    />
  );
};

export default Denied;
