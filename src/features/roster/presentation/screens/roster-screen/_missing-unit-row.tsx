import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { RowGroup } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { SPACING } from '@/core/theme/tokens';
import { LocomotiveChip } from '@/features/railroads/presentation/components/locomotive-chip';
import { LocomotiveLink } from '@/features/railroads/presentation/components/locomotive-link';

import type { MissingUnit } from '../../../domain/missing-unit';
import { strings } from '../../../strings';

/** Opens the page of a unit without a roster entry, where it can be watched. */
export function MissingUnitRow({ railroad, number }: MissingUnit): ReactNode {
  return (
    <Column style={{ paddingTop: SPACING.xs, paddingBottom: SPACING.md }}>
      <RowGroup>
        <LocomotiveLink railroadId={railroad.id} number={number}>
          <Row gap="md" paddingY="md">
            <Row gap="sm" isFlexible isWrapping>
              <LocomotiveChip railroadId={railroad.id} number={number} />
              <Text variant="callout" color="textSecondary">
                {strings.missingUnitHint}
              </Text>
            </Row>
            <Icon icon={ChevronRight} color="textSecondary" />
          </Row>
        </LocomotiveLink>
      </RowGroup>
    </Column>
  );
}
