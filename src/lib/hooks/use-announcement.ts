import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes a screen reader speak each new `message`, which `role="alert"` does only in a browser. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
