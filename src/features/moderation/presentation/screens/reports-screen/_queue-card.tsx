import type { ReactNode } from 'react';

import type { PageItem } from '@/core/api/types';
import { Card } from '@/core/components/card';

import { ReportActionButton } from './_report-action-button';
import { ReportCard } from './_report-card';
import { ReportSighting } from './_report-sighting';
import { ReportUser } from './_report-user';

interface QueueCardProps {
  readonly item:
    | PageItem<'listOpenReports'>
    | PageItem<'listHiddenSightings'>
    | PageItem<'listSuspendedUsers'>;
}

export function QueueCard({ item }: QueueCardProps): ReactNode {
  if ('reason' in item) return <ReportCard report={item} />;
  if ('author' in item) {
    return (
      <Card role="article" padding="lg" gap="md">
        <ReportUser user={item.author} />
        <ReportSighting sighting={item} />
        <ReportActionButton action="restoreSighting" id={item.id} />
      </Card>
    );
  }
  return (
    <Card role="article" padding="lg" gap="md">
      <ReportUser user={item} bio={item.bio} />
      <ReportActionButton action="reinstateUser" id={item.id} />
    </Card>
  );
}
