import { useHasLargeText } from '@/core/hooks/use-has-large-text';

/** With large text, a locomotive chip is wider than half of the screen. */
export function useColumnCount(): 1 | 2 {
  return useHasLargeText() ? 1 : 2;
}
