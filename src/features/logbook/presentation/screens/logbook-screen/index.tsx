import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';

import { useApiList } from '@/core/api/use-api-list';
import { useApiQuery } from '@/core/api/use-api-query';
import { Chip } from '@/core/components/chip';
import { EmptyState } from '@/core/components/empty-state';
import { ListScreen } from '@/core/components/screen/list-screen';
import { SectionHeader } from '@/core/components/section-header';
import { ListSkeleton } from '@/core/components/skeleton';
import { SIZES } from '@/core/theme/tokens';
import { SignInGuard } from '@/features/auth/presentation/components/sign-in-guard';
import { getLocomotiveKey } from '@/features/railroads/domain/locomotive-identity';
import { useOpenLogForm } from '@/features/sightings/presentation/use-open-log-form';

import { strings } from '../../../strings';
import { LogbookChart } from './_logbook-chart';
import { LogbookExportButton } from './_logbook-export-button';
import { LogbookSkeleton } from './_logbook-skeleton';
import { LogbookStats } from './_logbook-stats';
import { LogbookUnitRow } from './_logbook-unit-row';

function Logbook(): ReactNode {
  const [heritageOnly, setHeritageOnly] = useState(false);
  const summaryQuery = useApiQuery('getLogbookSummary', {});
  const units = useApiList('listLogbookUnits', { query: { heritageOnly } });
  const openLogForm = useOpenLogForm();
  const summary = summaryQuery.data;
  const hasUnits = summary !== undefined && summary.unitCount > 0;
  const showsHeritage = heritageOnly && hasUnits;
  const { action, ...emptyText } = showsHeritage
    ? strings.emptyHeritage
    : strings.empty;

  return (
    <ListScreen
      title={strings.title}
      actions={hasUnits && <LogbookExportButton />}
      header={
        hasUnits && (
          <>
            <LogbookStats summary={summary} />
            <LogbookChart summary={summary} />
            <SectionHeader title={strings.units.title}>
              <Chip
                icon={Star}
                label={strings.units.heritageOnly}
                isSelected={heritageOnly}
                onPress={() => setHeritageOnly(!heritageOnly)}
              />
            </SectionHeader>
          </>
        )
      }
      query={summary ? units : summaryQuery}
      items={summary && units.data}
      onRefresh={summaryQuery.refetch}
      getKey={getLocomotiveKey}
      renderItem={(unit) => <LogbookUnitRow unit={unit} />}
      skeleton={
        summary ? (
          <ListSkeleton leading="none" rowHeight={SIZES.touchTarget} />
        ) : (
          <LogbookSkeleton />
        )
      }
      empty={
        <EmptyState
          {...emptyText}
          isAnnounced={showsHeritage}
          action={{
            label: action,
            onPress: () =>
              showsHeritage ? router.dismissTo('/roster') : openLogForm(),
          }}
        />
      }
    />
  );
}

export function LogbookScreen(): ReactNode {
  return (
    <SignInGuard title={strings.title} message={strings.guestMessage}>
      <Logbook />
    </SignInGuard>
  );
}
