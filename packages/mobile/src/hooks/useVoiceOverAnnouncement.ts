import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver speak `text` when it appears or changes, because iOS ignores `aria-live`. */
export function useVoiceOverAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }
  }, [text]);
}
