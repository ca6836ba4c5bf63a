import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { CountBadge } from '@/core/components/count-badge';
import { Column, Row } from '@/core/components/layout';
import { SplitRow } from '@/core/components/split-row';
import { Tag } from '@/core/components/tag';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { joinDetails } from '@/core/format/text';
import { formatAge } from '@/core/format/time';
import { useFormatHandle } from '@/core/hooks/use-format-handle';
import { useNow } from '@/core/hooks/use-now';
import { Avatar } from '@/features/photos/presentation/components/avatar';

import { strings } from '../../../strings';

interface InboxRowProps {
  readonly thread: Schemas['InboxThread'];
}

export function InboxRow({
  thread: { user, lastMessage, unreadCount, isSuspended },
}: InboxRowProps): ReactNode {
  const { inbox } = strings;
  const isUnread = unreadCount > 0;
  const formatHandle = useFormatHandle();
  const name = user.handle ? formatHandle(user.handle) : strings.newUser;
  const age = formatAge(lastMessage.createdAt, useNow());
  const text = lastMessage.text || strings.photo;
  const preview = lastMessage.isFromTeam ? inbox.teamPreview(text) : text;

  return (
    <Touchable
      aria-label={joinDetails([
        name,
        isSuspended && inbox.suspended,
        isUnread && inbox.unreadCount(unreadCount),
        age,
        preview,
      ])}
      onPress={() => router.push(`/moderation/inbox/${user.id}`)}
    >
      <Row gap="md" paddingY="md" align="flex-start">
        <Avatar user={user} />
        <Column isFlexible gap="xxs">
          <SplitRow
            trailing={
              <Text variant="caption" color="textSecondary">
                {age}
              </Text>
            }
          >
            <Text variant="bodyStrong">{name}</Text>
          </SplitRow>
          <Row gap="sm">
            <Text
              variant="callout"
              color={isUnread ? 'text' : 'textSecondary'}
              numberOfLines={2}
              isFlexible
            >
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
          {isSuspended && (
            <Row>
              <Tag label={inbox.suspended} tone="error" />
            </Row>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}
