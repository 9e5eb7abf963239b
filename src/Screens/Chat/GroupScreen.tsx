import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {compareText} from '../../../domain/core/text';
import {Avatar, Denied, Group, List, Loaded, Row, Screen} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import type {ScreenProps} from '../../Navigations/area';
import GroupForm from './components/GroupForm';
import {useChats} from './hooks/useChats';

const GroupScreen = ({route: {params}}: ScreenProps<'ChatGroup'>): ReactNode => {
  const {t} = useTranslation('chat');
  const {can} = useCompany();
  const chats = useChats();
  const group = chats.data?.find(chat => chat.id === params?.channelId);
  if (can('writeAll', 'chat') && (group || !params)) return <GroupForm group={group} />;

  const people = Object.entries(group?.memberNames ?? {})
    .map(([id, name]) => ({id, name}))
    .sort((a, b) => compareText(a.name, b.name));
  return (
    <Screen title={t('group.members')} scroll={false}>
      <List
        items={people}
        renderItem={({name}) => (
          <Group>
            <Row leading={<Avatar name={name} />} title={name} />
          </Group>
        )}
        empty={<Loaded source={chats}>{() => <Denied />}</Loaded>}
      />
    </Screen>
  );
};

export default GroupScreen;
