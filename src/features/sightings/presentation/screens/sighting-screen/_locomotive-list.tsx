import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { RowGroup } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { joinDetails } from '@/core/format/text';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { getLocomotiveKey } from '@/features/railroads/domain/locomotive-identity';
import { HeritageTag } from '@/features/railroads/presentation/components/heritage-tag';
import { LocomotiveChip } from '@/features/railroads/presentation/components/locomotive-chip';
import { LocomotiveIllustration } from '@/features/railroads/presentation/components/locomotive-illustration';
import { getLocomotivePath } from '@/features/railroads/presentation/locomotive-path';

import type { Sighting } from '../../../domain/sighting';
import { strings } from '../../../strings';

const ILLUSTRATION_WIDTH = '27%';

interface LocomotiveRowProps {
  readonly locomotive: Sighting['locomotives'][number];
  readonly isLeader: boolean;
}

function LocomotiveRow({
  locomotive,
  isLeader,
}: LocomotiveRowProps): ReactNode {
  const { railroadId, number, model, scheme } = locomotive;
  const hasLargeText = useHasLargeText();
  const details = joinDetails([
    isLeader && strings.detail.leader,
    locomotive.isDpu && strings.detail.dpu,
    model,
  ]);
  return (
    <Touchable
      role="link"
      // A unit of a pending edit has no mark until the railroads have loaded.
      isDisabled={locomotive.reportingMark === ''}
      onPress={() => router.push(getLocomotivePath(locomotive, number))}
    >
      <Row gap="md" paddingY="md">
        {!hasLargeText && (
          <LocomotiveIllustration
            railroadId={railroadId}
            model={model}
            width={ILLUSTRATION_WIDTH}
          />
        )}
        <Column gap="xxs" isFlexible>
          <Row gap="xs" isWrapping>
            <LocomotiveChip railroadId={railroadId} number={number} />
            {locomotive.isHeritage && <HeritageTag scheme={scheme} />}
          </Row>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {details || strings.detail.trailing}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

export function LocomotiveList({
  locomotives,
}: Pick<Sighting, 'locomotives'>): ReactNode {
  return (
    <RowGroup>
      {locomotives.map((locomotive, index) => (
        <LocomotiveRow
          key={getLocomotiveKey(locomotive)}
          locomotive={locomotive}
          isLeader={index === 0}
        />
      ))}
    </RowGroup>
  );
}
