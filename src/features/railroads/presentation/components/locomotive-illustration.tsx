import type { ReactNode } from 'react';

import {
  LocomotiveDrawing,
  type LocomotiveDrawingProps,
} from '@/core/components/locomotive-drawing';

import { useRailroad } from '../../data/use-railroads';
import { getRailroadColor } from '../railroad-color';

interface LocomotiveIllustrationProps extends Omit<
  LocomotiveDrawingProps,
  'color'
> {
  readonly railroadId: number | null;
}

/** Stands in for a photo, in the railroad's colour. */
export function LocomotiveIllustration({
  railroadId,
  ...props
}: LocomotiveIllustrationProps): ReactNode {
  return (
    <LocomotiveDrawing
      {...props}
      color={getRailroadColor(useRailroad(railroadId))}
    />
  );
}
