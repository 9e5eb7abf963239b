import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../../../domain/access/records';
import {Avatar, Group, Icon, List, Loaded, Row, SearchField, Text} from '../../../Components';
import {usePeople} from '../hooks/usePeople';

interface Props {
  header: ReactNode;
  /** Makes the rows check boxes. */
  chosenIds?: readonly string[];
  onPress(person: Member): void;
}

const PeopleList = ({header, chosenIds, onPress}: Props): ReactNode => {
  const {t} = useTranslation(['chat', 'common']);
  const [search, setSearch] = useState('');
  const people = usePeople(search);
  // Those chosen at the start come first, and no row moves under a finger afterwards.
  const [leading] = useState(() => new Set(chosenIds));
  const rank = ({id}: Member): number => (leading.has(id) ? 0 : 1);
  return (
    <List
      items={[...(people.data ?? [])].sort((a, b) => rank(a) - rank(b))}
      header={
        <>
          {header}
          <SearchField label={t('newChat.search')} value={search} onChange={setSearch} />
        </>
      }
      renderItem={person => {
        const chosen = chosenIds?.includes(person.id);
        return (
          <Group>
            <Row
              {...(chosenIds && {role: 'checkbox', 'aria-checked': chosen})}
              leading={<Avatar name={person.displayName} />}
              title={person.displayName}
              subtitle={t(`common:roles.${person.role}`)}
              trailing={
                chosenIds && (
                  <Icon
                    name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                    color={chosen ? 'accent' : 'outline'}
                  />
                )
              }
              onPress={() => onPress(person)}
            />
          </Group>
        );
      }}
      empty={
        <Loaded source={people}>
          {() => (
            <Text color="secondary" center>
              {t(search ? 'common:noMatches' : 'newChat.nobody')}
            </Text>
          )}
        </Loaded>
      }
      footer={
        people.partial ? (
          <Text variant="secondary" center>
            {t('newChat.searchForMore')}
          </Text>
        ) : undefined
      }
    />
  );
};

export default PeopleList;
