import {
  AlertDialog,
  AlertDialogBackdrop,
  AlertDialogContent,
} from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '../../i18n/strings';
import { useStoreApi, useStoreState } from '../../stores/use-store';
import { useTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { Button } from '../button';
import { Column } from '../layout';
import { ListRow } from '../list-row';
import { Text } from '../text';
import { overlayStore } from './use-overlays';

export function ActionMenu(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const store = useStoreApi(overlayStore);
  const menu = useStoreState(overlayStore, (state) => state.menu);
  if (!menu) return null;

  const closeMenu = (): void => store.setState({ menu: null });
  return (
    <AlertDialog
      isOpen
      onClose={closeMenu}
      size="full"
      justifyContent="flex-end"
    >
      <AlertDialogBackdrop />
      <AlertDialogContent
        shadowColor={colors.black}
        borderRadius={0}
        borderTopLeftRadius={RADII.sheet}
        borderTopRightRadius={RADII.sheet}
        paddingBottom={insets.bottom}
      >
        <Column gap="sm" padding="lg">
          {menu.title !== undefined && (
            <Text role="heading" variant="sectionTitle">
              {menu.title}
            </Text>
          )}
          <Column>
            {menu.items.map((item) => (
              <ListRow
                key={item.label}
                title={item.label}
                icon={item.icon}
                tone={item.isDestructive ? 'error' : 'primary'}
                requiresNetwork={item.requiresNetwork}
                trailing={null}
                onPress={() => {
                  closeMenu();
                  item.onPress();
                }}
              />
            ))}
          </Column>
          <Button
            label={strings.cancel}
            variant="neutral"
            onPress={closeMenu}
          />
        </Column>
      </AlertDialogContent>
    </AlertDialog>
  );
}
