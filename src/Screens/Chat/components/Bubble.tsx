import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Button, Icon, Photo, Stack, Text, Touch, type IconName} from '../../../Components';
import {radius} from '../../../constant/measures';
import {usePhoneServices} from '../../../context/ServicesContext';
import {useColors} from '../../../hooks/useColors';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../Navigations/useNavigate';
import type {Delivery, ThreadLine} from '../../../services/chat/threadLines';

const TICKS: Record<Delivery, IconName> = {
  sending: 'time-outline',
  notSent: 'cloud-offline-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  read: 'checkmark-done',
};

interface Props {
  line: ThreadLine;
  named: boolean;
  onShowReaders(line: ThreadLine): void;
}

const Bubble = ({line, named, onShowReaders}: Props): ReactNode => {
  const {t} = useTranslation(['chat', 'common']);
  const {outbox} = usePhoneServices();
  const colors = useColors();
  const format = useFormat();
  const navigate = useNavigate();
  const {delivery, imageId, outboxItemId, senderName} = line;
  const onServer = !('syncState' in line);

  const words = (
    <>
      {line.text !== '' && (
        <Text variant="message" color={delivery ? 'onFill' : 'text'} selectable={!delivery}>
          {line.text}
        </Text>
      )}
      <Stack row gap={4} justify="flex-end">
        <Text variant="micro" color={delivery ? 'onFill' : 'secondary'}>
          {format.time(line.sentAt)}
        </Text>
        {delivery && (
          <>
            <Icon name={TICKS[delivery]} size={15} color="onFill" />
            <Text variant="micro" color="onFill">
              {t(`delivery.${delivery}`)}
            </Text>
          </>
        )}
      </Stack>
    </>
  );

  return (
    <Stack gap={4} align={delivery ? 'flex-end' : 'flex-start'}>
      <View
        style={[
          styles.bubble,
          delivery
            ? [styles.own, {backgroundColor: colors.brand}]
            : [styles.other, {backgroundColor: colors.card, borderColor: colors.divider}],
        ]}>
        {named && !delivery && (
          <Text variant="label" color="accent" numberOfLines={1}>
            {senderName}
          </Text>
        )}
        {imageId && (
          <Photo
            key={imageId}
            id={imageId}
            label={t('thread.photoFrom', {name: senderName})}
            style={styles.photo}
          />
        )}
        {delivery ? (
          <Touch
            accessibilityHint={onServer ? t('readers.title') : undefined}
            onPress={() => (onServer ? onShowReaders(line) : navigate.to('Unsent'))}>
            {words}
          </Touch>
        ) : (
          words
        )}
      </View>
      {delivery === 'failed' && outboxItemId && (
        <Button
          look="dangerTinted"
          compact
          icon="refresh"
          label={t('common:retry')}
          onPress={() => void outbox.retry(outboxItemId)}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radius.pill,
  },
  own: {borderBottomRightRadius: 4},
  other: {borderBottomLeftRadius: 4, borderWidth: 1},
  photo: {width: 200, height: 150, marginTop: 4},
});

// Every line is made anew when one message arrives.
export default memo(
  Bubble,
  (before, now) => before.named === now.named && shallowEqual(before.line, now.line),
);
