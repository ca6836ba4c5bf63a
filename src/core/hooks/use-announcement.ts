import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Two components can show one message, such as a field and its form's footer. */
const currentTickMessages = new Set<string>();

function announceOncePerTick(message: string): void {
  if (currentTickMessages.has(message)) return;
  currentTickMessages.add(message);
  void Promise.resolve().then(() => currentTickMessages.delete(message));
  AccessibilityInfo.announceForAccessibility(message);
}

/** Makes a screen reader speak `message` on mount and on change, on the focused screen. */
export function useAnnouncement(message: string | undefined): void {
  const isFocused = useIsFocused();
  const announceMessage = useEffectEvent(() => {
    if (isFocused && message) announceOncePerTick(message);
  });
  useEffect(() => announceMessage(), [message]);
}

/** Like {@link useAnnouncement}, but not on mount. */
export function useChangeAnnouncement(message: string | undefined): void {
  const [initialMessage] = useState(message);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && message !== initialMessage) setHasChanged(true);
  useAnnouncement(hasChanged ? message : undefined);
}
