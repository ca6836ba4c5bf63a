import type { ReactNode } from 'react';

import { AlertText } from './alert-text';
import { Button } from './button';
import type { EmptyStateProps } from './empty-state';
import { Column } from './layout';
import { Text } from './text';

interface CompactStateProps extends Omit<EmptyStateProps, 'icon'> {
  readonly messageVariant: 'caption' | 'callout';
}

/** The text and the action of an `EmptyState`, small and left-aligned. */
export function CompactState({
  title,
  message,
  messageVariant,
  action,
  isAnnounced,
}: CompactStateProps): ReactNode {
  const Title = isAnnounced ? AlertText : Text;
  return (
    <Column gap="sm" align="flex-start">
      <Column gap="xxs" style={{ alignSelf: 'stretch' }}>
        <Title role="heading" variant="bodyStrong">
          {title}
        </Title>
        {message !== undefined && (
          <Text variant={messageVariant} color="textSecondary">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} variant="tinted" isCompact />}
    </Column>
  );
}
