import { useIsNarrowLayout } from './use-is-narrow-layout';

const MAX_SHORT_HANDLE_LENGTH = 14;
const ZERO_WIDTH_SPACE = '\u200B';

export function isLongHandle(handle: string): boolean {
  return handle.length > MAX_SHORT_HANDLE_LENGTH;
}

/** Formats "@handle". One that may not fit a line can wrap after each underscore. */
export function useFormatHandle(): (handle: string) => string {
  const isNarrow = useIsNarrowLayout();
  return (handle) =>
    isNarrow || isLongHandle(handle)
      ? `@${handle.replaceAll('_', `_${ZERO_WIDTH_SPACE}`)}`
      : `@${handle}`;
}
