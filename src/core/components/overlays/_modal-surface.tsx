import {
  AlertDialog,
  AlertDialogBackdrop,
  AlertDialogContent,
} from '@gluestack-ui/themed';
import {
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
  useRef,
} from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChromeFontScale } from '../../theme/font-scale-limit';
import { useTheme } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { Column } from '../layout';

interface ModalSurfaceProps extends PropsWithChildren {
  readonly position: 'center' | 'bottom';
  /** The buttons, fixed below the content. */
  readonly footer: ReactNode;
  /** Runs on a press of the backdrop and on Android's back button. */
  readonly onClose: () => void;
}

/** A surface above the dimmed app. Its content scrolls when it does not fit. */
export function ModalSurface({
  position,
  footer,
  onClose,
  children,
}: ModalSurfaceProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isAtBottom = position === 'bottom';
  const padding = isAtBottom ? 'lg' : 'xl';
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
          ref={scrollRef}
          // The indicator shows that text continues: on Android, then on iOS.
          persistentScrollbar
          onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
          bounces={false}
          style={{ flexGrow: 0 }}
          keyboardShouldPersistTaps="handled"
        >
          <Column gap="sm" padding={padding} style={{ paddingBottom: 0 }}>
            {children}
          </Column>
        </ScrollView>
        <Column gap="sm" padding={padding} style={{ paddingTop: SPACING.sm }}>
          <ChromeFontScale>{footer}</ChromeFontScale>
        </Column>
      </AlertDialogContent>
    </AlertDialog>
  );
}
