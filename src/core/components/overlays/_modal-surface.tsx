import {
  AlertDialog,
  AlertDialogBackdrop,
  AlertDialogContent,
} from '@gluestack-ui/themed';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';

interface ModalSurfaceProps extends PropsWithChildren {
  readonly position: 'center' | 'bottom';
  /** Runs on a press of the backdrop and on Android's back button. */
  readonly onClose: () => void;
}

/** A surface above the dimmed app. Its content scrolls when it does not fit. */
export function ModalSurface({
  position,
  onClose,
  children,
}: ModalSurfaceProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAtBottom = position === 'bottom';
  const bottomRadius = isAtBottom ? 0 : RADII.sheet;
  return (
    <AlertDialog
      isOpen
      onClose={onClose}
      size={isAtBottom ? 'full' : 'lg'}
      justifyContent={isAtBottom ? 'flex-end' : 'center'}
    >
      <AlertDialogBackdrop aria-hidden />
      <AlertDialogContent
        maxHeight="85%"
        shadowColor={colors.black}
        borderTopLeftRadius={RADII.sheet}
        borderTopRightRadius={RADII.sheet}
        borderBottomLeftRadius={bottomRadius}
        borderBottomRightRadius={bottomRadius}
        paddingBottom={isAtBottom ? insets.bottom : 0}
      >
        <ScrollView
          bounces={false}
          style={{ flexGrow: 0 }}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      </AlertDialogContent>
    </AlertDialog>
  );
}
