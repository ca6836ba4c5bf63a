import { format } from 'date-fns';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/layout';
import { SectionHeader } from '@/core/components/section-header';
import { Tag } from '@/core/components/tag';
import { Text } from '@/core/components/text';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { BadgeStrip } from '@/features/badges/presentation/components/badge-strip';
import { strings as badgeStrings } from '@/features/badges/strings';
import type { Profile } from '@/features/follows/data/use-profile';
import { FollowButton } from '@/features/follows/presentation/components/follow-button';
import { useChangeFollow } from '@/features/follows/presentation/hooks/use-change-follow';
import { Avatar } from '@/features/photos/presentation/components/avatar';

import { strings } from '../../../strings';
import { ProfileHandle } from '../../components/profile-handle';
import { ProfileStats } from '../../components/profile-stats';

interface UserHeaderProps {
  readonly profile: Profile;
  readonly isViewer: boolean;
}

export function UserHeader({ profile, isViewer }: UserHeaderProps): ReactNode {
  const changeFollow = useChangeFollow();
  const hasLargeText = useHasLargeText();
  const IdentityLayout = hasLargeText ? Column : Row;
  return (
    <>
      <IdentityLayout gap="lg">
        <Avatar user={profile} size="lg" />
        <Column gap="xs" isFlexible={!hasLargeText}>
          <ProfileHandle handle={profile.handle} />
          <Row gap="sm" isWrapping>
            <Text variant="caption" color="textSecondary">
              {strings.joined(format(profile.createdAt, 'MMM yyyy'))}
            </Text>
            {profile.isFollower && <Tag label={strings.followsYou} />}
          </Row>
        </Column>
      </IdentityLayout>
      {profile.bio !== '' && <Text variant="callout">{profile.bio}</Text>}
      <ProfileStats profile={profile} />
      {isViewer ? (
        <Button
          label={strings.edit.title}
          variant="neutral"
          onPress={() => router.push('/edit-profile')}
        />
      ) : (
        <FollowButton user={profile} isProminent onChange={changeFollow} />
      )}
      {profile.badges.length > 0 && (
        <Column gap="sm">
          <SectionHeader title={badgeStrings.title} />
          <BadgeStrip badges={profile.badges} />
        </Column>
      )}
      <SectionHeader title={strings.sightings} />
    </>
  );
}
