import type { ReactNode } from 'react';

import { Text } from '@/core/components/text';
import { isLongHandle, useFormatHandle } from '@/core/hooks/use-format-handle';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';

export function ProfileHandle({
  handle,
}: {
  readonly handle: string;
}): ReactNode {
  const formatHandle = useFormatHandle();
  const isCompact = useIsNarrowLayout() || isLongHandle(handle);
  return (
    <Text role="heading" variant={isCompact ? 'button' : 'title'}>
      {formatHandle(handle)}
    </Text>
  );
}
