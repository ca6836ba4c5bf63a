import type { ReactNode } from 'react';

import { SignInGuard } from '@/features/auth/presentation/components/sign-in-guard';

import { strings } from '../../../strings';
import { AlertList } from './_alert-list';

export function AlertsScreen(): ReactNode {
  return (
    <SignInGuard title={strings.title} message={strings.guestMessage}>
      <AlertList />
    </SignInGuard>
  );
}
