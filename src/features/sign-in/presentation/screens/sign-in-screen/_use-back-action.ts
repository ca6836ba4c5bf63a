import { usePreventRemove } from 'expo-router';

/** Android's back button, and iOS's back swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Keeps the step open. A back action calls `onBack`, and a link does not. */
export function useBackAction(onBack: () => unknown): void {
  usePreventRemove(true, ({ data }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) onBack();
  });
}
