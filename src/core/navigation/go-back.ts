import { router } from 'expo-router';

/** A screen that a deep link opened has no history, and returns to the map. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
