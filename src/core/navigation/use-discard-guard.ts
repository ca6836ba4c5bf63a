import { useIsFocused, usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';

import { useOverlays } from '../components/overlays/use-overlays';
import { strings } from '../i18n/strings';
import { goBack } from './go-back';

/**
 * Asks before the user leaves a form that `hasChanges`.
 *
 * @returns A function that leaves without asking, for use after a save. If a
 * link has opened another screen, it waits until the form has the focus again.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { showConfirmation } = useOverlays();
  // expo-router warns if prevention is lifted while its argument stays true.
  const [isLeaving, setIsLeaving] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const isFocused = useIsFocused();
  usePreventRemove(hasChanges && !isLeaving && !isSaved, ({ repeat }) =>
    showConfirmation({
      ...strings.discardChanges,
      isDestructive: true,
      onConfirm() {
        setIsLeaving(true);
        repeat();
      },
    })
  );
  useEffect(() => {
    if (isSaved && isFocused) goBack();
  }, [isSaved, isFocused]);
  return () => setIsSaved(true);
}
