import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useApiMutation } from '@/core/api/use-api-mutation';
import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { Column, Row } from '@/core/components/layout';
import { useOverlays } from '@/core/components/overlays/use-overlays';

import { GIVEAWAY_OPERATIONS } from '../../../data/giveaway-operations';
import type { Giveaway } from '../../../domain/giveaway';
import { strings } from '../../../strings';

export function DraftActions({
  giveaway: { id },
}: {
  readonly giveaway: Giveaway;
}): ReactNode {
  const { showConfirmation, showToast, showApiError } = useOverlays();
  const options = {
    invalidates: GIVEAWAY_OPERATIONS,
    onError: (error: unknown) => showApiError(error, strings.errors),
  };
  const opening = useApiMutation('openGiveaway', {
    ...options,
    onSuccess: () => showToast(strings.manager.opened),
  });
  const deletion = useApiMutation('deleteGiveaway', {
    ...options,
    onSuccess: () => showToast(strings.manager.deleted),
  });

  return (
    <Row gap="sm" isWrapping>
      <IconButton
        icon={Trash}
        color="error"
        background="errorTint"
        accessibilityLabel={strings.manager.delete}
        requiresNetwork
        isDisabled={deletion.isPending}
        onPress={() =>
          showConfirmation({
            ...strings.manager.confirmDelete,
            isDestructive: true,
            onConfirm: () => deletion.mutate({ path: { id } }),
          })
        }
      />
      <Column style={{ flexGrow: 1 }}>
        <Button
          label={strings.manager.edit}
          variant="neutral"
          isCompact
          onPress={() => router.push(`/moderation/giveaways/${id}`)}
        />
      </Column>
      <Column style={{ flexGrow: 1 }}>
        <Button
          label={strings.manager.open}
          isCompact
          requiresNetwork
          isLoading={opening.isPending}
          onPress={() =>
            showConfirmation({
              ...strings.manager.confirmOpen,
              onConfirm: () => opening.mutate({ path: { id } }),
            })
          }
        />
      </Column>
    </Row>
  );
}
