import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { useSession } from '@/core/session/session-context';
import { useIsStoreHydrated } from '@/core/stores/use-store';
import { useIsSuspended } from '@/features/auth/data/use-current-user';
import { SuspensionNotice } from '@/features/auth/presentation/components/suspension-notice';
import { SIGN_IN_ACTION } from '@/features/auth/presentation/sign-in-action';
import { LOCOMOTIVE_NUMBER_PATTERN } from '@/features/railroads/domain/parse-locomotives';

import { draftStore } from '../../../data/draft-store';
import { outboxStore } from '../../../data/outbox-store';
import { strings } from '../../../strings';
import { EditSighting } from './_edit-sighting';
import { NewSighting } from './_new-sighting';

const leaderParamsSchema = z
  .object({
    railroadId: z.coerce.number().int().positive(),
    number: z.string().toUpperCase().regex(LOCOMOTIVE_NUMBER_PATTERN),
  })
  .transform((unit) => ({ ...unit, isDpu: false }));

/**
 * Edits the pending or published sighting `sightingId`. Without it, logs a new
 * one, whose leader `railroadId` and `number` prefill.
 */
export function LogScreen(): ReactNode {
  const { sightingId, ...params } = useLocalSearchParams<{
    sightingId?: string;
  }>();
  const { session } = useSession();
  const isSuspended = useIsSuspended();
  const isDraftLoaded = useIsStoreHydrated(draftStore);
  const isOutboxLoaded = useIsStoreHydrated(outboxStore);

  if (!session || isSuspended) {
    return (
      <ScrollScreen kind="modal" title={strings.form.newTitle}>
        {session ? (
          <SuspensionNotice />
        ) : (
          <EmptyState {...strings.form.guest} action={SIGN_IN_ACTION} />
        )}
      </ScrollScreen>
    );
  }
  if (!isDraftLoaded || !isOutboxLoaded) return null;
  return sightingId ? (
    <EditSighting id={sightingId} />
  ) : (
    <NewSighting leader={leaderParamsSchema.safeParse(params).data} />
  );
}
