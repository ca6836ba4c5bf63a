import { screen } from '@testing-library/react-native';

import { getRefreshControl } from '@/test/list-gestures';
import { renderSighting } from '@/test/sighting-screen';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => ({ top: 59, bottom: 34, left: 0, right: 0 }),
}));

test('the refresh spinner is below the notch', async () => {
  await renderSighting();
  await screen.findByRole('heading');

  expect(getRefreshControl().props.progressViewOffset).toBe(59);
});
