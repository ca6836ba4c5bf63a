import type { ReactNode } from 'react';

import { DismissTo } from '@/core/navigation/dismiss-to';
import { useInitialParams } from '@/core/navigation/use-initial-params';
import { SignInGuard } from '@/features/auth/presentation/components/sign-in-guard';

import { strings } from '../../../strings';
import { ReportForm } from './_report-form';

export function ReportScreen(): ReactNode {
  const { sightingId, userId } = useInitialParams<{
    sightingId?: string;
    userId?: string;
  }>();
  if (!sightingId && !userId) return <DismissTo href="/" />;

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
