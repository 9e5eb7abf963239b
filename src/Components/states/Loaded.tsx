import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Loadable} from '../../lib/loadable';
import Denied from './Denied';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

interface Props<T> {
  source: Loadable<T>;
  children(data: T): ReactNode;
}

/** Shows its content once there is data, and until then the loading, offline, denied or error state. */
const Loaded = <T,>({source: {data, status, retry}, children}: Props<T>): ReactNode => {
  const {t} = useTranslation();
  if (data !== undefined) return children(data);
  if (status === 'denied') return <Denied />;
  if (status !== 'offline' && status !== 'error') return <Skeleton />;
  return (
    <EmptyState
      icon={status === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={status === 'offline' ? 'neutral' : 'danger'}
      title={t(`states.${status}.title`)}
      message={t(`states.${status}.message`)}
      action={{label: t('tryAgain'), onPress: retry}}
    />
  );
};

export default Loaded;
