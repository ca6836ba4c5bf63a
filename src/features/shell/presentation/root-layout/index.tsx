import { isRunningInExpoGo } from 'expo';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';

import { OverlayHost } from '@/core/components/overlays';
import { useStatusBarStyle } from '@/core/components/status-bar-style';
import { useTheme } from '@/core/theme/theme';

import { BackgroundTasks } from './_background-tasks';

/**
 * These are cards with a modal animation, because a native iOS modal would
 * cover the dialogs, menus and toasts of {@link OverlayHost}.
 */
const MODAL_ROUTES = [
  'log/index',
  'log/location',
  'log/railcam',
  'camera',
  'railroads',
  'towns',
  'sign-in',
  'report',
  'edits/new',
];

/**
 * iOS takes the status bar's style from the top native screen, which ignores
 * `StatusBar`. The screen's option needs an Info.plist key that Expo Go may lack.
 */
const USES_SCREEN_STATUS_BAR = Platform.OS === 'ios' && !isRunningInExpoGo();

export function RootLayout(): ReactNode {
  const { scheme, colors } = useTheme();
  const statusBarStyle = useStatusBarStyle();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    background: colors.background,
    card: colors.surface,
  };

  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <StatusBar style={statusBarStyle} />
      <OverlayHost>
        <Stack
          screenOptions={({ route }) => ({
            headerShown: false,
            statusBarStyle: USES_SCREEN_STATUS_BAR ? statusBarStyle : undefined,
            // iOS 26 would otherwise go back on a drag of a map, photo or slider.
            fullScreenGestureEnabled: false,
            animation: MODAL_ROUTES.includes(route.name)
              ? 'slide_from_bottom'
              : 'default',
          })}
        />
        <BackgroundTasks />
      </OverlayHost>
    </ThemeProvider>
  );
}
