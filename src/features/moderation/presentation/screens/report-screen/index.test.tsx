import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { throwApiError } from '@/test/fake-api';
import { pressButton, pressControl } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { ReportScreen } from '.';

async function renderReport(query = 'sightingId=sighting-1') {
  const result = await renderScreen(ReportScreen, {
    route: 'report',
    url: `/report?${query}`,
    user: createCurrentUser(),
    api: { createReport: () => undefined },
  });
  await screen.findByText('What’s wrong?');
  return result;
}

async function submitReport(choice, details = '') {
  await pressControl('radio', choice);
  await fireEvent.changeText(screen.getByLabelText('Details'), details);
  await pressButton('Send report');
}

test('reports a sighting with the reason and details', async () => {
  const { api } = await renderReport();

  await submitReport('Stolen photo', ' It is mine. ');

  await waitFor(() =>
    expect(api.getInputs('createReport')).toEqual([
      {
        body: { sightingId: 'sighting-1', reason: 'Stolen photo: It is mine.' },
      },
    ])
  );
});

test('reports a user', async () => {
  const { api } = await renderReport('userId=user-1');

  await submitReport('Impersonation');

  await waitFor(() =>
    expect(api.getInputs('createReport')).toEqual([
      { body: { userId: 'user-1', reason: 'Impersonation' } },
    ])
  );
});

test('closes once the report is sent', async () => {
  const { getPathname } = await renderReport();

  await submitReport('Stolen photo', 'It is mine.');

  await waitFor(() => expect(getPathname()).toBe('/'));
});

test.each([
  ['Something else', ' ', 'Tell us what’s wrong.'],
  ['Stolen photo', 'a'.repeat(451), 'Keep it to 450 characters.'],
])(
  'with the choice %s, shows its validation error',
  async (choice, details, message) => {
    await renderReport();

    await submitReport(choice, details);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
);

test('clears the error of missing details when another reason is chosen', async () => {
  await renderReport();
  await submitReport('Something else');
  await screen.findByText('Tell us what’s wrong.');

  await pressControl('radio', 'Stolen photo');

  await waitFor(() =>
    expect(screen.queryByText('Tell us what’s wrong.')).toBeNull()
  );
});

test('reports a missing reason at the field and in the footer', async () => {
  await renderReport();

  await pressButton('Send report');

  expect(await screen.findAllByText('Choose a reason.')).toHaveLength(2);
});

test('shows a refusal', async () => {
  const { api } = await renderReport();
  api.handlers.createReport = () => throwApiError(404, 'not_found');

  await submitReport('Stolen photo', 'It is mine.');

  expect(
    await screen.findByText('This is no longer available.')
  ).toBeOnTheScreen();
});

test('keeps the text after a refusal', async () => {
  const { api } = await renderReport();
  api.handlers.createReport = () => throwApiError(404, 'not_found');

  await submitReport('Stolen photo', 'It is mine.');

  await screen.findByText('This is no longer available.');
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('It is mine.');
});

test('shows a guest the close button of a modal screen', async () => {
  await renderScreen(ReportScreen, {
    route: 'report',
    url: '/report?userId=user-1',
  });

  expect(
    await screen.findByRole('button', { name: 'Close' })
  ).toBeOnTheScreen();
});
