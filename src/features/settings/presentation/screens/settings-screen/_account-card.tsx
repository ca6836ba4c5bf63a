import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/layout';
import { Tag } from '@/core/components/tag';
import { Text } from '@/core/components/text';
import { useCurrentUser } from '@/features/auth/data/use-current-user';
import { Avatar } from '@/features/photos/presentation/components/avatar';

import { strings } from '../../../strings';
import { AccountFallback } from '../../components/account-fallback';

export function AccountCard(): ReactNode {
  const { data: user } = useCurrentUser();
  if (!user) {
    return (
      <Card padding="md">
        <AccountFallback />
      </Card>
    );
  }
  return (
    <Card padding="lg">
      <Row gap="md">
        <Avatar user={user} />
        <Column isFlexible>
          <Text variant="button">@{user.handle}</Text>
          {user.email !== null && (
            <Text variant="callout" color="textSecondary">
              {user.email}
            </Text>
          )}
        </Column>
        {user.suspendedAt !== null && (
          <Tag label={strings.suspended} tone="error" />
        )}
      </Row>
    </Card>
  );
}
