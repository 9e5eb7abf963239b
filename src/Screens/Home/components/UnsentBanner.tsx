import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../Components';
import {useOutboxItems} from '../../../hooks/outbox/useOutbox';
import {useOnline} from '../../../hooks/useOnline';
import {useNavigate} from '../../../Navigations/useNavigate';
import {isFailed, isSynced} from '../../../services/outbox/item';

const UnsentBanner = (): ReactNode => {
  const {t} = useTranslation('home');
  const navigate = useNavigate();
  const online = useOnline();
  const unsent = useOutboxItems().filter(item => !isSynced(item));
  const failed = unsent.filter(isFailed).length;
  // A plain record on a working link is gone before a banner could be read.
  const slow = unsent.some(item => !online || item.files.length > 0 || item.tries > 0);
  if (!slow && failed === 0) return null;
  return (
    <Banner
      tone={failed > 0 ? 'danger' : 'accent'}
      icon="cloud-upload-outline"
      message={
        failed > 0
          ? t('unsent.failed', {count: failed})
          : t('unsent.waiting', {count: unsent.length})
      }
      action={{label: t('unsent.view'), onPress: () => navigate.to('Unsent')}}
    />
  );
};

export default UnsentBanner;
