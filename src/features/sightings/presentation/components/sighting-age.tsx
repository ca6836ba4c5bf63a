import type { ReactNode } from 'react';

import { Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { formatAge } from '@/core/format/time';
import { useNow } from '@/core/hooks/use-now';

import { getAgeBand } from '../../domain/age';
import type { Sighting } from '../../domain/sighting';
import { AgeDot } from './age-dot';

export function SightingAge({
  observedAt,
}: Pick<Sighting, 'observedAt'>): ReactNode {
  const now = useNow();
  return (
    <Row gap="xs" paddingY="xxs">
      <AgeDot ageBand={getAgeBand(observedAt, now)} />
      <Text variant="captionStrong">{formatAge(observedAt, now)}</Text>
    </Row>
  );
}
