import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useRef,
} from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ApiList } from '../../api/use-api-list';
import { SPACING } from '../../theme/tokens';
import { Divider } from '../layout';
import { QueryFallback, type QueryFallbackProps } from '../query-fallback';
import { ListSkeleton, type SkeletonRowsProps } from '../skeleton';
import { VirtualList } from '../virtual-list';
import { handleEndReached, ListFooter } from './list-paging';
import { useRefreshControl } from './use-refresh-control';

function Gap(): ReactNode {
  return <View style={{ height: SPACING.md }} />;
}

const SEPARATORS = { divider: Divider, gap: Gap };

export interface QueryListProps<Item> extends Pick<
  QueryFallbackProps,
  'Message'
> {
  /** A `useApiList` result pages as the user scrolls. */
  readonly query: ApiList<unknown> | UseQueryResult;
  /** Undefined while the query has no data. */
  readonly items: readonly Item[] | undefined;
  readonly getKey: (item: Item) => string;
  readonly renderItem: (item: Item, index: number) => ReactElement;
  readonly empty: ReactElement;
  /** The shape at the start of each row of the default skeleton. */
  readonly skeletonLeading?: SkeletonRowsProps['leading'];
  readonly skeleton?: ReactElement;
  /** Scrolls with the list, in every state. */
  readonly header?: ReactNode;
  readonly separator?: keyof typeof SEPARATORS;
  /** Runs on pull to refresh, besides the query's own refetch. */
  readonly onRefresh?: () => Promise<unknown>;
  readonly listProps?: Partial<FlashListProps<Item>> & {
    readonly ref?: RefObject<FlashListRef<Item> | null>;
  };
}

/** A list with paging, pull to refresh, and its loading, error and empty states. */
export function QueryList<Item>({
  query,
  items,
  getKey,
  renderItem,
  empty,
  skeletonLeading,
  skeleton = <ListSkeleton leading={skeletonLeading} />,
  Message,
  header,
  separator = 'divider',
  onRefresh,
  listProps,
}: QueryListProps<Item>): ReactNode {
  const list = 'fetchNextPage' in query ? query : null;
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = listProps?.ref ?? ownRef;
  useScrollToTop(listRef);
  const keyboardHeight = useKeyboardState((state) =>
    state.isVisible ? state.height : 0
  );
  return (
    <VirtualList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={SEPARATORS[separator]}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={
        items ? (
          empty
        ) : (
          <QueryFallback query={query} skeleton={skeleton} Message={Message} />
        )
      }
      ListFooterComponent={list && <ListFooter list={list} />}
      refreshControl={useRefreshControl(() =>
        // `refetch` ignores the query's `enabled` option.
        Promise.all([query.isEnabled && query.refetch(), onRefresh?.()])
      )}
      onEndReached={() => list && handleEndReached(list)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
      ref={listRef}
      contentContainerStyle={[
        { paddingHorizontal: SPACING.lg },
        listProps?.contentContainerStyle,
        // The keyboard overlaps the list without resizing it.
        keyboardHeight > 0 && { paddingBottom: keyboardHeight + SPACING.xl },
      ]}
    />
  );
}
