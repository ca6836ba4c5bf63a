import { type ReactNode, useState } from 'react';

import { Screen } from '@/core/components/screen/screen';
import { SegmentedControl } from '@/core/components/segmented-control';
import { ModeratorGuard } from '@/features/auth/presentation/components/moderator-guard';

import { strings } from '../../../strings';
import {
  HiddenSightingList,
  OpenReportList,
  SuspendedUserList,
} from './_report-lists';

const SEGMENTS = ['open', 'hidden', 'suspended'] as const;

export function ReportsScreen(): ReactNode {
  const { title, segments } = strings.queue;
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('open');
  return (
    <ModeratorGuard title={title}>
      <Screen
        title={title}
        toolbar={
          <SegmentedControl
            accessibilityLabel={title}
            options={SEGMENTS.map((value) => ({
              value,
              label: segments[value],
            }))}
            value={segment}
            onChange={setSegment}
          />
        }
      >
        {segment === 'open' && <OpenReportList />}
        {segment === 'hidden' && <HiddenSightingList />}
        {segment === 'suspended' && <SuspendedUserList />}
      </Screen>
    </ModeratorGuard>
  );
}
