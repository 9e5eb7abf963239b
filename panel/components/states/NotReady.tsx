import {Button, Skeleton, Stack} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAlertCircleOutline, IoCloudOfflineOutline, IoLockClosedOutline} from 'react-icons/io5';
import type {LoadStatus} from '../../../src/lib/loadable';
import Empty from './Empty';

const ICONS = {
  denied: IoLockClosedOutline,
  offline: IoCloudOfflineOutline,
  error: IoAlertCircleOutline,
};

const NotReady = ({status, retry}: {status: LoadStatus; retry?(): void}): ReactNode => {
  const {t} = useTranslation();
  if (status === 'loading' || status === 'ready') {
    return (
      <Stack role="progressbar" aria-label={t('loading')} gap="sm">
        {[0, 1, 2, 3].map(row => (
          <Skeleton key={row} height={44} />
        ))}
      </Stack>
    );
  }
  return (
    <Empty
      Icon={ICONS[status]}
      tone={status === 'error' ? 'danger' : 'neutral'}
      title={t(`states.${status}.title`)}
      message={t(`states.${status}.message`)}>
      {retry && status !== 'denied' && (
        <Button variant="light" onClick={retry}>
          {t('tryAgain')}
        </Button>
      )}
    </Empty>
  );
};

export default NotReady;
