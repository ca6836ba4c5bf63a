import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { Touchable } from '@/core/components/touchable';

import { useRailroad } from '../../data/use-railroads';
import { getLocomotivePath } from '../locomotive-path';

interface LocomotiveLinkProps extends Pick<
  ComponentProps<typeof Touchable>,
  'role' | 'style' | 'children'
> {
  readonly railroadId: number;
  readonly number: string;
}

/** Opens the unit's page. Disabled until the reporting mark of `railroadId` is known. */
export function LocomotiveLink({
  railroadId,
  number,
  ...props
}: LocomotiveLinkProps): ReactNode {
  const railroad = useRailroad(railroadId);
  return (
    <Touchable
      {...props}
      isDisabled={!railroad}
      onPress={() =>
        railroad && router.push(getLocomotivePath(railroad, number))
      }
    />
  );
}
