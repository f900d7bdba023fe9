import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes a screen reader say `text` when it appears or changes. On a phone, `role="alert"` announces nothing. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
