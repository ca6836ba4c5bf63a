import type { ReactNode } from 'react';

import type { OperationId } from '@/core/api/types';
import { useApiCache } from '@/core/api/use-api-cache';
import { EmptyState } from '@/core/components/empty-state';
import { Column } from '@/core/components/layout';
import { SectionHeader } from '@/core/components/section-header';
import { SPACING } from '@/core/theme/tokens';
import type { CurrentUser } from '@/features/auth/data/use-current-user';
import { useOutboxItems } from '@/features/logging/data/use-outbox';
import { PendingSightingRows } from '@/features/logging/presentation/components/pending-sighting-rows';
import { SightingListScreen } from '@/features/sightings/presentation/components/sighting-list-screen';
import { useOpenLogForm } from '@/features/sightings/presentation/use-open-log-form';

import { strings } from '../../../strings';
import { OutboxBanner } from './_outbox-banner';
import { OwnProfileHeader } from './_own-profile-header';
import { OwnProfileLinks } from './_own-profile-links';
import { OwnProfileSummary } from './_own-profile-summary';

const HEADER_OPERATIONS: readonly OperationId[] = [
  'getCurrentUser',
  'getProfile',
  'listBadges',
  'getLogbookSummary',
  'listGiveaways',
  'getThread',
  'getModerationCounts',
];

export function OwnProfile({
  user,
}: {
  readonly user: CurrentUser;
}): ReactNode {
  const cache = useApiCache();
  const openLogForm = useOpenLogForm();
  const pendingCount = useOutboxItems().length;
  const { action, ...emptyText } = strings.ownEmpty;
  return (
    <SightingListScreen
      kind="tab"
      query={{ userId: user.id }}
      onRefresh={() => cache.invalidate(HEADER_OPERATIONS)}
      header={
        <>
          <OwnProfileHeader user={user} />
          <OutboxBanner />
          <OwnProfileSummary userId={user.id} />
          <OwnProfileLinks />
          {/* Moves the header's bottom padding above the pending rows. */}
          <Column gap="sm" style={{ marginBottom: -SPACING.sm }}>
            <SectionHeader title={strings.sightings} />
            <Column>
              <PendingSightingRows />
            </Column>
          </Column>
        </>
      }
      empty={
        pendingCount > 0 ? (
          <></>
        ) : (
          <EmptyState
            {...emptyText}
            action={{ label: action, onPress: openLogForm }}
          />
        )
      }
    />
  );
}
