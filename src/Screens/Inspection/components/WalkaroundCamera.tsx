import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SIDES, type Side} from '../../../../domain/fleet/inspections';
import {Icon, PhotoCamera, Stack, Text, Touch, VanDrawing} from '../../../Components';
import {radius} from '../../../constant/measures';
import {useColors} from '../../../hooks/useColors';

interface Props {
  first: Side;
  missing: Side[];
  onPhoto(side: Side, photoId: string): void;
  onClose(): void;
}

/** Leads on around the van to each side that has no photo yet, and closes after the last. */
const WalkaroundCamera = ({first, missing, onPhoto, onClose}: Props): ReactNode => {
  const {t} = useTranslation('inspection');
  const colors = useColors();
  const [current, setCurrent] = useState(first);

  function moveOn(): void {
    const left = missing.filter(side => side !== current);
    const next = left.find(side => SIDES.indexOf(side) > SIDES.indexOf(current)) ?? left[0];
    if (next) setCurrent(next);
    else onClose();
  }

  return (
    <PhotoCamera
      title={t(`sides.${current}`)}
      hint={t(`photos.hints.${current}`)}
      onClose={onClose}
      onPhoto={photo => {
        onPhoto(current, photo.id);
        moveOn();
      }}>
      <Stack row gap={4} role="tablist" aria-label={t('damage.sides')}>
        {SIDES.map((side, index) => {
          const taken = !missing.includes(side);
          const name = t(`sides.${side}`);
          const fill = taken ? 'successFill' : side === current ? 'accentFill' : 'onFillFaint';
          return (
            <Touch
              key={side}
              role="tab"
              aria-selected={side === current}
              aria-label={taken ? t('photos.taken', {side: name}) : name}
              onPress={() => setCurrent(side)}
              style={[styles.step, side === current && {backgroundColor: colors.onFillFaint}]}>
              <VanDrawing side={side} width={58} />
              <View style={[styles.number, {backgroundColor: colors[fill]}]}>
                {taken ? (
                  <Icon name="checkmark" size={14} color="onFill" />
                ) : (
                  <Text variant="micro" color="onFill" allowFontScaling={false}>
                    {index + 1}
                  </Text>
                )}
              </View>
            </Touch>
          );
        })}
      </Stack>
    </PhotoCamera>
  );
};

const styles = StyleSheet.create({
  step: {flex: 1, alignItems: 'center', gap: 4, paddingVertical: 8, borderRadius: radius.control},
  number: {width: 22, height: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center'},
});

export default WalkaroundCamera;
