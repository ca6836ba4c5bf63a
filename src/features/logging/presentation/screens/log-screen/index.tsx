import type { ReactNode } from 'react';
import { z } from 'zod';

import { useInitialParams } from '@/core/navigation/use-initial-params';
import { useIsStoreHydrated } from '@/core/stores/use-store';
import { SignInGuard } from '@/features/auth/presentation/components/sign-in-guard';
import { LOCOMOTIVE_NUMBER_PATTERN } from '@/features/railroads/domain/parse-locomotives';

import { draftStore } from '../../../data/draft-store';
import { outboxStore } from '../../../data/outbox-store';
import { strings } from '../../../strings';
import { EditSighting } from './_edit-sighting';
import { NewSighting } from './_new-sighting';
import { useFormKey } from './_use-form-key';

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
function SightingEditor(): ReactNode {
  const { sightingId, ...params } = useInitialParams<{
    sightingId?: string;
  }>();
  const isDraftLoaded = useIsStoreHydrated(draftStore);
  const isOutboxLoaded = useIsStoreHydrated(outboxStore);
  const formKey = useFormKey(!sightingId);

  if (!isDraftLoaded || !isOutboxLoaded) return null;
  return sightingId ? (
    <EditSighting id={sightingId} />
  ) : (
    <NewSighting
      key={formKey}
      leader={leaderParamsSchema.safeParse(params).data}
    />
  );
}

export function LogScreen(): ReactNode {
  const { newTitle, guest } = strings.form;
  return (
    <SignInGuard
      kind="modal"
      title={newTitle}
      guestTitle={guest.title}
      message={guest.message}
    >
      <SightingEditor />
    </SignInGuard>
  );
}
