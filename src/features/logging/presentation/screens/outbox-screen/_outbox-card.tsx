import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getCodeMessage } from '@/core/api/error-message';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/layout';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { SPACING } from '@/core/theme/tokens';

import { useOutboxActions } from '../../../data/use-outbox';
import { getItemKind, type OutboxItem } from '../../../domain/outbox-item';
import { strings } from '../../../strings';
import { OutboxRow } from '../../components/outbox-row';
import { useSaveErrorHandler } from '../../hooks/use-save-error-handler';

export function OutboxCard({ item }: { readonly item: OutboxItem }): ReactNode {
  const { retryItem, removeItem } = useOutboxActions();
  const { showConfirmation } = useOverlays();
  const handleSaveError = useSaveErrorHandler();
  const { outbox } = strings;

  const openForm = (): void =>
    router.push({ pathname: '/log', params: { sightingId: item.draft.id } });
  const confirmDiscard = (): void =>
    showConfirmation({
      ...(getItemKind(item) === 'edit'
        ? outbox.discardEditConfirmation
        : outbox.discardConfirmation),
      isDestructive: true,
      onConfirm: () => removeItem(item.draft.id).catch(handleSaveError),
    });

  return (
    <Card paddingX="md">
      <OutboxRow item={item} onPress={openForm} />
      <Column gap="md" style={{ paddingBottom: SPACING.md }}>
        {item.state.status === 'refused' && (
          <Banner
            // A toast announces the refusal.
            isAnnounced={false}
            message={getCodeMessage(item.state.code, strings.errors)}
          />
        )}
        <Row gap="sm" isWrapping>
          <Button
            isCompact
            variant="tinted"
            label={outbox.retry}
            requiresNetwork
            onPress={() => retryItem(item.draft.id).catch(handleSaveError)}
          />
          <Button
            isCompact
            variant="neutral"
            label={outbox.edit}
            onPress={openForm}
          />
          <Button
            isCompact
            variant="destructive"
            label={outbox.discard}
            onPress={confirmDiscard}
          />
        </Row>
      </Column>
    </Card>
  );
}
