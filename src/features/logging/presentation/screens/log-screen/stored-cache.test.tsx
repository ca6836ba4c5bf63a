import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { LocomotiveScreen } from '@/features/roster/presentation/screens/locomotive-screen';
import { neverRespond } from '@/test/fake-api';
import {
  fillRequiredFields,
  postSighting,
  renderLogging,
} from '@/test/log-form';
import { createLocomotiveDetail } from '@/test/roster';

const UNIT_PAGE = {
  url: '/locomotive/NS/1069',
  routes: { 'locomotive/[mark]/[number]': LocomotiveScreen },
};

test('a unit’s page stays in the stored cache after the unit is logged', async () => {
  const app = await renderLogging({
    ...UNIT_PAGE,
    api: { getLocomotive: () => createLocomotiveDetail() },
  });
  await screen.findByText('EMD');
  await act(() => router.replace('/log'));
  await fillRequiredFields('1069');
  await postSighting(app);
  await app.advanceTime(5000);
  await app.unmount();

  await renderLogging({
    ...UNIT_PAGE,
    services: app.services,
    api: { getLocomotive: neverRespond },
  });

  expect(await screen.findByText('EMD')).toBeOnTheScreen();
});
