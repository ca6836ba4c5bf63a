import { router } from 'expo-router';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';

import { RowGroup } from '@/core/components/card';
import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { SPACING } from '@/core/theme/tokens';
import { formatLocomotive } from '@/features/railroads/domain/railroad';
import { getLocomotivePath } from '@/features/railroads/presentation/locomotive-path';

import type { MissingUnit } from '../../../domain/missing-unit';
import { strings } from '../../../strings';

/** Opens the page of a unit without a roster entry, where it can be watched. */
export function MissingUnitRow({ railroad, number }: MissingUnit): ReactNode {
  return (
    <Column style={{ paddingTop: SPACING.xs, paddingBottom: SPACING.md }}>
      <RowGroup>
        <ListRow
          icon={TrainFront}
          title={formatLocomotive(railroad, number)}
          subtitle={strings.missingUnitHint}
          onPress={() => router.push(getLocomotivePath(railroad, number))}
        />
      </RowGroup>
    </Column>
  );
}
