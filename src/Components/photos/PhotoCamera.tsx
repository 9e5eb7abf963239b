import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FileRef} from '../../../domain/files/records';
import {GUTTER} from '../../constant/measures';
import {useDevice} from '../../context/DeviceContext';
import {usePhoneServices} from '../../context/ServicesContext';
import type {Shutter} from '../../device/ports/camera';
import {useAction} from '../../hooks/useAction';
import {useColors} from '../../hooks/useColors';
import {usePermission} from '../../hooks/usePermission';
import Banner from '../Banner';
import Stack from '../Stack';
import Text from '../Text';
import Touch from '../Touch';
import CameraDenied from './CameraDenied';
import DarkRoom from './DarkRoom';

interface Props {
  title: string;
  hint?: string;
  /** Shown above the shutter, such as the steps of a walkaround. */
  children?: ReactNode;
  /** The photo is already kept on the phone. Discard it through `localFiles` if it goes unused. */
  onPhoto(file: FileRef): void;
  onClose(): void;
}

const PhotoCamera = ({title, hint, children, onPhoto, onClose}: Props): ReactNode => {
  const {t} = useTranslation();
  const colors = useColors();
  const {Viewfinder} = useDevice().camera;
  const {localFiles, report} = usePhoneServices();
  const permission = usePermission('camera');
  const shutter = useRef<Shutter>(null);
  const [broken, setBroken] = useState(false);
  const shoot = useAction(async () => {
    if (shutter.current) onPhoto(await localFiles.keepPhoto(await shutter.current.takePhoto()));
  });

  const onError = (error: unknown): void => {
    report(error);
    setBroken(true);
  };

  return (
    <DarkRoom title={title} onClose={onClose}>
      <View style={styles.view}>
        {permission === 'granted' && <Viewfinder ref={shutter} onError={onError} />}
      </View>
      <Stack gap={14} style={styles.controls}>
        {permission === 'denied' && <CameraDenied />}
        {broken && <Banner tone="danger" message={t('camera.broken')} />}
        {children}
        {hint ? (
          <Text color="onFill" center>
            {hint}
          </Text>
        ) : null}
        <Touch
          aria-label={t('camera.takePhoto')}
          haptic="submit"
          disabled={permission !== 'granted' || shoot.busy}
          onPress={shoot.run}
          style={[styles.shutter, {backgroundColor: colors.onFill, borderColor: colors.accentFill}]}
        />
      </Stack>
    </DarkRoom>
  );
};

const styles = StyleSheet.create({
  view: {flex: 1, overflow: 'hidden'},
  controls: {padding: GUTTER},
  shutter: {alignSelf: 'center', width: 72, height: 72, borderRadius: 36, borderWidth: 5},
});

export default PhotoCamera;
