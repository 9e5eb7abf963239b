import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader say a message as it appears. On a phone, `role="alert"` alone is silent. */
export function useSpoken(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
