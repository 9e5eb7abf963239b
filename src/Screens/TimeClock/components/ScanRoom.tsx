import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {recognizeCode} from '../../../../domain/timeclock/stationCode';
import {Banner, CameraDenied, DarkRoom, Stack, Text} from '../../../Components';
import {palettes} from '../../../constant/colors';
import {GUTTER, radius} from '../../../constant/measures';
import {useCompany} from '../../../context/CompanyContext';
import {useDevice} from '../../../context/DeviceContext';
import {useCodeHash} from '../../../hooks/timeclock/useMyClock';
import {useAction} from '../../../hooks/useAction';
import {useColors} from '../../../hooks/useColors';
import {useHaptics} from '../../../hooks/useHaptics';
import {usePermission} from '../../../hooks/usePermission';

interface Props {
  title: string;
  /** Gets a code that is, or may be, the station's. */
  onCode(value: string): Promise<void>;
  onClose(): void;
}

const ScanRoom = ({title, onCode, onClose}: Props): ReactNode => {
  const {t} = useTranslation(['timeclock', 'common']);
  const colors = useColors();
  const vibrate = useHaptics();
  const {org} = useCompany();
  const {camera, crashes} = useDevice();
  const permission = usePermission('camera');
  const held = useCodeHash();
  const [problem, setProblem] = useState<string>();
  const lastSeen = useRef<string>(undefined);
  const save = useAction(onCode, {inline: true});

  function onScan(value: string): void {
    if (value === lastSeen.current) return;
    lastSeen.current = value;
    const found = recognizeCode(value, org.id, held);
    if (found === 'current' || found === 'newer') return void save.run(value);
    vibrate('error');
    setProblem(t(`scan.${found}`));
  }

  function onError(error: unknown): void {
    crashes.report(error);
    setProblem(t('common:camera.broken'));
  }

  const scanAgain = {label: t('common:tryAgain'), onPress: () => (lastSeen.current = undefined)};
  return (
    <DarkRoom title={title} onClose={onClose}>
      <View style={styles.view}>
        {permission === 'granted' && (
          <>
            <View style={StyleSheet.absoluteFill}>
              <camera.Scanner onScan={onScan} onError={onError} />
            </View>
            <View style={styles.guide} />
          </>
        )}
        {permission === 'denied' && <CameraDenied />}
      </View>
      <Stack justify="flex-end" style={styles.foot}>
        <Banner
          tone="danger"
          message={save.error ?? problem}
          action={save.error ? scanAgain : undefined}
        />
        {permission === 'granted' && (
          <View style={[styles.pill, {backgroundColor: colors.onFillFaint}]}>
            <Text variant="strong" color="onFill" center>
              {t('scan.instruction')}
            </Text>
          </View>
        )}
      </Stack>
    </DarkRoom>
  );
};

const styles = StyleSheet.create({
  view: {flex: 1, justifyContent: 'center', paddingHorizontal: GUTTER, overflow: 'hidden'},
  guide: {
    alignSelf: 'center',
    width: 240,
    height: 240,
    borderWidth: 4,
    borderStyle: 'dashed',
    // The room is dark in both themes.
    borderColor: palettes.dark.success,
    borderRadius: radius.sheet,
    pointerEvents: 'none',
  },
  foot: {minHeight: 150, padding: GUTTER, paddingBottom: 28},
  pill: {
    alignSelf: 'center',
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: radius.pill,
  },
});

export default ScanRoom;
