import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, EmptyState, List, Screen, Text} from '../../Components';
import {usePhoneServices} from '../../context/ServicesContext';
import {useOutboxItems} from '../../hooks/outbox/useOutbox';
import {useObserved} from '../../hooks/useObserved';
import UnsentCard from './components/UnsentCard';

const UnsentScreen = (): ReactNode => {
  const {t} = useTranslation('home');
  const {media, outbox} = usePhoneServices();
  const items = useOutboxItems();
  const unreadable = useObserved(outbox.unreadable);
  return (
    <Screen title={t('titles.unsent')} scroll={false}>
      <List
        items={items}
        renderItem={item => <UnsentCard item={item} />}
        header={
          <>
            {items.length > 0 && <Text variant="secondary">{t('unsent.explanation')}</Text>}
            {!media && items.some(item => item.files.length > 0) && (
              <Banner tone="caution" message={t('unsent.noMediaStore')} />
            )}
            {unreadable > 0 && (
              <Banner tone="danger" message={t('unsent.unreadable', {count: unreadable})} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t('unsent.empty')}
            message={t('unsent.explanation')}
          />
        }
      />
    </Screen>
  );
};

export default UnsentScreen;
