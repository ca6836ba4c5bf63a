import type { PropsWithChildren, ReactNode } from 'react';

import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { SPACING } from '@/core/theme/tokens';

import { strings } from '../../strings';

interface FactProps {
  readonly label: string;
  readonly value: string | number | null;
}

export function Fact({ label, value }: FactProps): ReactNode {
  return (
    <Column accessible style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {value === null ? (
        <Text color="textSecondary">{strings.unknown}</Text>
      ) : (
        <Text variant="bodyStrong">{value}</Text>
      )}
    </Column>
  );
}

/** Lays out {@link Fact}s in as many lines as they need. */
export function FactList({ children }: PropsWithChildren): ReactNode {
  return (
    <Row
      align="flex-start"
      isWrapping
      style={{ columnGap: SPACING.lg, rowGap: SPACING.md }}
    >
      {children}
    </Row>
  );
}
