import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { joinDetails } from '@/core/format/text';
import { capitalizeTrainType } from '@/features/proposals/domain/entry';
import { LocomotiveChip } from '@/features/railroads/presentation/components/locomotive-chip';

import { strings } from '../../../strings';

export function SymbolRow({
  symbol,
}: {
  readonly symbol: Schemas['TrainSymbol'];
}): ReactNode {
  const { name, origin, destination, trainType, days } =
    capitalizeTrainType(symbol);
  const details = joinDetails([trainType, days]);
  return (
    <Touchable onPress={() => router.push(`/symbol/${symbol.id}`)}>
      <Row gap="md" paddingY="md">
        <Column gap="xs" isFlexible>
          <Row gap="sm" isWrapping>
            <LocomotiveChip
              railroadId={symbol.railroadId}
              number={symbol.code}
            />
            {name !== null && (
              <Text variant="calloutStrong" numberOfLines={2}>
                {name}
              </Text>
            )}
          </Row>
          <Column>
            <Text variant="callout">
              {(origin ?? destination)
                ? strings.route(
                    origin ?? strings.unknown,
                    destination ?? strings.unknown
                  )
                : strings.noRoute}
            </Text>
            {details !== '' && (
              <Text variant="caption" color="textSecondary">
                {details}
              </Text>
            )}
          </Column>
        </Column>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </Touchable>
  );
}
