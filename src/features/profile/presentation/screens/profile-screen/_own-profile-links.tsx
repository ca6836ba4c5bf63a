import { router } from 'expo-router';
import Binoculars from 'lucide-react-native/icons/binoculars';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gift from 'lucide-react-native/icons/gift';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Shield from 'lucide-react-native/icons/shield';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { RowGroup } from '@/core/components/card';
import { Chip, ChipRow } from '@/core/components/chip';
import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { Tag } from '@/core/components/tag';
import { useOpenGiveaways } from '@/features/giveaways/data/use-open-giveaways';
import { useUnreadMessageCount } from '@/features/messages/data/use-unread-message-count';
import { useModerationTotal } from '@/features/moderation/data/use-moderation-counts';

import { strings } from '../../../strings';

const { links } = strings;

function TaggedChevron({
  label,
}: {
  readonly label: string | false;
}): ReactNode {
  return (
    <Row gap="md">
      {label && <Tag tone="error" label={label} />}
      <Icon icon={ChevronRight} color="textSecondary" />
    </Row>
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
          <ListRow
            title={links.moderation}
            icon={Shield}
            tone="neutral"
            trailing={
              <TaggedChevron
                label={pendingCount > 0 && links.pendingCount(pendingCount)}
              />
            }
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
        <ListRow
          title={links.messages}
          icon={MessageCircle}
          trailing={
            <TaggedChevron
              label={unreadCount > 0 && links.unreadCount(unreadCount)}
            />
          }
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
          icon={Pencil}
          onPress={() => router.push('/edits')}
        />
      </ChipRow>
    </Column>
  );
}
