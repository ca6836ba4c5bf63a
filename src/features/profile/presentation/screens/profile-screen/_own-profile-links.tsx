import { router } from 'expo-router';
import Binoculars from 'lucide-react-native/icons/binoculars';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gift from 'lucide-react-native/icons/gift';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shield from 'lucide-react-native/icons/shield';
import UserSearch from 'lucide-react-native/icons/user-search';
import Vote from 'lucide-react-native/icons/vote';
import type { ComponentProps, ReactNode } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { RowGroup } from '@/core/components/card';
import { Chip, ChipRow } from '@/core/components/chip';
import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { Tag } from '@/core/components/tag';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { useOpenGiveaways } from '@/features/giveaways/data/use-open-giveaways';
import { useUnreadMessageCount } from '@/features/messages/data/use-unread-message-count';
import { useModerationTotal } from '@/features/moderation/data/use-moderation-counts';

import { strings } from '../../../strings';

const { links } = strings;

interface TaggedRowProps extends ComponentProps<typeof ListRow> {
  readonly tag: string | false;
}

/** With large text, `tag` is the subtitle, so that the title keeps its width. */
function TaggedRow({ tag, ...props }: TaggedRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  if (!tag) return <ListRow {...props} />;
  if (hasLargeText) return <ListRow {...props} subtitle={tag} />;
  return (
    <ListRow
      {...props}
      trailing={
        <Row gap="md">
          <Tag tone="error" label={tag} />
          <Icon icon={ChevronRight} color="textSecondary" />
        </Row>
      }
    />
  );
}

export function OwnProfileLinks({
  isModerator,
}: {
  readonly isModerator: boolean;
}): ReactNode {
  const logbook = useApiQuery('getLogbookSummary', {}).data;
  const giveawayCount = useOpenGiveaways().length;
  const unreadCount = useUnreadMessageCount();
  const pendingCount = useModerationTotal();
  return (
    <Column gap="sm">
      <RowGroup>
        {isModerator && (
          <TaggedRow
            title={links.moderation}
            icon={Shield}
            tone="neutral"
            tag={pendingCount > 0 && links.pendingCount(pendingCount)}
            onPress={() => router.push('/moderation')}
          />
        )}
        <ListRow
          title={links.logbook}
          value={logbook && links.unitCount(logbook.unitCount)}
          icon={BookOpen}
          tone="blue"
          onPress={() => router.push('/logbook')}
        />
        <ListRow
          title={links.giveaways}
          value={giveawayCount > 0 ? links.openCount(giveawayCount) : undefined}
          icon={Gift}
          tone="pink"
          onPress={() => router.push('/giveaways')}
        />
        <TaggedRow
          title={links.messages}
          icon={MessageCircle}
          tag={unreadCount > 0 && links.unreadCount(unreadCount)}
          onPress={() => router.push('/messages')}
        />
      </RowGroup>
      <ChipRow>
        <Chip
          label={links.watchlist}
          icon={Binoculars}
          onPress={() => router.push('/watchlist')}
        />
        <Chip
          label={links.people}
          icon={UserSearch}
          onPress={() => router.push('/people')}
        />
        <Chip
          label={links.editsShort}
          accessibilityLabel={links.edits}
          icon={Vote}
          onPress={() => router.push('/edits')}
        />
      </ChipRow>
    </Column>
  );
}
