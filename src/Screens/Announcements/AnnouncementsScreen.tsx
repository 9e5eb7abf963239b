import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, List, Loaded, Screen} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useNavigate} from '../../Navigations/useNavigate';
import AnnouncementCard from './components/AnnouncementCard';
import {useAnnouncements} from './hooks/useAnnouncements';

const AnnouncementsScreen = (): ReactNode => {
  const {t} = useTranslation('announcements');
  const navigate = useNavigate();
  const announcements = useAnnouncements();
  const maySend = useCompany().can('writeAll', 'announcements');
  return (
    <Screen
      title={t('titles.list')}
      scroll={false}
      footer={
        maySend && (
          <Button
            icon="add"
            label={t('composer.title')}
            onPress={() => navigate.to('AnnouncementComposer')}
          />
        )
      }>
      <Loaded source={announcements}>
        {items => (
          <List
            items={items}
            renderItem={announcement => <AnnouncementCard announcement={announcement} />}
            onEndReached={announcements.loadMore}
            empty={
              <EmptyState
                icon="megaphone-outline"
                title={t('empty.title')}
                message={t(maySend ? 'empty.forAuthors' : 'empty.forReaders')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default AnnouncementsScreen;
