import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Column } from '@/core/components/layout';
import { useTheme } from '@/core/theme/theme';
import { RADII, SHADOWS, SPACING } from '@/core/theme/tokens';

const GRIP_SIZE = { width: 38, height: 5 };
export const SHEET_HANDLE_HEIGHT = SPACING.sm + GRIP_SIZE.height + SPACING.xs;

function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      style={{ height: SHEET_HANDLE_HEIGHT, paddingTop: SPACING.sm }}
    >
      <View
        style={{
          ...GRIP_SIZE,
          borderRadius: RADII.full,
          backgroundColor: colors.border,
        }}
      />
    </Column>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        style,
        {
          borderTopLeftRadius: RADII.sheet,
          borderTopRightRadius: RADII.sheet,
          backgroundColor: colors.surface,
          // The dark map has the colour of `surface`, and shows no shadow.
          borderTopWidth: 1,
          borderColor: colors.border,
          boxShadow: SHADOWS.floating,
          pointerEvents: 'none',
        },
      ]}
    />
  );
}

/** By default the sheet is one accessibility element, which hides its content. */
export function MapSheet(
  props: BottomSheetProps & { readonly ref?: Ref<BottomSheet> }
): ReactNode {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      {...props}
    />
  );
}
