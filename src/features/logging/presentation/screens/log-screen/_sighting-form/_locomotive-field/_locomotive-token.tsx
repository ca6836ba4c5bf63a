import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Icon } from '@/core/components/icon';
import {
  type MenuItem,
  useOverlays,
} from '@/core/components/overlays/use-overlays';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { SIZES, SPACING } from '@/core/theme/tokens';
import { useRailroad } from '@/features/railroads/data/use-railroads';
import type { TypedLocomotive } from '@/features/railroads/domain/parse-locomotives';
import { formatLocomotive } from '@/features/railroads/domain/railroad';
import { LocomotiveChip } from '@/features/railroads/presentation/components/locomotive-chip';

import {
  makeLeader,
  removeUnit,
  toggleDpu,
} from '../../../../../domain/consist';
import { strings } from '../../../../../strings';

interface LocomotiveTokenProps {
  readonly unit: TypedLocomotive;
  readonly consist: readonly TypedLocomotive[];
  readonly defaultRailroadId: number | null;
  readonly onChange: (consist: TypedLocomotive[]) => void;
}

/** A unit's chip in the field. It opens the unit's action menu. */
export function LocomotiveToken({
  unit,
  consist,
  defaultRailroadId,
  onChange,
}: LocomotiveTokenProps): ReactNode {
  const { showMenu } = useOverlays();
  const railroadId = unit.railroadId ?? defaultRailroadId;
  const title = formatLocomotive(useRailroad(railroadId), unit.number);
  const labels = strings.locomotives;

  const trailingUnitItems: MenuItem[] = [
    {
      label: labels.makeLeader,
      icon: ArrowLeftToLine,
      onPress: () => onChange(makeLeader(consist, unit)),
    },
    {
      label: unit.isDpu ? labels.unmarkDpu : labels.markDpu,
      icon: RadioTower,
      onPress: () => onChange(toggleDpu(consist, unit)),
    },
  ];
  const items: MenuItem[] = [
    ...(unit === consist[0] ? [] : trailingUnitItems),
    {
      label: labels.remove,
      icon: X,
      isDestructive: true,
      onPress: () => onChange(removeUnit(consist, unit)),
    },
  ];

  return (
    <Touchable
      aria-label={labels.options(
        unit.isDpu ? `${title}, ${labels.dpu}` : title
      )}
      onPress={() => showMenu({ title, items })}
      style={{
        minHeight: SIZES.touchTarget,
        paddingVertical: SPACING.xs,
        justifyContent: 'center',
      }}
    >
      <LocomotiveChip
        railroadId={railroadId}
        number={unit.number}
        trailing={
          <>
            {unit.isDpu && (
              <Text variant="micro" color="white">
                {labels.dpu}
              </Text>
            )}
            <Icon icon={ChevronDown} size="xs" color="white" />
          </>
        }
      />
    </Touchable>
  );
}
