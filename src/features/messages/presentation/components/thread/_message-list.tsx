import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ApiList } from '@/core/api/use-api-list';
import { Column } from '@/core/components/layout';
import { QueryFallback } from '@/core/components/query-fallback';
import {
  handleEndReached,
  ListFooter,
} from '@/core/components/screen/list-paging';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { SIZES, SPACING } from '@/core/theme/tokens';

import { useUnsentMessages } from '../../../data/use-unsent-messages';
import {
  createThreadRows,
  type Message,
  type ThreadRow,
  type ThreadSide,
} from '../../../domain/message';
import { MessageRow } from './_message-row';
import { useReadMarker } from './_use-read-marker';

const SKELETON_ALIGNMENTS = [
  'flex-end',
  'flex-start',
  'flex-end',
  'flex-start',
] as const;

function ThreadSkeleton(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Column style={{ marginTop: 'auto', paddingBottom: bottom }}>
      <Skeleton>
        {SKELETON_ALIGNMENTS.map((alignment, index) => (
          <Column key={index} align={alignment}>
            <SkeletonBlock width="68%" height={SIZES.thumbnail} radius="card" />
          </Column>
        ))}
      </Skeleton>
    </Column>
  );
}

interface MessageListProps {
  readonly query: ApiList<Message>;
  readonly side: ThreadSide;
  readonly empty: ReactElement;
}

export function MessageList({
  query,
  side,
  empty,
}: MessageListProps): ReactNode {
  const { data: sentMessages = [] } = query;
  const unsentMessages = useUnsentMessages(sentMessages);
  const firstUnreadId = useReadMarker(sentMessages, side);
  const rows = createThreadRows(sentMessages, unsentMessages, side);

  const listRef = useRef<FlatList<ThreadRow>>(null);
  const newestUnsentId = unsentMessages[0]?.id;
  useEffect(() => {
    if (newestUnsentId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestUnsentId]);

  if (!query.data || rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1, padding: SPACING.lg }}>
        {query.data ? (
          empty
        ) : (
          <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
        )}
      </ScrollView>
    );
  }
  // An inverted list stays at the newest message when the keyboard resizes it.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      keyExtractor={(row) => row.message.id}
      renderItem={({ item }) => (
        <MessageRow
          {...item}
          startsUnread={item.message.id === firstUnreadId}
        />
      )}
      ListFooterComponent={<ListFooter list={query} />}
      onEndReached={() => handleEndReached(query)}
      // On Android, clipping makes the text of a row unselectable.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: SPACING.md, padding: SPACING.lg }}
    />
  );
}
