import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { useSession } from '@/core/session/session-context';
import { useIsStoreHydrated } from '@/core/stores/use-store';
import { useIsSuspended } from '@/features/auth/data/use-current-user';
import { SuspensionNotice } from '@/features/auth/presentation/components/suspension-notice';
import { SIGN_IN_ACTION } from '@/features/auth/presentation/sign-in-action';

import { draftStore } from '../../../data/draft-store';
import { outboxStore } from '../../../data/outbox-store';
import { strings } from '../../../strings';
import { EditSighting } from './_edit-sighting';
import { NewSighting } from './_new-sighting';

/** Logs a new sighting, or edits the pending or published one `sightingId`. */
export function LogScreen(): ReactNode {
  const { sightingId } = useLocalSearchParams<{ sightingId?: string }>();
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
  return sightingId ? <EditSighting id={sightingId} /> : <NewSighting />;
}
