import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CHANNEL_TYPES} from '../../../domain/chat/channels';
import {groupBy} from '../../../domain/core/lists';
import {matchesSearch} from '../../../domain/core/text';
import {
  Button,
  Denied,
  Group,
  IconButton,
  Loaded,
  Screen,
  SearchField,
  Text,
} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useNavigate} from '../../Navigations/useNavigate';
import ChatRow from './components/ChatRow';
import {useChats, type Chat} from './hooks/useChats';

const PAGE = 20;

const Chats = ({chats}: {chats: Chat[]}): ReactNode => {
  const {t} = useTranslation(['chat', 'common']);
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(PAGE);
  const byType = groupBy(
    chats.filter(chat => matchesSearch(chat.title, search)),
    chat => chat.type,
  );
  return (
    <>
      <SearchField label={t('list.search')} value={search} onChange={setSearch} />
      {CHANNEL_TYPES.map(type => (
        <Group key={type} title={t(`types.${type}`)}>
          {byType
            .get(type)
            ?.slice(0, shown)
            .map(chat => (
              <ChatRow key={chat.id} chat={chat} />
            ))}
        </Group>
      ))}
      {byType.size === 0 && (
        <Text color="secondary" center>
          {t('common:noMatches')}
        </Text>
      )}
      {[...byType.values()].some(ofType => ofType.length > shown) && (
        <Button look="link" label={t('common:loadMore')} onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
};

const ChatListScreen = (): ReactNode => {
  const {t} = useTranslation(['chat', 'common']);
  const {can} = useCompany();
  const navigate = useNavigate();
  return (
    <Screen
      title={t('common:tabs.ChatList')}
      actions={
        can('writeOwn', 'chat') && (
          <IconButton
            icon="create-outline"
            color="accent"
            fill="accentTint"
            label={t('newChat.title')}
            onPress={() => navigate.to('NewChat')}
          />
        )
      }>
      <Loaded source={useChats()}>
        {chats => (chats.length > 0 ? <Chats chats={chats} /> : <Denied />)}
      </Loaded>
    </Screen>
  );
};

export default ChatListScreen;
