import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { AlertText } from '@/core/components/alert-text';
import { Button } from '@/core/components/button';
import type { EmptyStateProps } from '@/core/components/empty-state';
import { IconCircle } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';

/** An empty state that fits a half-open sheet or the search panel. A narrow layout omits its icon. */
export function CompactMessage({
  icon,
  title,
  message,
  action,
  isAnnounced,
}: EmptyStateProps & { readonly icon: LucideIcon }): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const Title = isAnnounced ? AlertText : Text;
  return (
    <Row gap="md" paddingY="md" align="flex-start">
      {!isNarrow && <IconCircle icon={icon} size="md" tone="neutral" />}
      <Column gap="sm" align="flex-start" isFlexible>
        <Column gap="xxs">
          <Title role="heading" variant="bodyStrong">
            {title}
          </Title>
          {message !== undefined && (
            <Text variant="callout" color="textSecondary">
              {message}
            </Text>
          )}
        </Column>
        {action && <Button {...action} variant="tinted" isCompact />}
      </Column>
    </Row>
  );
}
