import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useOverlays } from '../components/overlays/use-overlays';
import { strings } from '../i18n/strings';
import { goBack } from './go-back';

/**
 * Asks before the user leaves a form that `hasChanges`.
 *
 * @returns A function that leaves without asking, for use after a save.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { showConfirmation } = useOverlays();
  // expo-router warns if prevention is lifted while its argument stays true.
  const [isLeaving, setIsLeaving] = useState(false);
  const disablePrevention = usePreventRemove(
    hasChanges && !isLeaving,
    ({ repeat }) =>
      showConfirmation({
        ...strings.discardChanges,
        isDestructive: true,
        onConfirm() {
          setIsLeaving(true);
          repeat();
        },
      })
  );
  return () => {
    setIsLeaving(true);
    disablePrevention();
    goBack();
  };
}
