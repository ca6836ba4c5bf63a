import { useApiList } from '@/core/api/use-api-list';
import { useNow } from '@/core/hooks/use-now';

import {
  advancePhases,
  type Giveaway,
  sortGiveaways,
} from '../domain/giveaway';

/** The giveaways that take entries now, by the nearest end. Empty while loading. */
export function useOpenGiveaways(): Giveaway[] {
  const now = useNow();
  const { data = [] } = useApiList('listGiveaways', {});
  return sortGiveaways(advancePhases(data, now)).filter(
    ({ phase }) => phase === 'open'
  );
}
