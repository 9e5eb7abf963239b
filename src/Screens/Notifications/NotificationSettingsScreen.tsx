import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {pushPreferences, TOPICS, type Topic} from '../../../domain/notifications/records';
import {Banner, Group, Loaded, PermissionBanner, Screen, SwitchRow, Text} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useDevice} from '../../context/DeviceContext';
import {useOwnRecord} from '../../hooks/outbox/useOwnRecord';
import {usePermission} from '../../hooks/usePermission';
import {TOPIC_LOOKS} from './topicLooks';

const NotificationSettingsScreen = (): ReactNode => {
  const {t} = useTranslation('notifications');
  const {org} = useCompany();
  const {push} = useDevice();
  const denied = usePermission('notifications', {ask: push !== undefined}) === 'denied';
  const preferences = useOwnRecord(pushPreferences);
  const muted = preferences.data?.muted ?? [];

  const switchTopic = (topic: Topic, on: boolean): void =>
    preferences.save({muted: TOPICS.filter(each => (each === topic ? !on : muted.includes(each)))});

  return (
    <Screen title={t('titles.settings')} muted>
      {!push && <Banner tone="neutral" message={t('noPush')} detail={t('inboxOnly')} />}
      {push && denied && (
        <PermissionBanner
          icon="notifications-off-outline"
          message={t('denied')}
          detail={t('inboxOnly')}
        />
      )}
      <Text color="secondary">{t('explanation', {company: org.name})}</Text>
      <Loaded source={preferences}>
        {() => (
          <Group title={t('pushFor')}>
            {TOPICS.map(topic => (
              <SwitchRow
                key={topic}
                icon={TOPIC_LOOKS[topic].icon}
                title={t(`topics.${topic}.title`)}
                subtitle={t(`topics.${topic}.detail`)}
                value={!muted.includes(topic)}
                onChange={on => switchTopic(topic, on)}
              />
            ))}
          </Group>
        )}
      </Loaded>
    </Screen>
  );
};

export default NotificationSettingsScreen;
