import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../Components';
import {useNavigate} from '../../../Navigations/useNavigate';
import {useInbox} from '../hooks/useInbox';

const Bell = (): ReactNode => {
  const {t} = useTranslation('notifications');
  const navigate = useNavigate();
  const inbox = useInbox().data;
  const count = inbox?.recent.filter(entry => entry.updatedAt > inbox.seenUpTo).length ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      fill="neutralTint"
      label={count > 0 ? t('bell', {count}) : t('titles.inbox')}
      count={count}
      onPress={() => navigate.to('Inbox')}
    />
  );
};

export default Bell;
