import type { PropsWithChildren, ReactNode } from 'react';

import { useHasLargeText } from '../hooks/use-has-large-text';
import { SPACING } from '../theme/tokens';
import { Column, Row } from './layout';

interface SplitRowProps extends PropsWithChildren {
  /** A short value that stays on one line. With large text, it may move below. */
  readonly trailing: ReactNode;
}

/** Text that wraps, with `trailing` at the end of its first line. */
export function SplitRow({ trailing, children }: SplitRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Row
      align="baseline"
      justify="space-between"
      isWrapping={hasLargeText}
      style={{ columnGap: SPACING.sm }}
    >
      {children}
      {trailing && <Column>{trailing}</Column>}
    </Row>
  );
}
