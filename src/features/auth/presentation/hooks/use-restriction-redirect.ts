import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useFetchedUser } from '../../data/use-current-user';
import { getAccountRestriction } from '../../domain/account';

/**
 * Opens `/sign-in`, which has a step for each restriction. A suspended user
 * sees it once per launch, and may then browse.
 */
export function useRestrictionRedirect(): void {
  const user = useFetchedUser();
  const pathname = usePathname();
  const restrictionKind = user && getAccountRestriction(user)?.kind;
  const hasShownSuspension = useRef(false);

  useEffect(() => {
    const isSuspended = restrictionKind === 'suspended';
    const canBrowse =
      !restrictionKind || (isSuspended && hasShownSuspension.current);
    hasShownSuspension.current = isSuspended;
    const isExemptPath =
      pathname === '/sign-in' || pathname.startsWith('/legal/');
    if (!canBrowse && !isExemptPath) router.navigate('/sign-in');
  }, [restrictionKind, pathname]);
}
