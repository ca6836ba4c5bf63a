import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { ApiProvider } from './api/api-provider';
import { QueryProvider } from './api/query-provider';
import { ConnectivityMonitor } from './connectivity/connectivity-monitor';
import { RealtimeProvider } from './realtime/realtime-provider';
import type { AppServices } from './services/app-services';
import { ServicesContext } from './services/services-context';
import { SessionProvider } from './session/session-provider';
import { DeviceScopeContext } from './stores/use-store';
import { ThemeProvider } from './theme/theme-provider';

interface CoreProvidersProps extends PropsWithChildren {
  readonly services: AppServices;
}

/** The app's dependency graph, built once from `services`. */
export function CoreProviders({
  services,
  children,
}: CoreProvidersProps): ReactNode {
  const [deviceScope] = useState({ keyPrefix: 'device' });
  return (
    <ServicesContext value={services}>
      <DeviceScopeContext value={deviceScope}>
        <ThemeProvider>
          <SessionProvider>
            <ApiProvider>
              <ConnectivityMonitor />
              <QueryProvider>
                <RealtimeProvider>{children}</RealtimeProvider>
              </QueryProvider>
            </ApiProvider>
          </SessionProvider>
        </ThemeProvider>
      </DeviceScopeContext>
    </ServicesContext>
  );
}
