import { useEffect } from 'react';

import { useStoreApi } from '../../stores/use-store';
import { overlayStore } from './use-overlays';

/**
 * Dismisses a success toast on mount, and defers interactive snackbars until
 * unmount. A later toast still shows, since touches pass through it.
 */
export function useSnackbarSuppression(): void {
  const store = useStoreApi(overlayStore);
  useEffect(() => {
    store.setState(({ toast, suppressionCount }) => ({
      toast: toast?.isError ? toast : null,
      suppressionCount: suppressionCount + 1,
    }));
    return () =>
      store.setState(({ suppressionCount }) => ({
        suppressionCount: suppressionCount - 1,
      }));
  }, [store]);
}
