import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useColors} from '../../hooks/useColors';
import {useOnline} from '../../hooks/useOnline';
import {useSpoken} from '../../hooks/useSpoken';
import Appear from '../Appear';
import Stack from '../Stack';
import Text from '../Text';
import Icon from '../Icon';

const OfflineBar = (): ReactNode => {
  const {t} = useTranslation();
  const colors = useColors();
  const online = useOnline();
  useSpoken(online ? undefined : t('offline'));
  if (online) return null;
  return (
    <Appear drop={12}>
      <Stack
        row
        justify="center"
        role="status"
        style={[styles.bar, {backgroundColor: colors.dangerFill}]}>
        <Icon name="cloud-offline-outline" size={16} color="onFill" />
        <Text variant="label" color="onFill" style={styles.whole}>
          {t('offline')}
        </Text>
        <Text variant="caption" color="onFill">
          {t('offlineDetail')}
        </Text>
      </Stack>
    </Appear>
  );
};

const styles = StyleSheet.create({
  bar: {paddingHorizontal: 16, paddingVertical: 6},
  whole: {flexShrink: 0},
});

export default OfflineBar;
