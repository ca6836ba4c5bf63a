import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { throwApiError } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { createProposal } from '@/test/proposals';
import { RAILROADS } from '@/test/railroads';
import { renderScreen } from '@/test/render-screen';
import { createLocomotiveDetail, createTrainSymbol } from '@/test/roster';
import { createCurrentUser } from '@/test/users';

import { SuggestScreen } from '.';

const REASON = 'Read it on the cab side.';
const CORRECTION = `targetType=locomotive&targetId=1&railroadId=${RAILROADS.NS.id}&entryKey=1069`;

function renderForm(searchParameters, api = {}) {
  return renderScreen(SuggestScreen, {
    route: 'edits/new',
    url: `/edits/new?${searchParameters}`,
    user: createCurrentUser(),
    api: {
      getLocomotive: () => createLocomotiveDetail(),
      createProposal: () => createProposal(),
      ...api,
    },
  });
}

async function submitForm(values) {
  for (const [label, text] of Object.entries({ Reason: REASON, ...values })) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
  await pressButton('Submit for voting');
}

describe('a correction', () => {
  test("is prefilled with the entry's values", async () => {
    await renderForm(CORRECTION);

    expect(await screen.findByLabelText('Model')).toHaveDisplayValue('SD70ACe');
  });

  test("capitalizes a symbol's train type", async () => {
    await renderForm('targetType=symbol&targetId=7', {
      getTrainSymbol: () => createTrainSymbol(),
    });

    expect(await screen.findByLabelText('Train type')).toHaveDisplayValue(
      'Passenger'
    );
  });

  test('sends only the changed fields', async () => {
    const app = await renderForm(CORRECTION);

    await submitForm({ 'Build year': '2011', Builder: '' });

    expect(app.api.getInputs('createProposal')).toEqual([
      {
        body: {
          targetType: 'locomotive',
          targetId: 1,
          changes: {
            railroadId: RAILROADS.NS.id,
            number: '1069',
            buildYear: 2011,
            builder: null,
          },
          reason: REASON,
        },
      },
    ]);
  });

  test('sends a change of the heritage flag', async () => {
    const app = await renderForm(CORRECTION);
    await fireEvent(await screen.findByRole('switch'), 'valueChange', false);

    await submitForm({});

    expect(app.api.getInputs('createProposal')).toMatchObject([
      { body: { changes: { isHeritage: false } } },
    ]);
  });

  test('takes the railroad and code of a symbol from its entry', async () => {
    const symbol = createTrainSymbol();
    const app = await renderForm(`targetType=symbol&targetId=${symbol.id}`, {
      getTrainSymbol: () => symbol,
    });

    await submitForm({ 'Typical days': 'Sundays' });

    expect(app.api.getInputs('createProposal')).toMatchObject([
      {
        body: { changes: { railroadId: symbol.railroadId, code: symbol.code } },
      },
    ]);
  });

  test('closes the form once it is posted', async () => {
    const app = await renderForm(CORRECTION);

    await submitForm({ Model: 'SD70ACC' });

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  test.each([
    ['no change', { Model: ' SD70ACe ' }, 'Change at least one detail.'],
    [
      'an early year',
      { 'Build year': '12' },
      'Enter a year from 1825 to 2100.',
    ],
    [
      'a non-numeric year',
      { 'Build year': 'old' },
      'Enter a year from 1825 to 2100.',
    ],
    [
      'a short reason',
      { Reason: 'Trust me' },
      'Give a reason of at least 10 characters.',
    ],
    [
      'a long reason',
      { Reason: 'x'.repeat(301) },
      'Keep it to 300 characters.',
    ],
  ])('is refused inline for %s', async (_name, values, expectedMessage) => {
    await renderForm(CORRECTION);

    await submitForm(values);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  describe('that the server refuses', () => {
    const REFUSAL = 'You’ve already suggested this change.';

    beforeEach(async () => {
      await renderForm(CORRECTION, {
        createProposal: () => throwApiError(409, 'duplicate_proposal'),
      });
      await submitForm({ Model: 'SD70ACC' });
    });

    test('shows the reason', async () => {
      expect(await screen.findByText(REFUSAL)).toBeOnTheScreen();
    });

    test('keeps the typed text', async () => {
      await screen.findByText(REFUSAL);

      expect(screen.getByLabelText('Model')).toHaveDisplayValue('SD70ACC');
    });
  });

  test('keeps the typed text when the session has ended', async () => {
    const app = await renderForm(CORRECTION, {
      createProposal: () => throwApiError(401, 'unauthenticated'),
    });

    await submitForm({ Model: 'SD70ACC' });
    await app.advanceTime(1000);

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('SD70ACC');
  });
});

describe('a new entry', () => {
  test('sends the code without its separators', async () => {
    const app = await renderForm(
      `targetType=symbol&railroadId=${RAILROADS.BNSF.id}`
    );

    await submitForm({ Symbol: 'z-wsplac', 'Typical days': 'Daily' });

    expect(app.api.getInputs('createProposal')).toMatchObject([
      { body: { changes: { code: 'ZWSPLAC', days: 'Daily' } } },
    ]);
  });

  test('needs a number', async () => {
    await renderForm(`targetType=locomotive&railroadId=${RAILROADS.NS.id}`);

    await submitForm({ Model: 'GP9' });

    expect(
      await screen.findByText('Use 1 to 6 letters or digits.')
    ).toBeOnTheScreen();
  });

  test('reports a missing railroad at the field and in the footer', async () => {
    await renderForm('targetType=locomotive&entryKey=7016');

    await submitForm({ Model: 'GP9' });

    expect(await screen.findAllByText('Which railroad is it?')).toHaveLength(2);
  });

  test('is not sent with the empty railroadId of a link', async () => {
    const app = await renderForm('railroadId=&entryKey=7016');

    await submitForm({ Model: 'GP9' });

    expect(app.api.getInputs('createProposal')).toEqual([]);
  });
});

test('shows a suspended user the suspension instead of the form', async () => {
  await renderForm(CORRECTION, {
    getCurrentUser: () =>
      createCurrentUser({ suspendedAt: '2027-01-09T18:00:00.000Z' }),
  });

  expect(
    await screen.findByRole('button', { name: 'Message the team' })
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Model')).toBeNull();
});
