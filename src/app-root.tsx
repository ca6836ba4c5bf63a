import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { CoreProviders } from '@/core/core-providers';
import type { AppServices } from '@/core/services/app-services';

const ROUTES = require.context('./app', true, /\.tsx$/);

// The root layout hides the splash screen, once theme and session are loaded.
void preventAutoHideAsync();

interface AppRootProps {
  readonly services: AppServices;
}

export function AppRoot({ services }: AppRootProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  return (
    <CoreProviders services={services}>
      {(areFontsLoaded || fontError) && <ExpoRoot context={ROUTES} />}
    </CoreProviders>
  );
}
