import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import Screen from '../layout/Screen';
import EmptyState from './EmptyState';
import ErrorBoundary from './ErrorBoundary';

/** Keeps a fault in one screen from taking the app down. */
const CrashGuard = ({children}: {children: ReactNode}): ReactNode => {
  const {t} = useTranslation();
  return (
    <ErrorBoundary
      report={useServices().report}
      fallback={reset => (
        <Screen title="Vanward">
          <EmptyState
            icon="construct-outline"
            tone="danger"
            title={t('states.crashed.title')}
            message={t('states.crashed.message')}
            action={{label: t('tryAgain'), onPress: reset}}
          />
        </Screen>
      )}>
      {children}
    </ErrorBoundary>
  );
};

export default CrashGuard;
