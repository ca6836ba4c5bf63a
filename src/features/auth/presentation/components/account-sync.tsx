import { useSessionRevocation } from '../../data/use-session-revocation';
import { useThemeSync } from '../../data/use-theme-sync';
import { useTimeZoneSync } from '../../data/use-time-zone-sync';
import { useRestrictionRedirect } from '../hooks/use-restriction-redirect';

/** Synchronizes the app with the signed-in account. */
export function AccountSync(): null {
  useRestrictionRedirect();
  useSessionRevocation();
  useThemeSync();
  useTimeZoneSync();
  return null;
}
