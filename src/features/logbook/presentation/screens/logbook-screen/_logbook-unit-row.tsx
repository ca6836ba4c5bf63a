import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { joinDetails } from '@/core/format/text';
import { HeritageTag } from '@/features/railroads/presentation/components/heritage-tag';
import { LocomotiveChip } from '@/features/railroads/presentation/components/locomotive-chip';
import { getLocomotivePath } from '@/features/railroads/presentation/locomotive-path';
import { formatDateInZone } from '@/features/sightings/presentation/formatters';

import { strings } from '../../../strings';

interface LogbookUnitRowProps {
  readonly unit: Schemas['LogbookUnit'];
}

export function LogbookUnitRow({ unit }: LogbookUnitRowProps): ReactNode {
  const firstSeenDate = formatDateInZone(unit.firstSeenAt, unit.timeZone);
  return (
    <Touchable
      role="link"
      onPress={() => router.push(getLocomotivePath(unit, unit.number))}
    >
      <Row gap="md" paddingY="md">
        <Column gap="xs" isFlexible>
          <Row gap="sm" isWrapping>
            <LocomotiveChip railroadId={unit.railroadId} number={unit.number} />
            {unit.model && (
              <Text variant="calloutStrong" numberOfLines={2}>
                {unit.model}
              </Text>
            )}
            {unit.isHeritage && <HeritageTag scheme={unit.scheme} />}
          </Row>
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              strings.units.firstSeen(firstSeenDate),
              strings.units.sightingCount(unit.sightingCount),
            ])}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </Touchable>
  );
}
