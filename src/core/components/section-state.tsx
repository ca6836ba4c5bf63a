import type { ReactNode } from 'react';

import { useIsNarrowLayout } from '../hooks/use-is-narrow-layout';
import { CompactState } from './compact-state';
import { EmptyState, type EmptyStateProps } from './empty-state';

/** An `EmptyState` below other content. A narrow layout omits its illustration to fit the viewport. */
export function SectionState(props: EmptyStateProps): ReactNode {
  return useIsNarrowLayout() ? (
    <CompactState {...props} messageVariant="caption" />
  ) : (
    <EmptyState {...props} />
  );
}
