import { router } from 'expo-router';

/** The map is already at the bottom of the stack, so it is not pushed again. */
export function openAlertPath(path: string): void {
  if (path === '/' && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
