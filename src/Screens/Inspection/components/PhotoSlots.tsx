import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  SIDES,
  sidesWithoutPhoto,
  type Phase,
  type Side,
} from '../../../../domain/fleet/inspections';
import {
  Button,
  CameraDenied,
  Icon,
  IconButton,
  Photo,
  Section,
  Touch,
  VanDrawing,
} from '../../../Components';
import {radius} from '../../../constant/measures';
import {useColors} from '../../../hooks/useColors';
import type {InspectionEditor} from '../hooks/useInspectionEditor';
import SideGrid from './SideGrid';
import WalkaroundCamera from './WalkaroundCamera';

const Badge = ({taken}: {taken: boolean}): ReactNode => (
  <View
    style={[styles.badge, {backgroundColor: useColors()[taken ? 'successFill' : 'accentFill']}]}>
    <Icon name={taken ? 'checkmark' : 'camera'} size={14} color="onFill" />
  </View>
);

interface Props {
  editor: InspectionEditor;
  phase: Phase;
  cameraDenied: boolean;
}

const PhotoSlots = ({editor: {draft, edit}, phase, cameraDenied}: Props): ReactNode => {
  const {t} = useTranslation('inspection');
  const colors = useColors();
  const [firstSide, setFirstSide] = useState<Side>();
  const missing = sidesWithoutPhoto(draft);
  return (
    <Section title={t(`photos.${phase}`)}>
      {cameraDenied && <CameraDenied />}
      {missing.length > 0 && !cameraDenied && (
        <Button
          look="accent"
          icon="camera"
          label={t(missing.length < SIDES.length ? 'photos.resumeWalk' : 'photos.startWalk')}
          onPress={() => setFirstSide(missing[0])}
        />
      )}
      <SideGrid>
        {side => {
          const photoId = draft.photos[side];
          const named = {side: t(`sides.${side}`)};
          const shoot = {disabled: cameraDenied, onPress: () => setFirstSide(side)};
          return photoId ? (
            <>
              <Photo id={photoId} label={t('photos.of', named)} style={StyleSheet.absoluteFill} />
              <Badge taken />
              <IconButton
                {...shoot}
                icon="camera-reverse-outline"
                color="onFill"
                fill="scrim"
                label={t('photos.retake', named)}
                style={styles.retake}
              />
            </>
          ) : (
            <Touch
              {...shoot}
              aria-label={t('photos.take', named)}
              style={[styles.slot, {backgroundColor: colors.inset, borderColor: colors.outline}]}>
              <VanDrawing side={side} width="76%" />
              <Badge taken={false} />
            </Touch>
          );
        }}
      </SideGrid>
      {firstSide && (
        <WalkaroundCamera
          first={firstSide}
          missing={missing}
          onPhoto={(side, photoId) => edit(({photos}) => ({photos: {...photos, [side]: photoId}}))}
          onClose={() => setFirstSide(undefined)}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    alignItems: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.control,
  },
  badge: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  retake: {position: 'absolute', right: 4, bottom: 4},
});

export default PhotoSlots;
