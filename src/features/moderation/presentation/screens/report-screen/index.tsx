import type { ReactNode } from 'react';

import { useGoBackIf } from '@/core/navigation/go-back';
import { useInitialParams } from '@/core/navigation/use-initial-params';
import { SignInGuard } from '@/features/auth/presentation/components/sign-in-guard';

import { strings } from '../../../strings';
import { ReportForm } from './_report-form';

export function ReportScreen(): ReactNode {
  const { sightingId, userId } = useInitialParams<{
    sightingId?: string;
    userId?: string;
  }>();
  const isTargetMissing = !sightingId && !userId;
  useGoBackIf(isTargetMissing);
  if (isTargetMissing) return null;

  const { sightingTitle, userTitle, guestMessage } = strings.report;
  const title = sightingId ? sightingTitle : userTitle;
  return (
    <SignInGuard kind="modal" title={title} message={guestMessage}>
      <ReportForm
        title={title}
        target={sightingId ? { sightingId } : { userId }}
      />
    </SignInGuard>
  );
}
