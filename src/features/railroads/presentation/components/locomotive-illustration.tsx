import type { ReactNode } from 'react';

import {
  LocomotiveDrawing,
  type LocomotiveDrawingProps,
} from '@/core/components/locomotive-drawing';

import { useRailroad } from '../../data/use-railroads';
import { isSteamModel } from '../../domain/locomotive-model';
import { getRailroadColor } from '../railroad-color';

interface LocomotiveIllustrationProps extends Omit<
  LocomotiveDrawingProps,
  'color' | 'isSteam'
> {
  readonly railroadId: number | null;
  /** From the roster. It selects the steam or the diesel outline. */
  readonly model?: string | null;
}

/** The placeholder for a photo, in the railroad's colour. */
export function LocomotiveIllustration({
  railroadId,
  model,
  ...props
}: LocomotiveIllustrationProps): ReactNode {
  return (
    <LocomotiveDrawing
      {...props}
      color={getRailroadColor(useRailroad(railroadId))}
      isSteam={isSteamModel(model)}
    />
  );
}
