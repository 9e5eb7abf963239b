import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {directChannelIdOf} from '../../../domain/chat/channels';
import {Denied, Group, Row, Screen} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useNavigate} from '../../Navigations/useNavigate';
import PeopleList from './components/PeopleList';

const NewChatScreen = (): ReactNode => {
  const {t} = useTranslation('chat');
  const {scope, can} = useCompany();
  const navigate = useNavigate();
  return (
    <Screen title={t('newChat.title')} scroll={false}>
      {can('writeOwn', 'chat') ? (
        <PeopleList
          header={
            can('writeAll', 'chat') && (
              <Group>
                <Row
                  icon="people-outline"
                  tone="success"
                  title={t('group.new')}
                  onPress={() => navigate.replace('ChatGroup')}
                />
              </Group>
            )
          }
          onPress={({userId}) =>
            navigate.replace('Thread', {
              channelId: directChannelIdOf(scope.orgId, scope.uid, userId),
            })
          }
        />
      ) : (
        <Denied />
      )}
    </Screen>
  );
};

export default NewChatScreen;
