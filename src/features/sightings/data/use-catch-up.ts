import { useIsRestoring, useQuery } from '@tanstack/react-query';
import { differenceBy } from 'es-toolkit';

import { useApi } from '@/core/api/api-provider';
import { createQueryKey } from '@/core/api/query-keys';
import type { OperationId } from '@/core/api/types';
import { useApiCache } from '@/core/api/use-api-cache';
import { useServerEvent } from '@/core/realtime/use-realtime';
import { useSession } from '@/core/session/session-context';
import { defineStore } from '@/core/stores/define-store';
import { useStoreApi } from '@/core/stores/use-store';
import { VISIBILITY_EVENT_OPERATIONS } from '@/features/follows/data/visibility-operations';

import {
  OWN_SIGHTING_OPERATIONS,
  useApplySightingChanges,
  useRecordChanges,
} from './sighting-changes';

const CATCH_UP_INTERVAL_MS = 60_000;
const MAX_CHANGE_COUNT = 200;

/** The reads that a sighting change updates or refetches. */
const SIGHTING_OPERATIONS: readonly OperationId[] = [
  ...OWN_SIGHTING_OPERATIONS,
  'listPins',
  'getSighting',
  'listHeritageUnits',
  'listWatches',
  'listAlerts',
  'countUnreadAlerts',
];

/** `since` is a server time, so the phone's clock does not matter. */
const catchUpStore = defineStore<{ readonly since?: string }>({
  scope: 'account',
  initialState: {},
  persistence: { name: 'sighting-catch-up', version: 1 },
});

/** Fetches missed changes on reconnect, on foreground and once a minute. */
export function useCatchUp(): void {
  const api = useApi();
  const cache = useApiCache();
  const store = useStoreApi(catchUpStore);
  const applyChanges = useApplySightingChanges();
  const recordChanges = useRecordChanges();
  const isRestoringCache = useIsRestoring();
  const { accountId } = useSession();

  const { refetch } = useQuery({
    queryKey: createQueryKey('listSightingChanges', accountId, 'single'),
    async queryFn({ signal }) {
      await store.hydration;
      const query = { since: store.getState().since, limit: MAX_CHANGE_COUNT };
      const [page, liveChanges] = await recordChanges(
        api.call('listSightingChanges', { query }, { signal })
      );
      // After a long gap, reloading costs less than paging through the changes.
      if (page.nextCursor) void cache.invalidate(SIGHTING_OPERATIONS);
      else applyChanges(differenceBy(page.items, liveChanges, ({ id }) => id));
      if (page.isVisibilityChanged)
        void cache.invalidate(VISIBILITY_EVENT_OPERATIONS);
      await store.saveState(() => ({ since: page.nextSince }));
      return page.nextSince;
    },
    staleTime: 0,
    refetchInterval: CATCH_UP_INTERVAL_MS,
    meta: { isMemoryOnly: true },
  });

  useServerEvent('connect', () => {
    if (!isRestoringCache) void refetch();
  });
}
