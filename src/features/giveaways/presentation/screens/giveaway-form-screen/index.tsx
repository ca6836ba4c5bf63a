import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { QueryFallback } from '@/core/components/query-fallback';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { SkeletonFields } from '@/core/components/skeleton';
import { ModeratorGuard } from '@/features/auth/presentation/components/moderator-guard';

import { strings } from '../../../strings';
import { GiveawayForm } from './_giveaway-form';

function DraftEditor(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Never cached: saving an older copy would undo another moderator's edit.
  const query = useApiQuery(
    'getManagedGiveaway',
    { path: { id } },
    { gcTime: 0, meta: { isMemoryOnly: true } }
  );

  if (query.data) return <GiveawayForm draft={query.data} />;
  return (
    <ScrollScreen title={strings.form.editTitle}>
      <QueryFallback query={query} skeleton={<SkeletonFields />} />
    </ScrollScreen>
  );
}

export function EditGiveawayScreen(): ReactNode {
  return (
    <ModeratorGuard title={strings.form.editTitle}>
      <DraftEditor />
    </ModeratorGuard>
  );
}

export function NewGiveawayScreen(): ReactNode {
  return (
    <ModeratorGuard title={strings.form.createTitle}>
      <GiveawayForm />
    </ModeratorGuard>
  );
}
