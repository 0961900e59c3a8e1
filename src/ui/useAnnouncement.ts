import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message on phones when it appears. The browser relies on a live region instead. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
