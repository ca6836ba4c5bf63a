import type { ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { useApiMutation } from '@/core/api/use-api-mutation';
import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/layout';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { Text } from '@/core/components/text';
import { useFormatHandle } from '@/core/hooks/use-format-handle';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { Avatar } from '@/features/photos/presentation/components/avatar';

import { VISIBILITY_OPERATIONS } from '../../../data/visibility-operations';
import { strings } from '../../../strings';

interface BlockedUserRowProps {
  readonly user: Schemas['UserSummary'];
}

export function BlockedUserRow({ user }: BlockedUserRowProps): ReactNode {
  const formatHandle = useFormatHandle();
  const { showApiError, showToast } = useOverlays();
  const hasLargeText = useHasLargeText();
  const { mutate, isPending } = useApiMutation('unblockUser', {
    invalidates: VISIBILITY_OPERATIONS,
    onSuccess: () => showToast(strings.blocked.done(user.handle)),
    onError: (error) => showApiError(error),
  });
  const button = (
    <Button
      label={strings.blocked.unblock}
      accessibilityLabel={strings.blocked.unblockLabel(user.handle)}
      variant="neutral"
      isCompact
      isLoading={isPending}
      requiresNetwork
      onPress={() => mutate({ path: { id: user.id } })}
    />
  );
  if (hasLargeText) {
    return (
      <Column gap="sm" paddingY="md">
        <Text variant="bodyStrong">{formatHandle(user.handle)}</Text>
        {button}
      </Column>
    );
  }
  return (
    <Row gap="md" paddingY="md">
      <Avatar user={user} />
      <Text variant="bodyStrong" isFlexible>
        {formatHandle(user.handle)}
      </Text>
      {button}
    </Row>
  );
}
