import type { Schemas } from '@/core/api/types';

/** `alertsOn` stays true after the home location is removed, but has no effect. */
export function hasNearbyAlerts({
  alertsOn,
  homeLat,
}: Schemas['CurrentUser']): boolean {
  return alertsOn && homeLat !== null;
}
