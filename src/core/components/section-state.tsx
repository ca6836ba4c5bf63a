import type { ReactNode } from 'react';

import { useIsNarrowLayout } from '../hooks/use-is-narrow-layout';
import { Button } from './button';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { Column } from './layout';
import { Text } from './text';

/** An `EmptyState` below other content. A narrow layout omits its illustration to fit the viewport. */
export function SectionState(props: EmptyStateProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  if (!isNarrow) return <EmptyState {...props} />;

  const { title, message, action } = props;
  return (
    <Column gap="sm" align="flex-start">
      <Column gap="xxs">
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} variant="tinted" isCompact />}
    </Column>
  );
}
