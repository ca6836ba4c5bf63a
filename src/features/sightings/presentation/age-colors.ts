import type { ColorName } from '@/core/theme/colors';

import type { AgeBand } from '../domain/age';

export const AGE_COLORS = {
  fresh: 'pinFresh',
  recent: 'pinRecent',
  old: 'pinOld',
} as const satisfies Record<AgeBand, ColorName>;
