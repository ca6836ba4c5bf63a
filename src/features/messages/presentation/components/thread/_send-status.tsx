import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { getCodeMessage } from '@/core/api/error-message';
import { AlertText } from '@/core/components/alert-text';
import { Button } from '@/core/components/button';
import { Row } from '@/core/components/layout';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { Text } from '@/core/components/text';
import { useStoreState } from '@/core/stores/use-store';

import { sendStatusStore } from '../../../data/message-stores';
import { useMessageCache } from '../../../data/use-message-cache';
import { useSendMessage } from '../../../data/use-send-message';
import type { Message } from '../../../domain/message';
import { strings } from '../../../strings';
import { MAX_BUBBLE_WIDTH } from './_message-bubble';

export function SendStatus({
  message,
}: {
  readonly message: Message;
}): ReactNode {
  const status = useStoreState(sendStatusStore, (state) => state[message.id]);
  const sendMessage = useSendMessage();
  const { removeUnsentMessage } = useMessageCache();
  const { showConfirmation } = useOverlays();

  if (status === 'sending') {
    return (
      <Text variant="caption" color="textSecondary">
        {strings.unsent.sending}
      </Text>
    );
  }
  const reason = status && getCodeMessage(status, strings.errors);
  const isPhotoExpired = status === 'photo_missing';
  return (
    <>
      <AlertText
        variant="caption"
        color="error"
        style={{ maxWidth: MAX_BUBBLE_WIDTH, textAlign: 'right' }}
      >
        {compact([strings.unsent.failed, reason]).join(' ')}
      </AlertText>
      <Row gap="sm" justify="flex-end" isWrapping>
        <Button
          label={strings.unsent.delete}
          variant="destructive"
          isCompact
          onPress={() =>
            showConfirmation({
              ...strings.unsent.confirmDelete,
              isDestructive: true,
              onConfirm: () => removeUnsentMessage(message.id),
            })
          }
        />
        <Button
          label={
            isPhotoExpired ? strings.unsent.sendText : strings.unsent.retry
          }
          variant="tinted"
          isCompact
          requiresNetwork
          isDisabled={isPhotoExpired && message.text === ''}
          onPress={() =>
            sendMessage(isPhotoExpired ? { ...message, photo: null } : message)
          }
        />
      </Row>
    </>
  );
}
