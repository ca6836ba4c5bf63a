import { act, fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { getFocusedInputLabel } from '@/test/elements';
import { createPage } from '@/test/fake-api';
import {
  fillRequiredFields,
  postSighting,
  renderLogging,
  setObservedTime,
  typeLocomotives,
} from '@/test/log-form';
import { pressButton, pressControl } from '@/test/press';
import { RAILROAD_WITH_COMMA, RAILROADS } from '@/test/railroads';
import { createSighting, createSightingLocomotive } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

const { NS, BNSF } = RAILROADS;

describe('posting', () => {
  test('sends each unit with its owner, in order', async () => {
    const app = await renderLogging();
    await fillRequiredFields('1069, BNSF 5225 DPU');

    expect((await postSighting(app)).locomotives).toEqual([
      { railroadId: NS.id, number: '1069', isDpu: false },
      { railroadId: BNSF.id, number: '5225', isDpu: true },
    ]);
  });

  test('returns to the map, focused on the new pin', async () => {
    const app = await renderLogging();
    await fillRequiredFields();

    const { id } = await postSighting(app);

    expect([app.getPathname(), app.getSearchParams().focusId]).toEqual([
      '/',
      id,
    ]);
  });

  test('shows a toast for a unit that is new to the logbook', async () => {
    const createdSighting = {
      ...createSighting(),
      firstSeenLocomotives: [createSightingLocomotive()],
    };
    const app = await renderLogging({
      api: { createSighting: () => createdSighting },
    });
    await fillRequiredFields();

    await postSighting(app);

    expect(
      await screen.findByText('Posted. NS 8099 is new to your logbook!')
    ).toBeOnTheScreen();
  });

  test('is blocked for a time 8 days ago', async () => {
    const app = await renderLogging();
    await fillRequiredFields();
    await setObservedTime(subDays(new Date(), 8));

    await pressButton('Post sighting');
    await app.advanceTime(1000);

    expect(app.api.getInputs('createSighting')).toEqual([]);
  });

  test('makes the next form start with the same railroad', async () => {
    const app = await renderLogging();
    await fillRequiredFields();
    await postSighting(app);

    await act(() => router.push('/log'));

    expect(await screen.findByRole('radio', { name: 'NS' })).toBeChecked();
  });
});

describe('the locomotive field', () => {
  test('turns text into a chip at a comma', async () => {
    await renderLogging();

    await typeLocomotives('up4014,');

    expect(
      screen.getByRole('button', { name: 'Options for UP 4014' })
    ).toBeOnTheScreen();
  });

  test("keeps the text at a comma in a railroad's name", async () => {
    await renderLogging({
      api: { listRailroads: () => createPage([RAILROAD_WITH_COMMA]) },
    });
    await screen.findByRole('radio', { name: 'EJE' });

    await typeLocomotives('Elgin,');

    expect(screen.getByLabelText('Locomotives')).toHaveDisplayValue('Elgin,');
  });

  test("includes the DPU role in a unit's accessibility label", async () => {
    await renderLogging();

    await typeLocomotives('8099, UP 5432 DPU,');

    expect(
      screen.getByRole('button', { name: 'Options for UP 5432, DPU' })
    ).toBeOnTheScreen();
  });

  test('names an invalid entry', async () => {
    await renderLogging();

    await typeLocomotives('93??,');

    expect(
      await screen.findByText(/^“93\?\?” isn’t a road number/)
    ).toBeOnTheScreen();
  });

  test('clears the unknown-railroad error once the railroads load', async () => {
    const railroadResponse = Promise.withResolvers();
    const app = await renderLogging({
      api: { listRailroads: () => railroadResponse.promise },
    });
    await typeLocomotives('UP 1,');
    await screen.findAllByText(/know the railroad in “UP 1”/);

    railroadResponse.resolve(createPage(Object.values(RAILROADS)));
    await app.advanceTime(100);

    expect(screen.queryAllByText(/know the railroad/)).toHaveLength(0);
  });

  test('keeps invalid text in the field', async () => {
    await renderLogging();

    await typeLocomotives('ZZZZ 12,');

    expect(screen.getByLabelText('Locomotives')).toHaveDisplayValue('ZZZZ 12,');
  });

  test.each([
    ['Virginian heritage', 'NS 1069 is the Virginian heritage unit'],
    ['Steam, black', 'NS 1069 · Steam, black'],
    [null, 'NS 1069 · Heritage'],
  ])('describes a heritage unit in the scheme %j', async (scheme, expected) => {
    const entry = { isHeritage: true, scheme };
    await renderLogging({ api: { getLocomotive: () => ({ entry }) } });

    await fillRequiredFields('1069');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

test('a suggested symbol fills the symbol field', async () => {
  const symbol = { id: 1, code: '21M', name: null, destination: 'Chicago, IL' };
  await renderLogging({
    api: { searchTrainSymbols: () => createPage([symbol]) },
  });

  await fireEvent.changeText(screen.getByLabelText('Symbol'), '21');
  await pressButton('21M · Chicago, IL');

  expect(screen.getByLabelText('Symbol')).toHaveDisplayValue('21M');
});

test('a new sighting starts at the current time', async () => {
  await renderLogging();

  expect(
    screen.getByRole('button', { name: 'Seen Now. Change time' })
  ).toBeOnTheScreen();
});

test('opening the time panel closes the keyboard', async () => {
  await renderLogging();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton(/Change time/);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('the time button has the expanded state while its panel is open', async () => {
  await renderLogging();

  await pressButton(/Change time/);

  expect(screen.getByRole('button', { name: /Change time/ })).toBeExpanded();
});

test('a consist of 10 units does not prompt for another', async () => {
  await renderLogging();

  await typeLocomotives('1, 2, 3, 4, 5, 6, 7, 8, 9, 10,');

  expect(screen.getByLabelText('Locomotives')).not.toHaveProp('placeholder');
});

test('the footer repeats the error of the topmost invalid field', async () => {
  await renderLogging();
  await typeLocomotives('93??,');
  await pressButton('Post sighting');

  await pressControl('radio', 'Railcam');

  expect(
    await screen.findAllByText('Choose the railcam you were watching.')
  ).toHaveLength(2);
});

describe('posting with an invalid symbol', () => {
  async function postInvalidSymbol(
    app: Awaited<ReturnType<typeof renderLogging>>
  ) {
    await fireEvent.changeText(screen.getByLabelText('Symbol'), 'W'.repeat(31));
    await pressButton('Post sighting');
    await app.advanceTime(100);
  }

  test.each([
    ['Symbol', '8099'],
    ['Locomotives', '93??'],
  ])('focuses %s for the consist %j', async (expectedLabel, locomotiveText) => {
    const app = await renderLogging();
    await fillRequiredFields(locomotiveText);

    await postInvalidSymbol(app);

    expect(getFocusedInputLabel()).toBe(expectedLabel);
  });

  test('focuses no input while the railroad is missing', async () => {
    const app = await renderLogging();

    await postInvalidSymbol(app);

    expect(getFocusedInputLabel()).toBeUndefined();
  });
});

test('a suspended user gets a support link instead of the form', async () => {
  await renderLogging({
    user: createCurrentUser({ suspendedAt: '2027-01-09T18:00:00.000Z' }),
  });

  expect(
    await screen.findByRole('button', { name: 'Message the team' })
  ).toBeOnTheScreen();
});

test('a guest gets a sign-in prompt', async () => {
  await renderLogging({ user: undefined });

  expect(
    await screen.findByText('Sign in to log a sighting')
  ).toBeOnTheScreen();
});
