import type { ReactNode } from 'react';

import { SPACING } from '../../theme/tokens';
import { Column } from '../layout';
import { QueryList, type QueryListProps } from './query-list';
import { Screen } from './screen';
import { type ScrollFrameProps, useScrollFrame } from './use-scroll-frame';

interface ListScreenProps<Item> extends ScrollFrameProps, QueryListProps<Item> {
  /** Fixed below the list, without a frame, such as an ad. */
  readonly children?: ReactNode;
}

export function ListScreen<Item>(props: ListScreenProps<Item>): ReactNode {
  const { barTitle, largeTitle, paddingBottom, onScroll } =
    useScrollFrame(props);
  // A row between dividers has its own padding, and a card has none.
  const headerGap = props.separator === 'gap' ? SPACING.lg : SPACING.sm;
  return (
    <Screen {...props} title={barTitle}>
      <QueryList
        {...props}
        header={
          (largeTitle || props.header) && (
            <Column
              gap="lg"
              style={{ paddingTop: SPACING.xs, paddingBottom: headerGap }}
            >
              {largeTitle}
              {props.header}
            </Column>
          )
        }
        listProps={{
          ...props.listProps,
          onScroll,
          contentContainerStyle: [
            { flexGrow: 1, paddingBottom },
            props.listProps?.contentContainerStyle,
          ],
        }}
      />
      {props.children}
    </Screen>
  );
}
