import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ApiList, useApiList } from '@/core/api/use-api-list';
import { Card } from '@/core/components/card';
import {
  EmptyState,
  type EmptyStateProps,
} from '@/core/components/empty-state';
import { QueryList } from '@/core/components/screen/query-list';
import { SkeletonCards } from '@/core/components/skeleton';
import { SPACING } from '@/core/theme/tokens';

import { strings } from '../../../strings';
import { ReportActionButton } from './_report-action-button';
import { ReportCard } from './_report-card';
import { ReportSighting } from './_report-sighting';
import { ReportUser } from './_report-user';

const SKELETON_CARD_HEIGHT = 200;
/** Other moderators change these lists, so each visit reloads them. */
const LIST_OPTIONS = { staleTime: 0 };

interface CardListProps<Item> {
  readonly list: ApiList<Item>;
  readonly empty: EmptyStateProps;
  readonly renderCard: (item: Item) => ReactElement;
}

function CardList<Item extends { readonly id: string }>({
  list,
  empty,
  renderCard,
}: CardListProps<Item>): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <QueryList
      query={list}
      items={list.data}
      getKey={(item) => item.id}
      // The key keeps a recycled card from inheriting a pending mutation.
      renderItem={(item) => (
        <Fragment key={item.id}>{renderCard(item)}</Fragment>
      )}
      separator="gap"
      skeleton={<SkeletonCards height={SKELETON_CARD_HEIGHT} />}
      empty={<EmptyState {...empty} />}
      listProps={{
        contentContainerStyle: { paddingTop: SPACING.xs, paddingBottom },
      }}
    />
  );
}

export function OpenReportList(): ReactNode {
  return (
    <CardList
      list={useApiList('listOpenReports', {}, LIST_OPTIONS)}
      empty={{ icon: ShieldCheck, ...strings.queue.empty.open }}
      renderCard={(report) => <ReportCard report={report} />}
    />
  );
}

export function HiddenSightingList(): ReactNode {
  return (
    <CardList
      list={useApiList('listHiddenSightings', {}, LIST_OPTIONS)}
      empty={{ icon: Eye, ...strings.queue.empty.hidden }}
      renderCard={(sighting) => (
        <Card role="article" padding="lg" gap="md">
          <ReportUser user={sighting.author} />
          <ReportSighting sighting={sighting} />
          <ReportActionButton action="restoreSighting" id={sighting.id} />
        </Card>
      )}
    />
  );
}

export function SuspendedUserList(): ReactNode {
  return (
    <CardList
      list={useApiList('listSuspendedUsers', {}, LIST_OPTIONS)}
      empty={{ icon: UserCheck, ...strings.queue.empty.suspended }}
      renderCard={(user) => (
        <Card role="article" padding="lg" gap="md">
          <ReportUser user={user} bio={user.bio} />
          <ReportActionButton action="reinstateUser" id={user.id} />
        </Card>
      )}
    />
  );
}
