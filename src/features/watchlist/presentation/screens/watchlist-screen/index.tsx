import type { ReactNode } from 'react';

import { SignInGuard } from '@/features/auth/presentation/components/sign-in-guard';

import { strings } from '../../../strings';
import { WatchList } from './_watch-list';

export function WatchlistScreen(): ReactNode {
  return (
    <SignInGuard title={strings.title} message={strings.guestMessage}>
      <WatchList />
    </SignInGuard>
  );
}
