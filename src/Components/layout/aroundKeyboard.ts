import {Keyboard, type ScrollViewProps} from 'react-native';

/** A drag closes the keyboard, since number pads and multiline fields on iOS have no key for that. */
export const AROUND_KEYBOARD = {
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: Keyboard.dismiss,
} satisfies ScrollViewProps;
