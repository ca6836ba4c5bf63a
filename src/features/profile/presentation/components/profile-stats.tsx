import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StatCard } from '@/core/components/stat-card';
import type { Profile } from '@/features/follows/data/use-profile';

import { strings } from '../../strings';

export function ProfileStats({
  profile,
}: {
  readonly profile: Profile;
}): ReactNode {
  const listPath = `/user/${profile.id}/follows`;
  return (
    <StatCard
      stats={[
        {
          label: strings.getSightingLabel(profile.sightingCount),
          count: profile.sightingCount,
        },
        {
          label: strings.getFollowerLabel(profile.followerCount),
          count: profile.followerCount,
          onPress: () => router.push(`${listPath}?list=followers`),
        },
        {
          label: strings.following,
          count: profile.followingCount,
          onPress: () => router.push(`${listPath}?list=following`),
        },
      ]}
    />
  );
}
