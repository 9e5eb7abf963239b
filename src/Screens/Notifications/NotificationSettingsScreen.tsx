import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {pushPreferences, TOPICS, type Topic} from '../../../domain/notifications/records';
import {Banner, Group, Loaded, Screen, SwitchRow, Text} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useDevice} from '../../context/DeviceContext';
import {useOwnRecord} from '../../hooks/outbox/useOwnRecord';
import {useAction} from '../../hooks/useAction';
import {usePermission} from '../../hooks/usePermission';
import {TOPIC_LOOKS} from './topicLooks';

const NotificationSettingsScreen = (): ReactNode => {
  const {t} = useTranslation(['notifications', 'common']);
  const {org} = useCompany();
  const {push, permissions} = useDevice();
  const denied = usePermission('notifications', {ask: push !== undefined}) === 'denied';
  const openSettings = useAction(() => permissions.openSettings());
  const preferences = useOwnRecord(pushPreferences);
  const muted = preferences.data?.muted ?? [];

  const switchTopic = (topic: Topic, on: boolean): void =>
    preferences.save({muted: TOPICS.filter(each => (each === topic ? !on : muted.includes(each)))});

  return (
    <Screen title={t('titles.settings')}>
      {!push && <Banner tone="neutral" message={t('noPush')} detail={t('inboxOnly')} />}
      {push && denied && (
        <Banner
          tone="caution"
          message={t('denied')}
          detail={t('inboxOnly')}
          action={{label: t('common:openSettings'), onPress: openSettings.run}}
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
