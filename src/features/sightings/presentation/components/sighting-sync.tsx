import type { ReactNode } from 'react';

import { useServerEvent } from '@/core/realtime/use-realtime';

import { useApplySightingChanges } from '../../data/sighting-changes';
import { useCatchUp } from '../../data/use-catch-up';

/** Keeps every cached sighting current, whichever screen is open. */
export function SightingSync(): ReactNode {
  const applyChanges = useApplySightingChanges();

  useServerEvent('sighting:new', (sighting) => applyChanges([sighting]));
  useServerEvent('sighting:update', (change) => applyChanges([change]));
  useCatchUp();
  return null;
}
