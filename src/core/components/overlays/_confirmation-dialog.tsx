import type { ReactNode } from 'react';

import { strings } from '../../i18n/strings';
import { useStoreApi, useStoreState } from '../../stores/use-store';
import { Button } from '../button';
import { Column } from '../layout';
import { Text } from '../text';
import { ModalSurface } from './_modal-surface';
import { overlayStore } from './use-overlays';

export function ConfirmationDialog(): ReactNode {
  const store = useStoreApi(overlayStore);
  const confirmation = useStoreState(
    overlayStore,
    (state) => state.confirmation
  );
  if (!confirmation) return null;

  const closeDialog = (): void => store.setState({ confirmation: null });
  return (
    <ModalSurface
      position="center"
      onClose={closeDialog}
      footer={
        <>
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? 'destructive' : 'primary'}
            onPress={() => {
              closeDialog();
              confirmation.onConfirm();
            }}
          />
          <Button
            label={confirmation.cancelLabel ?? strings.cancel}
            variant="neutral"
            onPress={closeDialog}
          />
        </>
      }
    >
      <Text role="heading" variant="sectionTitle" isCentered>
        {confirmation.title}
      </Text>
      <Column paddingY="xs">
        <Text variant="callout" color="textSecondary" isCentered>
          {confirmation.message}
        </Text>
      </Column>
    </ModalSurface>
  );
}
