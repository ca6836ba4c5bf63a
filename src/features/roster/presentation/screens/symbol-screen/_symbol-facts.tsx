import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { Card } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { Column, Divider } from '@/core/components/layout';
import { SPACING } from '@/core/theme/tokens';
import { capitalizeTrainType } from '@/features/proposals/domain/entry';
import { strings as proposalStrings } from '@/features/proposals/strings';

import { Fact, FactList } from '../../components/fact-list';
import { TimelineItem } from '../../components/timeline-item';

const { labels } = proposalStrings.form;

export function SymbolFacts({
  symbol,
}: {
  readonly symbol: Schemas['TrainSymbol'];
}): ReactNode {
  const { origin, destination, trainType, days } = capitalizeTrainType(symbol);
  return (
    <Card paddingX="lg">
      <Column style={{ paddingTop: SPACING.lg }}>
        <TimelineItem
          marker={<Icon icon={CircleDot} color="primary" />}
          isLast={false}
        >
          <Fact label={labels.origin} value={origin} />
        </TimelineItem>
        <TimelineItem marker={<Icon icon={MapPin} color="primary" />} isLast>
          <Fact label={labels.destination} value={destination} />
        </TimelineItem>
      </Column>
      <Divider />
      <Column paddingY="md">
        <FactList>
          <Fact label={labels.trainType} value={trainType} />
          <Fact label={labels.days} value={days} />
        </FactList>
      </Column>
    </Card>
  );
}
