import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** A redirect that returns to `href` if the stack has it. `Redirect` adds a copy. */
export function DismissTo({ href }: { readonly href: string }): null {
  // The imported `router` throws while a link is still launching the app.
  const { dismissTo } = useRouter();
  useFocusEffect(useCallback(() => dismissTo(href), [dismissTo, href]));
  return null;
}
