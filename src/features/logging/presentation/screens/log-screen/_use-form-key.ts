import { useEffect } from 'react';

import { defineStore } from '@/core/stores/define-store';
import { useStoreApi, useStoreState } from '@/core/stores/use-store';

const closedFormStore = defineStore({
  scope: 'device',
  initialState: { closedCount: 0 },
});

/**
 * A React key that changes when another form for a new sighting closes. Two
 * can be on the stack after a notification tap, and they share one stored draft.
 */
export function useFormKey(isNew: boolean): number {
  const store = useStoreApi(closedFormStore);
  useEffect(() => {
    if (!isNew) return;
    return () =>
      store.setState(({ closedCount }) => ({ closedCount: closedCount + 1 }));
  }, [isNew, store]);
  return useStoreState(closedFormStore, (state) => state.closedCount);
}
