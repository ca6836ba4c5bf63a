import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/app-root';

const servicesModule =
  Platform.OS === 'web'
    ? import('./browser-services')
    : import('./phone-services');

function DevApp(): ReactElement {
  const { services } = use(servicesModule);
  return <AppRoot services={services} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
