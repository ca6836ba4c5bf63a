import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/core/api/types';
import { OutboxProcessor } from '@/features/logging/presentation/components/outbox-processor';
import { LocationPickerScreen } from '@/features/logging/presentation/screens/location-picker-screen';
import { LogScreen } from '@/features/logging/presentation/screens/log-screen';
import { OutboxScreen } from '@/features/logging/presentation/screens/outbox-screen';
import { RailcamPickerScreen } from '@/features/logging/presentation/screens/railcam-picker-screen';
import { CameraScreen } from '@/features/photos/presentation/screens/camera-screen';
import { TownPickerScreen } from '@/features/tracks/presentation/screens/town-picker-screen';

import { createPage } from './fake-api';
import { createAcceptingHandlers } from './outbox';
import { pressButton, pressControl } from './press';
import { renderScreen, type ScreenOptions } from './render-screen';
import { createCurrentUser } from './users';

export const BEREA_RAILCAM = {
  id: 1,
  name: 'Berea depot',
  town: 'Berea',
  state: 'OH',
  lat: 41.381,
  lng: -81.854,
};

/** Renders the logging screens and the outbox processor, signed in, at `/log`. */
export async function renderLogging(options: ScreenOptions = {}) {
  const app = await renderScreen(LogScreen, {
    route: 'log/index',
    url: '/log',
    user: createCurrentUser(),
    Background: OutboxProcessor,
    routes: {
      'log/location': LocationPickerScreen,
      'log/railcam': RailcamPickerScreen,
      camera: CameraScreen,
      outbox: OutboxScreen,
      towns: TownPickerScreen,
    },
    ...options,
    api: {
      ...createAcceptingHandlers(),
      listRailcams: () => createPage([BEREA_RAILCAM]),
      ...options.api,
    },
  });
  await app.advanceTime(100);
  return app;
}

export async function typeLocomotives(text: string) {
  await fireEvent.changeText(await screen.findByLabelText('Locomotives'), text);
}

export async function setObservedTime(time: Date) {
  await pressButton(/Change time/);
  await fireEvent(screen.getByLabelText('Time seen'), 'change', time);
}

/** Fills the required fields: NS, and one unit. */
export async function fillRequiredFields(locomotiveText = '8099') {
  await pressControl('radio', 'NS');
  await typeLocomotives(locomotiveText);
}

/** Presses Post, and resolves to the body that reaches the server. */
export async function postSighting({
  api,
}: Awaited<ReturnType<typeof renderLogging>>) {
  const earlierCount = api.getInputs('createSighting').length;
  await pressButton('Post sighting');
  return waitFor((): Schemas['NewSighting'] => {
    const input = api.getInputs('createSighting')[earlierCount];
    if (!input) throw new Error('No createSighting request was sent');
    return input.body;
  });
}
