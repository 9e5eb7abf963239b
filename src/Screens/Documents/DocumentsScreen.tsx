import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Group, Loaded, RingSummary, Screen} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import DocumentRow from './components/DocumentRow';
import {useMyDocuments} from './hooks/useMyDocuments';

const SHELVES = ['waiting', 'published', 'done', 'archived'] as const;

const Progress = ({done, waiting}: {done: number; waiting: number}): ReactNode => {
  const {t} = useTranslation('documents');
  const total = done + waiting;
  if (total === 0) return null;
  return (
    <RingSummary
      done={done}
      total={total}
      title={t('progress.fraction', {done, total})}
      detail={waiting > 0 ? t('notice.title', {count: waiting}) : t('progress.allDone')}
    />
  );
};

const DocumentsScreen = (): ReactNode => {
  const {t} = useTranslation('documents');
  const {can} = useCompany();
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
                message={t(
                  can('writeAll', 'documents') ? 'empty.publishInPanel' : 'empty.forReaders',
                )}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default DocumentsScreen;
