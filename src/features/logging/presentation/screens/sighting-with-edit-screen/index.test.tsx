import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { neverRespond, throwApiError } from '@/test/fake-api';
import { renderLogging, typeLocomotives } from '@/test/log-form';
import { pressButton } from '@/test/press';
import { createSighting } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

import { OutboxScreen } from '../outbox-screen';
import { SightingWithEditScreen } from '.';

const sighting = createSighting({
  userId: createCurrentUser().id,
  note: 'Old paint',
  symbol: '21M',
  trainSymbolId: null,
  photos: [{ storageKey: 'first', width: 400, height: 300 }],
});

async function openEditForm(api = {}) {
  const app = await renderLogging({
    url: `/sighting/${sighting.id}`,
    routes: {
      'sighting/[id]/index': SightingWithEditScreen,
      outbox: OutboxScreen,
    },
    api: { getSighting: () => sighting, ...api },
  });
  await screen.findByText('Old paint');
  await app.setOnline(false);
  await act(() => router.push(`/log?sightingId=${sighting.id}`));
  await fireEvent.changeText(
    await screen.findByLabelText('Note'),
    'Fresh paint'
  );
  return app;
}

test('shows the values of an edit that is saved offline', async () => {
  await openEditForm();
  await typeLocomotives('UP 5432');

  await pressButton('Save changes');

  expect(await screen.findByText('Fresh paint')).toBeOnTheScreen();
  expect(screen.getByLabelText('UP 5432')).toBeOnTheScreen();
});

test('disables an added unit while its railroad is unknown', async () => {
  await openEditForm({ listRailroads: neverRespond });
  await typeLocomotives('1069');

  await pressButton('Save changes');

  expect(await screen.findByRole('link', { name: /1069/ })).toBeDisabled();
});

test('marks an unsent edit as pending', async () => {
  await openEditForm();

  await pressButton('Save changes');

  expect(
    await screen.findByText('Pending edit. Others may not see it yet.')
  ).toBeOnTheScreen();
});

test('hides a photo that the edit removes', async () => {
  await openEditForm();
  await pressButton('Remove photo 1');

  await pressButton('Save changes');

  await screen.findByText('Fresh paint');
  expect(screen.queryByLabelText('Photo 1 of 1')).not.toBeOnTheScreen();
});

test('does not label an unsent symbol as missing from the roster', async () => {
  await openEditForm();
  await fireEvent.changeText(screen.getByLabelText('Symbol'), '171');

  await pressButton('Save changes');

  await screen.findByText('Fresh paint');
  expect(screen.queryByText(/Not in the roster/)).not.toBeOnTheScreen();
});

describe('after the server refuses the edit', () => {
  beforeEach(async () => {
    const app = await openEditForm({
      updateSighting: () => throwApiError(400, 'observed_in_future'),
    });
    await pressButton('Save changes');
    await app.setOnline(true);
    await app.advanceTime(1000);
  });

  test('reports the refusal', () => {
    expect(screen.getByText('Your edit wasn’t saved.')).toBeOnTheScreen();
  });

  test('shows the toast for a refused edit', () => {
    expect(
      screen.getByText('An edit wasn’t saved. Your outbox shows why.')
    ).toBeOnTheScreen();
  });

  test('shows the published values', () => {
    expect(screen.getByText('Old paint')).toBeOnTheScreen();
  });

  test('offers to suggest the published symbol', () => {
    expect(screen.getByText(/Not in the roster/)).toBeOnTheScreen();
  });
});

describe('after the response to the edit is lost', () => {
  beforeEach(async () => {
    const app = await openEditForm({
      updateSighting: () => throwApiError(null, 'timeout'),
    });
    await pressButton('Save changes');
    await app.setOnline(true);
    await app.advanceTime(1000);
  });

  test('the banner does not say that the edit is private', () => {
    expect(screen.getByText(/Others may not see it yet/)).toBeOnTheScreen();
  });

  test('the discard confirmation says that applied changes stay', async () => {
    await pressButton('Outbox');
    await pressButton('Discard');

    expect(
      await screen.findByText(/Any that already went through stay/)
    ).toBeOnTheScreen();
  });
});
