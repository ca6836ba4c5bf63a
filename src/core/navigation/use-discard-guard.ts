import { usePreventRemove } from 'expo-router';

import { useOverlays } from '../components/overlays/use-overlays';
import { strings } from '../i18n/strings';
import { goBack } from './go-back';

/**
 * Asks before the user leaves a form that `hasChanges`.
 *
 * @returns A function that leaves without asking, for use after a save.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { confirm } = useOverlays();
  const disablePrevention = usePreventRemove(hasChanges, ({ repeat }) =>
    confirm({
      ...strings.discardChanges,
      isDestructive: true,
      onConfirm: repeat,
    })
  );
  return () => {
    disablePrevention();
    goBack();
  };
}
