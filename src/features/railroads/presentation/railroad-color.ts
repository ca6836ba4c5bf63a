import {
  BLACK_LIVERY_COLOR,
  DEFAULT_RAILROAD_COLOR,
} from '@/core/theme/colors';
import { getLuminance } from '@/core/theme/contrast';

import type { Railroad } from '../domain/railroad';

/** A black livery is lightened, so it shows on a number board and in dark mode. */
export function getRailroadColor(railroad: Railroad | undefined): string {
  const color = railroad?.color ?? DEFAULT_RAILROAD_COLOR;
  const isBlack = getLuminance(color) < getLuminance(BLACK_LIVERY_COLOR) / 2;
  return isBlack ? BLACK_LIVERY_COLOR : color;
}
