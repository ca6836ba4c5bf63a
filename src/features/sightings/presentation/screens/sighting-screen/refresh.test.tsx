import { screen } from '@testing-library/react-native';

import { getRefreshControl } from '@/test/list-gestures';
import { renderSighting } from '@/test/sighting-screen';
import { mockTopInset } from '@/test/window';

beforeEach(() => mockTopInset(59));

test('the refresh spinner is below the notch', async () => {
  await renderSighting();
  await screen.findByRole('heading');

  expect(getRefreshControl().props.progressViewOffset).toBe(59);
});
