import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, IconButton, Photo, Stack, Text, Touch} from '../../../Components';
import {radius} from '../../../constant/measures';
import {useColors} from '../../../hooks/useColors';

interface Props {
  ids: readonly string[];
  onAdd?: () => void;
  onRemove?: (id: string) => void;
}

const PhotoGrid = ({ids, onAdd, onRemove}: Props): ReactNode => {
  const {t} = useTranslation('incidents');
  const colors = useColors();
  return (
    <Stack row wrap justify="space-between" style={styles.grid}>
      {ids.map((id, index) => (
        <View key={id} style={styles.slot}>
          <Photo id={id} label={t('photo', {number: index + 1})} style={StyleSheet.absoluteFill} />
          {onRemove && (
            <IconButton
              icon="close"
              color="onFill"
              fill="scrim"
              label={t('report.removePhoto', {number: index + 1})}
              onPress={() => onRemove(id)}
              style={styles.remove}
            />
          )}
        </View>
      ))}
      {onAdd && (
        <Touch onPress={onAdd} style={[styles.slot, styles.add, {borderColor: colors.outline}]}>
          <Icon name="camera-outline" size={26} color="accent" />
          <Text variant="label" color="accent">
            {t('report.addPhoto')}
          </Text>
        </Touch>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  grid: {rowGap: 12, columnGap: 0},
  slot: {width: '48.5%', aspectRatio: 4 / 3},
  add: {
    alignItems: 'center',
    gap: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.control,
  },
  remove: {position: 'absolute', top: 4, right: 4},
});

export default PhotoGrid;
