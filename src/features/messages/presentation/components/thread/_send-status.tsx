import { compact } from 'es-toolkit';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { getCodeMessage } from '@/core/api/error-message';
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

export function SendStatus({
  message,
}: {
  readonly message: Message;
}): ReactNode {
  const status = useStoreState(sendStatusStore, (state) => state[message.id]);
  const sendMessage = useSendMessage();
  const { removeUnsentMessage } = useMessageCache();
  const { confirm } = useOverlays();

  if (status === 'sending') {
    return (
      <Text variant="caption" color="textSecondary">
        {strings.unsent.sending}
      </Text>
    );
  }
  const reason = status && getCodeMessage(status, strings.errors);
  return (
    <>
      <Text
        role="alert"
        variant="caption"
        color="error"
        style={{ maxWidth: '84%', textAlign: 'right' }}
      >
        {compact([strings.unsent.failed, reason]).join(' ')}
      </Text>
      <Row gap="sm">
        <Button
          label={strings.unsent.delete}
          variant="neutral"
          isCompact
          onPress={() =>
            confirm({
              ...strings.unsent.confirmDelete,
              isDestructive: true,
              onConfirm: () => removeUnsentMessage(message.id),
            })
          }
        />
        <Button
          label={strings.unsent.retry}
          icon={RotateCw}
          variant="tinted"
          isCompact
          requiresNetwork
          onPress={() => sendMessage(message)}
        />
      </Row>
    </>
  );
}
