import type { PropsWithChildren, ReactNode } from 'react';

import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useFontScale } from '@/core/theme/font-scale-limit';
import { TEXT_STYLES } from '@/core/theme/tokens';

import type { AgeBand } from '../../domain/age';
import { AgeDot } from './age-dot';

/** A caption that may wrap, with an {@link AgeDot} beside its first line. */
export function AgeCaption({
  ageBand,
  children,
}: PropsWithChildren<{ readonly ageBand: AgeBand }>): ReactNode {
  const lineHeight = TEXT_STYLES.caption.lineHeight * useFontScale();
  return (
    <Row gap="xs" align="flex-start">
      <Column justify="center" style={{ height: lineHeight }}>
        <AgeDot ageBand={ageBand} />
      </Column>
      <Text variant="caption" color="textSecondary" isFlexible>
        {children}
      </Text>
    </Row>
  );
}
