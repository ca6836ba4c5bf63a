import {
  AlertDialog,
  AlertDialogBackdrop,
  AlertDialogContent,
} from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { strings } from '../../i18n/strings';
import { useStoreApi, useStoreState } from '../../stores/use-store';
import { useTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { Button } from '../button';
import { Column } from '../layout';
import { Text } from '../text';
import { overlayStore } from './use-overlays';

export function ConfirmationDialog(): ReactNode {
  const { colors } = useTheme();
  const store = useStoreApi(overlayStore);
  const confirmation = useStoreState(
    overlayStore,
    (state) => state.confirmation
  );
  if (!confirmation) return null;

  const closeDialog = (): void => store.setState({ confirmation: null });
  return (
    <AlertDialog isOpen onClose={closeDialog} size="lg">
      <AlertDialogBackdrop />
      <AlertDialogContent
        borderRadius={RADII.sheet}
        shadowColor={colors.black}
        maxHeight="85%"
      >
        <ScrollView bounces={false}>
          <Column gap="sm" padding="xl">
            <Text role="heading" variant="sectionTitle" isCentered>
              {confirmation.title}
            </Text>
            <Column paddingY="xs">
              <Text variant="callout" color="textSecondary" isCentered>
                {confirmation.message}
              </Text>
            </Column>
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
          </Column>
        </ScrollView>
      </AlertDialogContent>
    </AlertDialog>
  );
}
