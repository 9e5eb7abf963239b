import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../constant/measures';
import {useColors} from '../../hooks/useColors';
import Stack from '../Stack';
import Pulse from './Pulse';

const WIDTHS = ['70%', '50%', '80%', '60%'] as const;

const Skeleton = (): ReactNode => {
  const {t} = useTranslation();
  const block = {backgroundColor: useColors().divider};
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Pulse style={styles.rows}>
        {WIDTHS.map(width => (
          <Stack row key={width} gap={12}>
            <View style={[styles.disc, block]} />
            <Stack grow>
              <View style={[styles.line, block, {width}]} />
              <View style={[styles.line, block]} />
            </Stack>
          </Stack>
        ))}
      </Pulse>
    </View>
  );
};

const styles = StyleSheet.create({
  rows: {gap: 24, padding: GUTTER},
  disc: {width: 44, height: 44, borderRadius: 22},
  line: {height: 12, borderRadius: 6},
});

export default Skeleton;
