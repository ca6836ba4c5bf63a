import { sumBy } from 'es-toolkit';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStoreApi, useStoreState } from '../../stores/use-store';
import { ChromeFontScale } from '../../theme/font-scale-limit';
import { useTheme } from '../../theme/theme';
import { SHADOWS, SPACING } from '../../theme/tokens';
import { FloatingSurface } from '../floating-surface';
import { snackbarLayoutStore } from './snackbar-layout';

interface SnackbarProps extends PropsWithChildren {
  /** Without it, touches pass through to the screen. */
  readonly isInteractive?: boolean;
}

/** A transient card above the screen's bottom bars and the keyboard. */
export function Snackbar({
  isInteractive,
  children,
}: SnackbarProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const store = useStoreApi(snackbarLayoutStore);
  const bars = Object.values(
    useStoreState(snackbarLayoutStore, (state) => state.bottomBars)
  );
  useEffect(() => () => store.setState({ snackbarHeight: 0 }), [store]);

  const barsHeight = sumBy(bars, (bar) => bar.height);
  const bottom = Math.max(barsHeight, insets.bottom);
  const hasStickyBar = bars.some((bar) => bar.isKeyboardSticky);
  return (
    // In a browser, `Animated.View` inlines its style, which drops `box-none`.
    <View style={isInteractive ? styles.interactive : styles.passive}>
      <KeyboardStickyView
        testID="snackbar"
        offset={{ opened: hasStickyBar ? insets.bottom : bottom }}
        onLayout={({ nativeEvent: { layout } }) =>
          store.setState({ snackbarHeight: layout.height + SPACING.lg })
        }
        style={{
          marginHorizontal: SPACING.lg,
          marginBottom: bottom + SPACING.lg,
        }}
      >
        <Animated.View entering={FadeInDown} exiting={FadeOut}>
          <FloatingSurface
            radius="card"
            // Over a white card, `SHADOWS.floating` alone leaves no top edge.
            style={{
              boxShadow: `0px 0px 0px 1px ${colors.border}, ${SHADOWS.floating}`,
            }}
          >
            <ChromeFontScale>{children}</ChromeFontScale>
          </FloatingSurface>
        </Animated.View>
      </KeyboardStickyView>
    </View>
  );
}

const CONTAINER_STYLE = {
  position: 'absolute',
  inset: 0,
  justifyContent: 'flex-end',
} as const;

const styles = StyleSheet.create({
  interactive: { ...CONTAINER_STYLE, pointerEvents: 'box-none' },
  passive: { ...CONTAINER_STYLE, pointerEvents: 'none' },
});
