import {useState, type ReactNode} from 'react';
import {Image, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {radius} from '../../constant/measures';
import {useFile} from '../../hooks/outbox/useFile';
import {useColors} from '../../hooks/useColors';
import {useErrorText} from '../../hooks/useWording';
import Icon from '../Icon';
import Pulse from '../states/Pulse';
import Text from '../Text';
import Touch from '../Touch';
import PhotoViewer from './PhotoViewer';

interface Props {
  id: string;
  label: string;
  /** Gives it its size. */
  style: StyleProp<ViewStyle>;
}

/** A photo from this phone or from the media store. A tap opens it full screen. */
const Photo = ({id, label, style}: Props): ReactNode => {
  const colors = useColors();
  const errorText = useErrorText();
  const {data: uri, error, retry} = useFile({id, type: 'jpg'});
  const [open, setOpen] = useState(false);
  const problem = !uri && error ? errorText(error) : undefined;
  return (
    <>
      <Touch
        aria-label={problem ? `${label}. ${problem}` : label}
        onPress={uri ? () => setOpen(true) : retry}
        style={[styles.frame, {backgroundColor: colors.inset}, style]}>
        {uri ? (
          <Image
            source={{uri}}
            aria-label={label}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        ) : null}
        {!uri && !problem && (
          <Pulse>
            <Icon name="image-outline" size={24} color="secondary" />
          </Pulse>
        )}
        {problem ? (
          <Text variant="caption" center numberOfLines={4}>
            {problem}
          </Text>
        ) : null}
      </Touch>
      {open && uri ? <PhotoViewer uri={uri} label={label} onClose={() => setOpen(false)} /> : null}
    </>
  );
};

const styles = StyleSheet.create({
  frame: {alignItems: 'center', padding: 6, borderRadius: radius.control, overflow: 'hidden'},
});

export default Photo;
