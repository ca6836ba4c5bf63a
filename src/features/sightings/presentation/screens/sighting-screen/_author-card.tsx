import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Text } from '@/core/components/text';
import { SPACING } from '@/core/theme/tokens';
import { useProfile } from '@/features/follows/data/use-profile';
import { FollowButton } from '@/features/follows/presentation/components/follow-button';
import { UserRow } from '@/features/follows/presentation/components/user-row';
import { useChangeFollow } from '@/features/follows/presentation/hooks/use-change-follow';

import type { Sighting } from '../../../domain/sighting';
import { strings } from '../../../strings';

export function AuthorCard({
  sighting: { author, note },
}: {
  readonly sighting: Sighting;
}): ReactNode {
  const profile = useProfile(author.id).data;
  const changeFollow = useChangeFollow();
  return (
    <Card paddingX="lg">
      <UserRow
        user={author}
        subtitle={
          profile && strings.detail.sightingCount(profile.sightingCount)
        }
      >
        <FollowButton
          user={{ ...author, isFollowed: profile?.isFollowed }}
          onChange={changeFollow}
        />
      </UserRow>
      {note !== null && (
        <Text variant="callout" selectable style={{ marginBottom: SPACING.md }}>
          {note}
        </Text>
      )}
    </Card>
  );
}
