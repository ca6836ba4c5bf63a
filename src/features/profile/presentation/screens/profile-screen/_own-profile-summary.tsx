import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/core/api/error-message';
import { Banner } from '@/core/components/banner';
import { Column } from '@/core/components/layout';
import { SectionHeader } from '@/core/components/section-header';
import { Skeleton } from '@/core/components/skeleton';
import { strings as coreStrings } from '@/core/i18n/strings';
import { useBadges } from '@/features/badges/data/use-badges';
import { BadgeStrip } from '@/features/badges/presentation/components/badge-strip';
import { strings as badgeStrings } from '@/features/badges/strings';
import { useProfile } from '@/features/follows/data/use-profile';
import {
  useRefetchOnOwnRemovals,
  useRefetchOnRemovals,
} from '@/features/sightings/data/use-refetch-on-changes';

import { SummarySkeletonBlocks } from '../../components/profile-skeleton';
import { ProfileStats } from '../../components/profile-stats';

/** The counts and the badges. Offline with nothing saved, it renders nothing. */
export function OwnProfileSummary({
  userId,
}: {
  readonly userId: string;
}): ReactNode {
  const profile = useProfile(userId);
  const badges = useBadges();
  useRefetchOnRemovals(profile);
  useRefetchOnOwnRemovals(profile.data?.sightingCount);

  if (profile.data && badges.data) {
    return (
      <Column gap="sm">
        <ProfileStats profile={profile.data} />
        <Column>
          <SectionHeader
            title={badgeStrings.title}
            action={{
              label: badgeStrings.seeAll,
              onPress: () => router.push('/badges'),
            }}
          />
          <BadgeStrip badges={badges.data} />
        </Column>
      </Column>
    );
  }
  if (profile.isFetching || badges.isFetching) {
    return (
      <Skeleton>
        <SummarySkeletonBlocks />
      </Skeleton>
    );
  }
  const error = badges.error ?? profile.error;
  return (
    error && (
      <Banner
        message={getErrorMessage(error)}
        action={{
          label: coreStrings.retry,
          onPress: () =>
            void Promise.all([profile.refetch(), badges.refetch()]),
        }}
      />
    )
  );
}
