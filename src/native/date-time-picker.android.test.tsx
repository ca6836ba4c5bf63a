import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';

import { DateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() } satisfies Partial<
    typeof DateTimePickerAndroid
  >,
}));
const openDialog = jest.mocked(DateTimePickerAndroid.open);

const VALUE = new Date('2027-01-10T09:41:00-05:00');
const onChange = jest.fn();

async function pressPicker(
  mode: 'datetime' | 'time',
  { isDisabled = false } = {}
) {
  await renderScreen(() => (
    <DateTimePicker
      mode={mode}
      value={VALUE}
      isDisabled={isDisabled}
      onChange={onChange}
      accessibilityLabel="Seen"
    />
  ));
  await pressButton('Seen');
}

function confirmDialog(date: Date) {
  const nativeEvent = { timestamp: date.getTime(), utcOffset: -300 };
  openDialog.mock.lastCall?.[0].onValueChange?.({ nativeEvent }, date);
}

test('shows the value', async () => {
  await pressPicker('datetime');

  expect(screen.getByText('Jan 10, 9:41 AM')).toBeOnTheScreen();
});

test('asks for the time on the chosen date', async () => {
  const chosenDate = new Date('2027-01-09T09:41:00-05:00');
  await pressPicker('datetime');

  confirmDialog(chosenDate);

  expect(openDialog.mock.calls).toMatchObject([
    [{ mode: 'date', value: VALUE }],
    [{ mode: 'time', value: chosenDate }],
  ]);
});

test('reports one change, after both dialogs', async () => {
  const chosenTime = new Date('2027-01-09T16:25:00-05:00');
  await pressPicker('datetime');

  confirmDialog(new Date('2027-01-09T09:41:00-05:00'));
  confirmDialog(chosenTime);

  expect(onChange.mock.calls).toEqual([[chosenTime]]);
});

test('asks only for the time in time mode', async () => {
  await pressPicker('time');

  expect(openDialog.mock.calls).toMatchObject([[{ mode: 'time' }]]);
});

test('opens no dialog while disabled', async () => {
  await pressPicker('time', { isDisabled: true });

  expect(openDialog).not.toHaveBeenCalled();
});
