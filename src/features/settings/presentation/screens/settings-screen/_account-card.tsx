import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/layout';
import { Tag } from '@/core/components/tag';
import { Text } from '@/core/components/text';
import { useFormatHandle } from '@/core/hooks/use-format-handle';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { useCurrentUser } from '@/features/auth/data/use-current-user';
import { Avatar } from '@/features/photos/presentation/components/avatar';

import { strings } from '../../../strings';
import { AccountFallback } from './_account-fallback';

export function AccountCard(): ReactNode {
  const formatHandle = useFormatHandle();
  const { data: user } = useCurrentUser();
  const hasLargeText = useHasLargeText();
  if (!user) {
    return (
      <Card>
        <AccountFallback />
      </Card>
    );
  }
  return (
    <Card padding="lg">
      <Row gap="md">
        {!hasLargeText && <Avatar user={user} />}
        <Column isFlexible>
          <Text variant="button">{formatHandle(user.handle ?? '')}</Text>
          {user.email !== null && (
            <Text variant="callout" color="textSecondary">
              {user.email}
            </Text>
          )}
          {user.suspendedAt !== null && (
            <Row paddingY="xs">
              <Tag label={strings.suspended} tone="error" />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}
