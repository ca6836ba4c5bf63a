import { router } from 'expo-router';
import Binoculars from 'lucide-react-native/icons/binoculars';
import BookOpen from 'lucide-react-native/icons/book-open';
import Gift from 'lucide-react-native/icons/gift';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shield from 'lucide-react-native/icons/shield';
import UserSearch from 'lucide-react-native/icons/user-search';
import Vote from 'lucide-react-native/icons/vote';
import type { ComponentProps, ReactNode } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { RowGroup } from '@/core/components/card';
import { Chip, ChipRow } from '@/core/components/chip';
import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { Tag } from '@/core/components/tag';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { useIsModerator } from '@/features/auth/data/use-current-user';
import { useOpenGiveaways } from '@/features/giveaways/data/use-open-giveaways';
import { useUnreadMessageCount } from '@/features/messages/data/use-unread-message-count';
import { useModerationTotal } from '@/features/moderation/data/use-moderation-counts';

import { strings } from '../../../strings';

const { links } = strings;

interface CountRowProps extends ComponentProps<typeof ListRow> {
  readonly countLabel: string | false;
}

/** With large text, `countLabel` is the subtitle, so that the title keeps its width. */
function CountRow({ countLabel, ...props }: CountRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  if (!countLabel) return <ListRow {...props} />;
  if (hasLargeText) return <ListRow {...props} subtitle={countLabel} />;
  return <ListRow {...props} tag={<Tag tone="error" label={countLabel} />} />;
}

export function OwnProfileLinks(): ReactNode {
  const isModerator = useIsModerator();
  const logbook = useApiQuery('getLogbookSummary', {}).data;
  const giveawayCount = useOpenGiveaways().length;
  const unreadCount = useUnreadMessageCount();
  const pendingCount = useModerationTotal();
  return (
    <Column gap="sm">
      <RowGroup>
        {isModerator && (
          <CountRow
            title={links.moderation}
            icon={Shield}
            tone="neutral"
            countLabel={pendingCount > 0 && links.pendingCount(pendingCount)}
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
        <CountRow
          title={links.messages}
          icon={MessageCircle}
          countLabel={unreadCount > 0 && links.unreadCount(unreadCount)}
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
