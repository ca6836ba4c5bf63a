import type { ReactNode } from 'react';

import { useApiCache } from '@/core/api/use-api-cache';
import { useServerEvent } from '@/core/realtime/use-realtime';

import { VISIBILITY_EVENT_OPERATIONS } from '../../data/visibility-operations';

/**
 * Reloads after a follow or block that another user or device made, and after
 * the viewer's suspension or reinstatement.
 */
export function VisibilityListener(): ReactNode {
  const cache = useApiCache();
  useServerEvent(
    'visibility:changed',
    () => void cache.invalidate(VISIBILITY_EVENT_OPERATIONS)
  );
  return null;
}
