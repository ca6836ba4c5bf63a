import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateTimePicker } from './date-time-picker';

test('reports the date that the system picker chose', async () => {
  const onChange = jest.fn();
  const chosenDate = new Date('2027-01-09T16:25:00-05:00');
  await render(
    <DateTimePicker
      mode="datetime"
      value={new Date(0)}
      onChange={onChange}
      accessibilityLabel="Seen"
    />
  );

  await fireEvent(screen.getByLabelText('Seen'), 'change', {
    nativeEvent: { timestamp: chosenDate.getTime() },
  });

  expect(onChange).toHaveBeenCalledWith(chosenDate);
});

test('disables the system picker', async () => {
  await render(
    <DateTimePicker
      mode="time"
      value={new Date(0)}
      isDisabled
      onChange={jest.fn()}
      accessibilityLabel="Seen"
    />
  );

  expect(screen.getByLabelText('Seen')).toHaveProp('enabled', false);
});
