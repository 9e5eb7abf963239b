import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isDescribed} from '../../../../domain/fleet/inspectionDraft';
import {MAX_FINDING_NOTE, type DamageMark} from '../../../../domain/fleet/inspections';
import {
  Button,
  ButtonRow,
  CameraDenied,
  Chips,
  Photo,
  PhotoCamera,
  Sheet,
  Stack,
  Text,
  TextField,
  VanCanvas,
  type Pin,
} from '../../../Components';
import {useFeedback} from '../../../context/FeedbackContext';

const KINDS = ['scratch', 'dent', 'crack', 'missing'] as const;

interface Props {
  mark: DamageMark;
  pins: Pin[];
  cameraDenied: boolean;
  onChange(change: Partial<DamageMark>): void;
  onRemove(): void;
  onClose(): void;
}

const DamageSheet = ({mark, pins, cameraDenied, onChange, onRemove, onClose}: Props): ReactNode => {
  const {t} = useTranslation(['inspection', 'common']);
  const {confirm} = useFeedback();
  const [shooting, setShooting] = useState(false);
  const [tried, setTried] = useState(false);
  const described = isDescribed(mark);
  const kinds: string[] = KINDS.map(kind => t(`damage.kinds.${kind}`));

  async function remove(): Promise<void> {
    const question = {
      title: t('damage.removeQuestion'),
      message: t('damage.removeDetail'),
      confirmLabel: t('common:remove'),
      destructive: true,
    };
    if (!described || (await confirm(question))) onRemove();
  }

  return (
    // Closed with nothing said, the mark was a stray tap.
    <Sheet title={t('damage.new')} holdsInput onClose={described ? onClose : onRemove}>
      <Stack gap={4}>
        <TextField
          label={t('damage.note')}
          value={mark.note}
          maxLength={MAX_FINDING_NOTE}
          error={tried && !described ? t('damage.undescribed') : undefined}
          onChangeText={note => onChange({note})}
        />
        {(mark.note === '' || kinds.includes(mark.note)) && (
          <Chips
            wrap
            label={t('damage.kind')}
            options={kinds.map(kind => ({value: kind, label: kind}))}
            value={mark.note}
            onChange={note => onChange({note})}
          />
        )}
      </Stack>
      <Stack gap={4}>
        <VanCanvas side={mark.side} pins={pins} onTap={onChange} />
        <Text variant="caption" center>
          {t('damage.move')}
        </Text>
      </Stack>
      {cameraDenied && <CameraDenied />}
      <Stack row>
        {mark.photoId ? (
          <Photo id={mark.photoId} label={t('damage.closeUp')} style={styles.photo} />
        ) : null}
        <Button
          look="tinted"
          grow={1}
          icon="camera-outline"
          disabled={cameraDenied}
          label={t(mark.photoId ? 'damage.retake' : 'damage.addPhoto')}
          onPress={() => setShooting(true)}
        />
      </Stack>
      <ButtonRow>
        <Button look="quiet" grow={2} label={t('common:remove')} onPress={remove} />
        <Button
          grow={3}
          label={t('common:done')}
          onPress={described ? onClose : () => setTried(true)}
        />
      </ButtonRow>
      {shooting && (
        <PhotoCamera
          title={t('damage.closeUp')}
          hint={t('damage.closeUpHint')}
          onClose={() => setShooting(false)}
          onPhoto={photo => {
            onChange({photoId: photo.id});
            setShooting(false);
          }}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({photo: {width: 70, height: 52}});

export default DamageSheet;
