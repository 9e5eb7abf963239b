import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {readersOf} from '../../../../domain/chat/cursors';
import type {Message} from '../../../../domain/chat/messages';
import {Avatar, Button, Group, Loaded, Row, Sheet, Text} from '../../../Components';
import {usePagedList} from '../../../hooks/data/usePagedList';
import {useFormat} from '../../../hooks/useFormat';
import {readersQuery} from '../../../services/chat/queries';

const ReadersSheet = ({message, onClose}: {message: Message; onClose(): void}): ReactNode => {
  const {t} = useTranslation(['chat', 'common']);
  const format = useFormat();
  const cursors = usePagedList(readersQuery(message), 40);
  const readers = readersOf(message, cursors.data ?? []);
  return (
    <Sheet title={t('readers.title')} onClose={onClose}>
      <Loaded source={cursors}>
        {() => (
          <>
            <Text color="secondary">
              {readers.length === 0
                ? t('readers.nobody')
                : t(cursors.loadMore ? 'readers.atLeast' : 'readers.total', {
                    count: readers.length,
                  })}
            </Text>
            <Group>
              {readers.map(({id, readerName, updatedAt}) => (
                <Row
                  key={id}
                  leading={<Avatar name={readerName} />}
                  title={readerName}
                  subtitle={t('readers.lastHere', {when: format.moment(updatedAt)})}
                />
              ))}
            </Group>
            {cursors.loadMore && (
              <Button look="link" label={t('common:loadMore')} onPress={cursors.loadMore} />
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
};

export default ReadersSheet;
