import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {TOTP_DIGITS} from '../../../../domain/access/signIn';
import {Button, Text} from '../../../Components';
import {radius} from '../../../constant/measures';
import {useCodeEntry} from '../../../hooks/account/useCodeEntry';
import {useColors} from '../../../hooks/useColors';
import {useHaptics} from '../../../hooks/useHaptics';
import {useSpoken} from '../../../hooks/useSpoken';

const SHAKE = [10, -10, 10, -10, 0];

interface Props {
  onCode(code: string): Promise<void>;
  autoFocus?: boolean;
}

/** Six boxes under one unseen field, so that pasting and the keyboard's suggestions work. */
const CodeForm = ({onCode, autoFocus}: Props): ReactNode => {
  const {t} = useTranslation('access');
  const colors = useColors();
  const vibrate = useHaptics();
  const {code, complete, busy, error, type, submit} = useCodeEntry(onCode);
  const [focused, setFocused] = useState(false);
  const offset = useSharedValue(0);
  const shaking = useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]}));

  useSpoken(error);
  useEffect(() => {
    if (!error) return;
    vibrate('error');
    offset.set(withSequence(...SHAKE.map(to => withTiming(to, {duration: 50}))));
  }, [error, offset, vibrate]);

  return (
    <>
      <Animated.View style={[styles.boxes, shaking]}>
        {Array.from({length: TOTP_DIGITS}, (_, place) => (
          <View
            key={place}
            aria-hidden
            style={[
              styles.box,
              {borderColor: error ? colors.danger : colors.outline},
              focused && place === code.length && {borderColor: colors.accent, borderWidth: 2},
            ]}>
            <Text variant="title" center maxFontSizeMultiplier={1.3}>
              {code[place]}
            </Text>
          </View>
        ))}
        <TextInput
          aria-label={t('twoFactor.code')}
          value={code}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus={autoFocus}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.unseen]}
        />
      </Animated.View>
      {error ? (
        <Text variant="label" color="danger" role="alert" center>
          {error}
        </Text>
      ) : null}
      <Button label={t('twoFactor.verify')} disabled={!complete} busy={busy} onPress={submit} />
    </>
  );
};

const styles = StyleSheet.create({
  boxes: {flexDirection: 'row', justifyContent: 'center', gap: 8},
  box: {
    width: 42,
    height: 52,
    flexShrink: 1,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  // iOS passes no touch to a view that is any fainter.
  unseen: {opacity: 0.02, color: 'transparent', outlineWidth: 0, outlineStyle: 'solid'},
});

export default CodeForm;
