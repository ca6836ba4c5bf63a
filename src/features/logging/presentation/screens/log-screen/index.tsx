import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { useSession } from '@/core/session/session-context';
import { useIsStoreHydrated } from '@/core/stores/use-store';

import { draftStore } from '../../../data/draft-store';
import { outboxStore } from '../../../data/outbox-store';
import { strings } from '../../../strings';
import { EditSighting } from './_edit-sighting';
import { NewSighting } from './_new-sighting';

/** Logs a new sighting, or edits the pending or published one `sightingId`. */
export function LogScreen(): ReactNode {
  const { sightingId } = useLocalSearchParams<{ sightingId?: string }>();
  const { session } = useSession();
  const isDraftLoaded = useIsStoreHydrated(draftStore);
  const isOutboxLoaded = useIsStoreHydrated(outboxStore);

  if (!session) {
    const { newTitle, signInTitle, signInMessage, signIn } = strings.form;
    return (
      <ScrollScreen kind="modal" title={newTitle}>
        <EmptyState
          title={signInTitle}
          message={signInMessage}
          action={{ label: signIn, onPress: () => router.push('/sign-in') }}
        />
      </ScrollScreen>
    );
  }
  if (!isDraftLoaded || !isOutboxLoaded) return null;
  return sightingId ? <EditSighting id={sightingId} /> : <NewSighting />;
}
