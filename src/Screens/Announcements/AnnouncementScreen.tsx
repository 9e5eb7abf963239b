import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {asksAcknowledgement} from '../../../domain/announcements/records';
import {Acknowledge, Loaded, Screen} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import type {ScreenProps} from '../../Navigations/area';
import Article from './components/Article';
import TallyList from './components/TallyList';
import {useAnnouncement} from './hooks/useAnnouncements';

const AnnouncementScreen = ({route}: ScreenProps<'Announcement'>): ReactNode => {
  const {announcementId} = route.params;
  const {t} = useTranslation('announcements');
  const {me, can} = useCompany();
  const source = useAnnouncement(announcementId);
  const asked = source.data && asksAcknowledgement(source.data, me.id);
  const tallied = source.data?.isPolicy && can('readAll', 'announcements');
  const article = (
    <Loaded source={source}>{found => found && <Article announcement={found} />}</Loaded>
  );
  return (
    <Screen
      title={t('detail')}
      scroll={!tallied}
      footer={asked && <Acknowledge subject={{type: 'announcement', id: announcementId}} />}>
      {tallied ? <TallyList announcementId={announcementId}>{article}</TallyList> : article}
    </Screen>
  );
};

export default AnnouncementScreen;
