import { config } from '@gluestack-ui/config';
import { GluestackUIProvider } from '@gluestack-ui/themed';
import type { PropsWithChildren, ReactNode } from 'react';

import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { useTheme } from './theme';

/** The gluestack tokens that our dialog, menu and progress bar read. */
const UI_KIT_CONFIG = {
  ...config,
  tokens: {
    ...config.tokens,
    colors: {
      ...config.tokens.colors,
      primary500: LIGHT_COLORS.primary,
      primary400: DARK_COLORS.primary,
      backgroundLight50: LIGHT_COLORS.surface,
      backgroundLight300: LIGHT_COLORS.field,
      backgroundLight950: LIGHT_COLORS.black,
      backgroundDark700: DARK_COLORS.border,
      backgroundDark900: DARK_COLORS.surface,
      backgroundDark950: DARK_COLORS.black,
    },
  },
};

export function UiKitProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <GluestackUIProvider config={UI_KIT_CONFIG} colorMode={useTheme().scheme}>
      {children}
    </GluestackUIProvider>
  );
}
