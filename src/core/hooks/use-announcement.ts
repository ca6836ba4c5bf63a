import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes a screen reader speak `message` on mount and on change, on the focused screen. */
export function useAnnouncement(message: string | undefined): void {
  const isFocused = useIsFocused();
  const announceMessage = useEffectEvent(() => {
    if (isFocused && message)
      AccessibilityInfo.announceForAccessibility(message);
  });
  useEffect(() => announceMessage(), [message]);
}
