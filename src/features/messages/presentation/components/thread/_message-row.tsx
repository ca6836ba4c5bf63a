import { isToday, isYesterday } from 'date-fns';
import type { ReactNode } from 'react';

import { Column, Divider, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { joinDetails } from '@/core/format/text';
import { formatDate, formatTime } from '@/core/format/time';

import type { ThreadRow } from '../../../domain/message';
import { strings } from '../../../strings';
import { MessageBubble } from './_message-bubble';
import { SendStatus } from './_send-status';

function formatDay(time: string): string {
  if (isToday(time)) return strings.today;
  return isYesterday(time) ? strings.yesterday : formatDate(time);
}

function UnreadDivider(): ReactNode {
  const line = (
    <Column isFlexible>
      <Divider />
    </Column>
  );
  return (
    <Row gap="md">
      {line}
      <Text variant="captionStrong" color="primary">
        {strings.newMessages}
      </Text>
      {line}
    </Row>
  );
}

interface MessageRowProps extends ThreadRow {
  readonly startsUnread: boolean;
}

export function MessageRow({
  message,
  isOutgoing,
  isUnsent,
  startsDay,
  startsUnread,
}: MessageRowProps): ReactNode {
  return (
    <Column gap="md">
      {startsDay && (
        <Text
          role="heading"
          variant="captionStrong"
          color="textSecondary"
          isCentered
        >
          {formatDay(message.createdAt)}
        </Text>
      )}
      {startsUnread && <UnreadDivider />}
      <Column gap="xs" align={isOutgoing ? 'flex-end' : 'flex-start'}>
        <MessageBubble message={message} isOutgoing={isOutgoing} />
        {isUnsent ? (
          <SendStatus message={message} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              message.isFromTeam && strings.teamName,
              formatTime(message.createdAt),
              isOutgoing && message.readAt && strings.read,
            ])}
          </Text>
        )}
      </Column>
    </Column>
  );
}
