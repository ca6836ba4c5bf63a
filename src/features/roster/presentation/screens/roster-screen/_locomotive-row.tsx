import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { joinDetails } from '@/core/format/text';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { useRailroad } from '@/features/railroads/data/use-railroads';
import { HeritageTag } from '@/features/railroads/presentation/components/heritage-tag';
import { LocomotiveChip } from '@/features/railroads/presentation/components/locomotive-chip';
import { LocomotiveLink } from '@/features/railroads/presentation/components/locomotive-link';
import { SightingThumbnail } from '@/features/sightings/presentation/components/sighting-thumbnail';

import { strings } from '../../../strings';

interface LocomotiveRowProps {
  readonly locomotive: Schemas['Locomotive'];
  /** Replaces the model, builder and year. */
  readonly caption?: string;
  /** Beside the chip, in place of the heritage tag. */
  readonly status?: ReactNode;
}

export function LocomotiveRow({
  locomotive,
  caption,
  status,
}: LocomotiveRowProps): ReactNode {
  const { railroadId, number, model, builder, buildYear, scheme } = locomotive;
  const railroad = useRailroad(railroadId);
  const hasLargeText = useHasLargeText();
  const title = scheme ?? model ?? strings.noDetails;
  const details = joinDetails([
    scheme && model,
    builder,
    buildYear?.toString(),
    !scheme && railroad?.name,
  ]);
  return (
    <LocomotiveLink railroadId={railroadId} number={number}>
      <Row gap="md" paddingY="md">
        {!hasLargeText && (
          <SightingThumbnail railroadId={railroadId} model={model} />
        )}
        <Column gap="xxs" isFlexible>
          <Row gap={status ? 'sm' : 'xs'} isWrapping>
            <LocomotiveChip railroadId={railroadId} number={number} />
            {status ?? (locomotive.isHeritage && <HeritageTag />)}
          </Row>
          <Text variant="calloutStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {caption ?? details}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </LocomotiveLink>
  );
}
