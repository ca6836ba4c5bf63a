import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useProfile } from '@/features/follows/data/use-profile';
import { FollowButton } from '@/features/follows/presentation/components/follow-button';
import { Avatar } from '@/features/photos/presentation/components/avatar';

import type { Sighting } from '../../../domain/sighting';
import { strings } from '../../../strings';

export function AuthorCard({
  sighting: { author, note },
}: {
  readonly sighting: Sighting;
}): ReactNode {
  const profile = useProfile(author.id).data;
  return (
    <Card gap="sm" paddingX="lg" paddingY="md">
      <Row gap="sm">
        <Touchable
          role="link"
          style={{ flex: 1 }}
          onPress={() => router.push(`/user/${author.id}`)}
        >
          <Row gap="md">
            <Avatar user={author} />
            <Column isFlexible>
              <Text variant="bodyStrong" numberOfLines={1}>
                {`@${author.handle}`}
              </Text>
              {profile && (
                <Text variant="caption" color="textSecondary">
                  {strings.detail.sightingCount(profile.sightingCount)}
                </Text>
              )}
            </Column>
          </Row>
        </Touchable>
        <FollowButton user={author} />
      </Row>
      {note !== null && (
        <Text variant="callout" selectable>
          {note}
        </Text>
      )}
    </Card>
  );
}
