import {trigger} from 'react-native-haptic-feedback';
import type {Haptic} from '../ports';

const FEEL = {
  tap: 'impactLight',
  choice: 'selection',
  submit: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const vibrate = (haptic: Haptic): void => trigger(FEEL[haptic]);
