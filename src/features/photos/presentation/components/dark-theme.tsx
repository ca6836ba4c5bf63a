import type { PropsWithChildren, ReactNode } from 'react';

import { LightStatusBar } from '@/core/components/light-status-bar';
import { ThemeContext, THEMES } from '@/core/theme/theme';

/** Gives a screen the dark theme and its status bar, whatever the user's theme is. */
export function DarkTheme({ children }: PropsWithChildren): ReactNode {
  return (
    <ThemeContext value={THEMES.dark}>
      <LightStatusBar />
      {children}
    </ThemeContext>
  );
}
