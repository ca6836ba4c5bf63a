import type { ReactNode } from 'react';

import { useIsNarrowLayout } from '../hooks/use-is-narrow-layout';
import { AlertText } from './alert-text';
import { Button } from './button';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { Column } from './layout';
import { Text } from './text';

/** An `EmptyState` below other content. A narrow layout omits its illustration to fit the viewport. */
export function SectionState(props: EmptyStateProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  if (!isNarrow) return <EmptyState {...props} />;

  const { title, message, action, isAnnounced } = props;
  const Title = isAnnounced ? AlertText : Text;
  return (
    <Column gap="sm" align="flex-start">
      <Column gap="xxs">
        <Title role="heading" variant="bodyStrong">
          {title}
        </Title>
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
