import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useApiQuery } from '@/core/api/use-api-query';
import { QueryFallback } from '@/core/components/query-fallback';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { SkeletonFields } from '@/core/components/skeleton';
import { useInitialParams } from '@/core/navigation/use-initial-params';
import { useIsSuspended } from '@/features/auth/data/use-current-user';
import { SuspensionScreen } from '@/features/auth/presentation/components/suspension-screen';

import {
  capitalizeTrainType,
  type SuggestionTarget,
} from '../../../domain/entry';
import { strings } from '../../../strings';
import { SuggestForm } from './_suggest-form';

const idParameterSchema = z.coerce
  .number()
  .int()
  .positive()
  .optional()
  .catch(undefined);

const targetSchema = z.object({
  targetType: z.enum(['locomotive', 'symbol']).catch('locomotive'),
  targetId: idParameterSchema,
  railroadId: idParameterSchema,
  entryKey: z.string().optional().catch(undefined),
});

function CorrectionForm({
  target,
}: {
  readonly target: SuggestionTarget;
}): ReactNode {
  const { targetId = 0, railroadId = 0, entryKey = '' } = target;
  const isSymbol = target.targetType === 'symbol';
  // A session change alters the query keys, and must not unmount the form.
  const symbolQuery = useApiQuery(
    'getTrainSymbol',
    { path: { id: targetId } },
    { enabled: isSymbol, placeholderData: keepPreviousData }
  );
  const locomotiveQuery = useApiQuery(
    'getLocomotive',
    { path: { railroadId, number: entryKey } },
    {
      enabled: !isSymbol,
      placeholderData: keepPreviousData,
      select: ({ entry }) => entry ?? {},
    }
  );
  const query = isSymbol ? symbolQuery : locomotiveQuery;
  if (query.data) {
    const symbol = isSymbol ? symbolQuery.data : undefined;
    // A link can name a symbol by `targetId` alone.
    const identity = symbol && {
      railroadId: symbol.railroadId,
      entryKey: symbol.code,
    };
    return (
      <SuggestForm
        target={{ ...target, ...identity }}
        initialEntry={capitalizeTrainType(query.data)}
      />
    );
  }
  return (
    <ScrollScreen kind="modal" title={strings.form.correctionTitle}>
      <QueryFallback query={query} skeleton={<SkeletonFields hasHeader />} />
    </ScrollScreen>
  );
}

export function SuggestScreen(): ReactNode {
  const target = targetSchema.parse(useInitialParams());
  if (useIsSuspended()) return <SuspensionScreen kind="modal" />;
  return target.targetId ? (
    <CorrectionForm target={target} />
  ) : (
    <SuggestForm target={target} initialEntry={{}} />
  );
}
