import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {dispatchChannelIdOf} from '../../../../domain/chat/channels';
import {Button, Stack, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useDial} from '../../../hooks/useDial';
import {useNavigate} from '../../../Navigations/useNavigate';

const ReachDispatch = (): ReactNode => {
  const {t} = useTranslation('help');
  const {org, can} = useCompany();
  const dial = useDial();
  const navigate = useNavigate();
  const number = org.dispatchPhone;
  return (
    <Stack row wrap>
      {number ? (
        <Button
          compact
          icon="call-outline"
          label={t('call')}
          style={styles.button}
          onPress={() => dial(number)}
        />
      ) : null}
      {can('writeOwn', 'chat') && (
        <Button
          look="outline"
          compact
          icon="chatbubble-outline"
          label={t('message')}
          style={styles.button}
          onPress={() => navigate.to('Thread', {channelId: dispatchChannelIdOf(org.id)})}
        />
      )}
      {!number && <Text variant="caption">{t('noNumber')}</Text>}
    </Stack>
  );
};

const styles = StyleSheet.create({button: {flexGrow: 1, flexShrink: 1}});

export default ReachDispatch;
