import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say each new message. `aria-live` would do so only on Android. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
