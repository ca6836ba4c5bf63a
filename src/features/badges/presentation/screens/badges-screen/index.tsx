import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';

import { RowGroup } from '@/core/components/card';
import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { QueryFallback } from '@/core/components/query-fallback';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { Text } from '@/core/components/text';
import { useCurrentUser } from '@/features/auth/data/use-current-user';
import { SignInGuard } from '@/features/auth/presentation/components/sign-in-guard';

import { useBadges } from '../../../data/use-badges';
import { strings } from '../../../strings';
import { BadgeCard } from './_badge-card';
import { BadgeSkeleton } from './_badge-skeleton';

function BadgeList(): ReactNode {
  const userQuery = useCurrentUser();
  const badgeQuery = useBadges();
  // `badgeQuery` is disabled until the account has loaded.
  const query = userQuery.data ? badgeQuery : userQuery;
  const badges = badgeQuery.data;
  return (
    <ScrollScreen title={strings.title} onRefresh={query.refetch}>
      {badges ? (
        <Column gap="md">
          <Text variant="callout" color="textSecondary">
            {strings.summary(
              badges.filter((badge) => badge.earnedAt).length,
              badges.length
            )}
          </Text>
          {badges.map((badge) => (
            <BadgeCard key={badge.code} badge={badge} />
          ))}
        </Column>
      ) : (
        <QueryFallback query={query} skeleton={<BadgeSkeleton />} />
      )}
      <RowGroup>
        <ListRow
          {...strings.giveaways}
          icon={Gift}
          tone="pink"
          onPress={() => router.push('/giveaways')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}

export function BadgesScreen(): ReactNode {
  return (
    <SignInGuard title={strings.title} message={strings.guestMessage}>
      <BadgeList />
    </SignInGuard>
  );
}
