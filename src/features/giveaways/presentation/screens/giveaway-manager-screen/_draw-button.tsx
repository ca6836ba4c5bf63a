import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';

import { useApiMutation } from '@/core/api/use-api-mutation';
import { Button } from '@/core/components/button';
import { useOverlays } from '@/core/components/overlays/use-overlays';

import { GIVEAWAY_OPERATIONS } from '../../../data/giveaway-operations';
import type { Giveaway } from '../../../domain/giveaway';
import { strings } from '../../../strings';

export function DrawButton({
  giveaway,
}: {
  readonly giveaway: Giveaway;
}): ReactNode {
  const { manager } = strings;
  const { showConfirmation, showToast, showApiError } = useOverlays();
  const draw = useApiMutation('drawGiveaway', {
    invalidates: GIVEAWAY_OPERATIONS,
    onSuccess: ({ winner }) => showToast(manager.drawn(winner?.handle)),
    onError: (error) => showApiError(error, strings.errors),
  });
  const hasEntries = giveaway.entryCount > 0;

  return (
    <Button
      label={hasEntries ? manager.draw : manager.close}
      icon={hasEntries ? Dices : undefined}
      isCompact
      requiresNetwork
      isLoading={draw.isPending}
      onPress={() =>
        showConfirmation({
          ...(hasEntries ? manager.confirmDraw : manager.confirmClose),
          onConfirm: () => draw.mutate({ path: { id: giveaway.id } }),
        })
      }
    />
  );
}
