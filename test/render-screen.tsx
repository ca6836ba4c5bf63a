import { act } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType } from 'react';
import { io } from 'socket.io-client';

import { createApiClient } from '@/core/api/api-client';
import type { Schemas } from '@/core/api/types';
import { OverlayHost } from '@/core/components/overlays';
import { CoreProviders } from '@/core/core-providers';
import { saveSession } from '@/core/session/session-storage';

import { type ApiHandlers, createFakeApi, createPage } from './fake-api';
import { createFakeServices, type FakeServices } from './fake-services';
import { FakeSocket } from './fake-socket';
import { RAILROADS } from './railroads';

interface AppOptions {
  readonly url?: string;
  /** Signs this user in. Without it, the viewer is a guest. */
  readonly user?: Schemas['CurrentUser'];
  readonly api?: ApiHandlers;
  readonly services?: FakeServices;
}

export interface ScreenOptions extends AppOptions {
  /** The screen's route file, such as `user/[id]`. */
  readonly route?: string;
  /** Further real screens. Any other path renders an empty one. */
  readonly routes?: Record<string, ComponentType>;
  /** Mounted beside the navigator, as a background task is. */
  readonly Background?: ComponentType;
}

async function renderRoutes(
  routes: Parameters<typeof renderRouter>[0],
  options: AppOptions
) {
  const { url = '/', user, services = createFakeServices() } = options;
  const api = createFakeApi({
    listRailroads: () => createPage(Object.values(RAILROADS)),
    getCurrentUser: user && (() => user),
    ...options.api,
  });
  jest.mocked(createApiClient).mockImplementation(({ onError }) => ({
    call: (operationId, input) =>
      api.call(operationId, input).catch((error) => {
        onError?.(error);
        throw error;
      }),
  }));
  const socket = new FakeSocket();
  jest.mocked<() => unknown>(io).mockReturnValue(socket);
  if (user)
    await saveSession(services.secureStorage, {
      token: `token-${user.id}`,
      userId: user.id,
    });

  const result = await renderRouter(routes, {
    initialUrl: url,
    wrapper: ({ children }) => (
      <CoreProviders services={services}>{children}</CoreProviders>
    ),
  });

  return {
    api,
    services,
    socket,
    unmount: result.unmount,
    getPathname: result.getPathname,
    getSearchParams: result.getSearchParams,
    emit: <Name extends keyof Schemas['ServerEvents']>(
      name: Name,
      payload: Schemas['ServerEvents'][Name]
    ) => act(() => void socket.emit(name, payload)),
    setOnline: (isOnline: boolean) =>
      act(() => services.network.setConnected(isOnline)),
    advanceTime: (durationMs: number) =>
      act(() => jest.advanceTimersByTimeAsync(durationMs)),
  };
}

/**
 * Renders a screen with the real router, stores and query cache, under Jest's
 * fake timers. Rendering again with the same `services` is an app restart.
 */
export function renderScreen(
  Screen: ComponentType,
  options: ScreenOptions = {}
) {
  const { route = 'index', Background } = options;
  return renderRoutes(
    {
      _layout: () => (
        <OverlayHost>
          <Stack screenOptions={{ headerShown: false }} />
          {Background && <Background />}
        </OverlayHost>
      ),
      '[...otherPath]': () => null,
      index: () => null,
      ...options.routes,
      [route]: () => <Screen />,
    },
    options
  );
}

/** Like {@link renderScreen}, with every route and layout of the app. */
export function renderApp(options: AppOptions = {}) {
  return renderRoutes('src/app', options);
}
