import type { ReactNode } from 'react';

import { useApiCache } from '@/core/api/use-api-cache';
import { useServerEvent } from '@/core/realtime/use-realtime';

import { useApplySightingChanges } from '../../data/sighting-changes';
import { SIGHTING_QUERIES, useCatchUp } from '../../data/use-catch-up';

/** Keeps every cached sighting current, whichever screen is open. */
export function SightingSync(): ReactNode {
  const cache = useApiCache();
  const applyChanges = useApplySightingChanges();

  useServerEvent('sighting:new', (sighting) => applyChanges([sighting]));
  useServerEvent('sighting:update', (change) => applyChanges([change]));
  useServerEvent(
    'visibility:changed',
    () => void cache.invalidate(SIGHTING_QUERIES)
  );
  useCatchUp();
  return null;
}
