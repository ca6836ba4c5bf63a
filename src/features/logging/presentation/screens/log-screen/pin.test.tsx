import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns';

import { LIGHT_COLORS } from '@/core/theme/colors';
import { hasFillColor } from '@/test/elements';
import { renderLogging, setObservedTime } from '@/test/log-form';
import { pressButton } from '@/test/press';

const PIN_LABEL = 'Sighting location';

async function renderFormWithAge(ageHours) {
  await renderLogging();
  await setObservedTime(subHours(new Date(), ageHours));
}

test.each([
  [0, 'pinFresh'],
  [2, 'pinRecent'],
  [7, 'pinOld'],
])(
  'the form’s pin for a sighting %i h old has the color %s',
  async (ageHours, expectedColorName) => {
    await renderFormWithAge(ageHours);

    const pin = screen.getByLabelText(PIN_LABEL, {
      includeHiddenElements: true,
    });

    expect(hasFillColor(pin, LIGHT_COLORS[expectedColorName])).toBe(true);
  }
);

test('the location picker’s pin has the color of the sighting’s age', async () => {
  await renderFormWithAge(2);

  await pressButton('Adjust location');

  const pin = await screen.findByRole('button', { name: PIN_LABEL });
  expect(hasFillColor(pin, LIGHT_COLORS.pinRecent)).toBe(true);
});
