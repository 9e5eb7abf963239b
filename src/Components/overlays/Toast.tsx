import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, radius, shadow} from '../../constant/measures';
import type {ToastTone} from '../../context/FeedbackContext';
import {useColors} from '../../hooks/useColors';
import {useSpoken} from '../../hooks/useSpoken';
import Appear from '../Appear';
import {TONE_ICONS} from '../Banner';
import Icon from '../Icon';
import Stack from '../Stack';
import Text from '../Text';

export interface ToastProps {
  message: string;
  tone: ToastTone;
}

const Toast = ({message, tone}: ToastProps): ReactNode => {
  const colors = useColors();
  const {top} = useSafeAreaInsets();
  useSpoken(message);
  return (
    <Appear drop={24} style={[styles.anchor, {top: top + 10}]}>
      <Stack
        row
        role="status"
        style={[styles.toast, {backgroundColor: colors.card, borderColor: colors.divider}]}>
        <Icon name={TONE_ICONS[tone]} color={tone} />
        <Text variant="strong">{message}</Text>
      </Stack>
    </Appear>
  );
};

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: radius.sheet,
    boxShadow: shadow.floating,
  },
});

export default Toast;
