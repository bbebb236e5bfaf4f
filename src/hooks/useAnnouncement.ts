import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears on the focused screen. */
export function useAnnouncement(message: string): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isFocused, message]);
}
