import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { CompactState } from '@/core/components/compact-state';
import type { EmptyStateProps } from '@/core/components/empty-state';
import { IconCircle } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';

/** An empty state that fits a half-open sheet or the search panel. A narrow layout omits its icon. */
export function CompactMessage({
  icon,
  ...props
}: EmptyStateProps & { readonly icon: LucideIcon }): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <Row gap="md" paddingY="md" align="flex-start">
      {!isNarrow && <IconCircle icon={icon} size="md" tone="neutral" />}
      <Column isFlexible>
        <CompactState {...props} messageVariant="callout" />
      </Column>
    </Row>
  );
}
