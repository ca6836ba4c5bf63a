import type { ReactNode } from 'react';

import { Text } from '@/core/components/text';

const MAX_TITLE_HANDLE_LENGTH = 14;

/** A long handle takes a smaller style, so that it fits beside the avatar. */
export function ProfileHandle({
  handle,
}: {
  readonly handle: string;
}): ReactNode {
  return (
    <Text
      role="heading"
      variant={handle.length > MAX_TITLE_HANDLE_LENGTH ? 'button' : 'title'}
    >
      @{handle}
    </Text>
  );
}
