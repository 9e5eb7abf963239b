import {useImperativeHandle, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, usePhotoOutput} from 'react-native-vision-camera';
import {PHOTO_PIXELS, type ViewfinderProps} from '../ports/camera';
import {toUri} from './files';

const TARGET_SIZE = {width: (PHOTO_PIXELS * 3) / 4, height: PHOTO_PIXELS};
const JPEG_QUALITY = 75;

const Viewfinder = ({ref, onError}: ViewfinderProps): ReactNode => {
  const output = usePhotoOutput({targetResolution: TARGET_SIZE, containerFormat: 'jpeg'});

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await output.capturePhoto({}, {});
      const image = await photo.toImageAsync().finally(() => photo.dispose());
      // The camera picks the nearest size that it has, which may be larger than the one asked for.
      const scale = Math.min(1, PHOTO_PIXELS / Math.max(image.width, image.height));
      const sized = await image.resizeAsync(
        Math.round(image.width * scale),
        Math.round(image.height * scale),
      );
      return toUri(await sized.saveToTemporaryFileAsync('jpg', JPEG_QUALITY));
    },
  }));

  return (
    <Camera
      isActive
      device="back"
      outputs={[output]}
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default Viewfinder;
