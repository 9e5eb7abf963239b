import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SIDES, type Side} from '../../../domain/fleet/inspections';
import {radius} from '../../constant/measures';
import {useColors} from '../../hooks/useColors';
import Card from '../Card';
import Stack from '../Stack';
import Text from '../Text';
import Touch from '../Touch';
import VanCanvas, {type VanCanvasProps} from './VanCanvas';
import VanDrawing from './VanDrawing';

interface Props extends Omit<VanCanvasProps, 'side'> {
  /** What to show under the side in view. */
  children?(side: Side): ReactNode;
}

/** The van's four sides with their damage. It opens on the side of the last pin. */
const VanDiagram = ({pins, onTap, children}: Props): ReactNode => {
  const {t} = useTranslation('inspection');
  const colors = useColors();
  const [shown, setShown] = useState<Side>(pins.at(-1)?.side ?? 'left');
  return (
    <Card style={styles.card}>
      <Stack row gap={2} align="stretch" role="tablist" aria-label={t('damage.sides')}>
        {SIDES.map(side => {
          const here = pins.filter(pin => pin.side === side);
          const name = t(`sides.${side}`);
          const dot = here.every(pin => pin.known) ? colors.outline : colors.danger;
          return (
            <Touch
              key={side}
              role="tab"
              aria-selected={side === shown}
              aria-label={here.length > 0 ? t('damage.onSide', {name, count: here.length}) : name}
              haptic="choice"
              onPress={() => setShown(side)}
              style={[styles.tab, {borderColor: side === shown ? colors.accent : colors.card}]}>
              <VanDrawing side={side} width={54} />
              <Text
                variant="micro"
                color={side === shown ? 'accent' : 'secondary'}
                center
                maxFontSizeMultiplier={1.2}>
                {name}
              </Text>
              {here.length > 0 && <View style={[styles.dot, {backgroundColor: dot}]} />}
            </Touch>
          );
        })}
      </Stack>
      <VanCanvas side={shown} pins={pins} onTap={onTap} />
      {children?.(shown)}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: 8, gap: 6},
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  dot: {position: 'absolute', top: 4, right: 4, width: 9, height: 9, borderRadius: 5},
});

export default VanDiagram;
