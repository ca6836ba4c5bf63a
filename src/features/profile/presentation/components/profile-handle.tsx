import type { ReactNode } from 'react';

import { Text } from '@/core/components/text';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';

const MAX_SHORT_HANDLE_LENGTH = 14;

export function isLongHandle(handle: string): boolean {
  return handle.length > MAX_SHORT_HANDLE_LENGTH;
}

export function ProfileHandle({
  handle,
}: {
  readonly handle: string;
}): ReactNode {
  const isCompact = useIsNarrowLayout() || isLongHandle(handle);
  return (
    <Text role="heading" variant={isCompact ? 'button' : 'title'}>
      @{handle}
    </Text>
  );
}
