import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  EmptyState,
  Group,
  Loaded,
  ProgressBar,
  Ring,
  Screen,
  Stack,
  Text,
} from '../../Components';
import DocumentRow from './components/DocumentRow';
import {useMyDocuments} from './hooks/useMyDocuments';

const SHELVES = ['waiting', 'published', 'done', 'archived'] as const;

const Progress = ({done, waiting}: {done: number; waiting: number}): ReactNode => {
  const {t} = useTranslation('documents');
  const total = done + waiting;
  if (total === 0) return null;
  return (
    <Card>
      <Stack row gap={14}>
        <Ring done={done} total={total} />
        <Stack grow gap={4}>
          <Text variant="section">{t('progress.fraction', {done, total})}</Text>
          <Text variant="secondary">
            {waiting > 0 ? t('notice.title', {count: waiting}) : t('progress.allDone')}
          </Text>
          <ProgressBar share={done / total} tone="success" />
        </Stack>
      </Stack>
    </Card>
  );
};

const DocumentsScreen = (): ReactNode => {
  const {t} = useTranslation('documents');
  return (
    <Screen title={t('titles.list')}>
      <Loaded source={useMyDocuments()}>
        {shelves => (
          <>
            <Progress done={shelves.done.length} waiting={shelves.waiting.length} />
            {SHELVES.map(shelf => (
              <Group key={shelf} title={t(`shelves.${shelf}`)}>
                {shelves[shelf].map(document => (
                  <DocumentRow key={document.id} document={document} shelf={shelf} />
                ))}
              </Group>
            ))}
            {SHELVES.every(shelf => shelves[shelf].length === 0) && (
              <EmptyState
                icon="document-text-outline"
                title={t('empty.title')}
                message={t('empty.forReaders')}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default DocumentsScreen;
