import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {PHOTO_PIXELS, type ViewfinderProps} from '../../src/device/ports/camera';
import {readSettings} from './settings';
import samplePicture from './van.svg';

async function toJpeg(source: ImageBitmapSource): Promise<string> {
  const picture = await createImageBitmap(source);
  const scale = Math.min(1, PHOTO_PIXELS / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(picture.width * scale, picture.height * scale);
  canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob({type: 'image/jpeg', quality: 0.8}));
}

const FILL = {position: 'absolute', width: '100%', height: '100%', objectFit: 'contain'} as const;

/** Shows the webcam, a chosen file or a sample picture, as the controls say. */
const Viewfinder = ({ref, onError}: ViewfinderProps): ReactNode => {
  const [{camera}] = useState(readSettings);
  const [picture, setPicture] = useState(samplePicture);
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (video.current) return toJpeg(video.current);
      const image = Object.assign(new Image(), {src: picture});
      await image.decode();
      return toJpeg(image);
    },
  }));

  useEffect(() => {
    if (camera !== 'webcam') return undefined;
    const opening = navigator.mediaDevices.getUserMedia({video: true}).catch(error => fail(error));
    void opening.then(stream => stream && video.current && (video.current.srcObject = stream));
    return () => void opening.then(stream => stream?.getTracks().forEach(track => track.stop()));
  }, [camera]);

  if (camera === 'webcam') return <video ref={video} autoPlay muted style={FILL} />;
  return (
    <>
      <img src={picture} alt="" style={FILL} />
      {camera === 'file' && (
        <input
          type="file"
          accept="image/*"
          aria-label="Picture in front of the camera"
          style={{position: 'relative', margin: 16, color: 'white'}}
          onChange={({target}) =>
            target.files?.[0] && setPicture(URL.createObjectURL(target.files[0]))
          }
        />
      )}
    </>
  );
};

export default Viewfinder;
