import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { err, ok } from 'neverthrow';
import { AccessibilityInfo } from 'react-native';

import { createPage } from '@/test/fake-api';
import {
  createFakeServices,
  DEVICE_POSITION,
  LIBRARY_IMAGE,
} from '@/test/fake-services';
import { fillRequiredFields, renderLogging } from '@/test/log-form';
import { pressButton, pressControl } from '@/test/press';

async function renderWithoutFix() {
  const services = createFakeServices();
  services.location.getCurrentPosition.mockResolvedValue(err('unavailable'));
  const app = await renderLogging({ services });
  await screen.findByText(/No GPS fix/);
  return app;
}

test('the form announces that there is no GPS fix', async () => {
  await renderWithoutFix();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'No GPS fix. Drop a pin where you saw the train.'
  );
});

test('the location picker announces the position of its pin', async () => {
  const { services } = await renderWithoutFix();
  await pressButton('Drop a pin');
  services.location.getCurrentPosition.mockResolvedValue(ok(DEVICE_POSITION));

  await pressButton('Use current location');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    '41.1570, -83.4170'
  );
});

test('a repeated submit announces the unchanged error again', async () => {
  await renderWithoutFix();
  await pressButton('Post sighting');
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await pressButton('Post sighting');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

test('the form announces a heritage unit', async () => {
  const entry = { isHeritage: true, scheme: 'Virginian heritage' };
  await renderLogging({ api: { getLocomotive: () => ({ entry }) } });

  await fillRequiredFields('1069');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'NS 1069 is the Virginian heritage unit'
    )
  );
});

test('a time shortcut announces the time that it sets', async () => {
  await renderLogging();
  await pressButton(/Change time/);

  await pressButton('5 min ago');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Seen, \d+:\d\d/)
  );
});

test('a suggestion announces the symbol that it sets', async () => {
  const searchTrainSymbols = () => createPage([{ id: 1, code: '21M' }]);
  await renderLogging({ api: { searchTrainSymbols } });
  await fireEvent.changeText(await screen.findByLabelText('Symbol'), '21');

  await pressButton('21M');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Symbol, 21M'
  );
});

test('announces once an error that the footer repeats', async () => {
  await renderLogging();
  await pressControl('radio', 'NS');
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await pressButton('Post sighting');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Add at least one locomotive number.'],
  ]);
});

test('a menu action announces the changed consist', async () => {
  await renderLogging();
  await fillRequiredFields('8099, 8100,');
  await pressButton('Options for NS 8100');

  await pressButton('Mark as DPU');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Locomotives, 8099, 8100 DPU'
  );
});

test('an added photo announces the photo count', async () => {
  const { services } = await renderLogging();
  services.photoLibrary.pickImages.mockResolvedValue(ok([LIBRARY_IMAGE]));

  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Remove photo 1' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Photos, 1 of 4'
  );
});
