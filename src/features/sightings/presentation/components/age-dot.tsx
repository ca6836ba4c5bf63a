import type { ReactNode } from 'react';

import { Dot } from '@/core/components/dot';

import type { AgeBand } from '../../domain/age';
import { AGE_COLORS } from '../age-colors';

export function AgeDot({ ageBand }: { readonly ageBand: AgeBand }): ReactNode {
  return <Dot color={AGE_COLORS[ageBand]} />;
}
