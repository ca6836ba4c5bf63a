import { useRouter } from 'expo-router';
import { useCallback } from 'react';

export function useOpenAlertPath(): (path: string) => void {
  // A tap that launches the app arrives before the imported `router` works.
  const router = useRouter();
  return useCallback(
    (path) => {
      // The map is at the bottom of the stack, and must not be pushed again.
      if (path === '/' && router.canDismiss()) router.dismissTo(path);
      else router.navigate(path);
    },
    [router]
  );
}
