import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  createContext,
  type ReactNode,
  type Ref,
  type RefObject,
  useLayoutEffect,
  useRef,
} from 'react';
import { View, type ViewProps } from 'react-native';

import { useRequiredContext } from '../required-context';

const ItemCountContext = createContext<RefObject<number> | null>(null);

function ListCell({
  index,
  onLayout,
  ...props
}: ViewProps & { readonly index: number }): ReactNode {
  const itemCountRef = useRequiredContext(ItemCountContext);
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (index < itemCountRef.current) onLayout?.(event);
      }}
    />
  );
}

/**
 * A FlashList that ignores a layout event that arrives after `data` lost the
 * item's index. FlashList throws on it (Shopify/flash-list#2291).
 */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { readonly ref?: Ref<FlashListRef<Item>> }
): ReactNode {
  const itemCountRef = useRef(0);
  useLayoutEffect(() => {
    itemCountRef.current = props.data?.length ?? 0;
  });
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList {...props} CellRendererComponent={ListCell} />
    </ItemCountContext>
  );
}
