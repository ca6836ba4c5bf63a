import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPage } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { createProfile } from '@/test/profiles';
import { renderScreen } from '@/test/render-screen';
import {
  completeSignIn,
  SIGN_IN_HANDLERS,
  SIGN_IN_ROUTES,
} from '@/test/sign-in';

import { PeopleScreen } from '.';

function renderPeople() {
  return renderScreen(PeopleScreen, {
    routes: SIGN_IN_ROUTES,
    api: {
      ...SIGN_IN_HANDLERS,
      searchUsers: ({ query }) =>
        createPage(
          [createProfile()].filter(({ handle }) => handle.includes(query.q))
        ),
    },
  });
}

test('opens the profile of a listed user', async () => {
  const app = await renderPeople();

  await userEvent.press(await screen.findByText('@iron_triangle'));

  expect(app.getPathname()).toBe(`/user/${createProfile().id}`);
});

test('shows the empty state when no handle matches', async () => {
  await renderPeople();

  await userEvent.type(await screen.findByRole('searchbox'), 'zzz');

  expect(await screen.findByText('No one has that handle')).toBeOnTheScreen();
});

test("completes a guest's follow after the sign-in", async () => {
  const { api } = await renderPeople();
  await pressButton('Follow @iron_triangle');

  await completeSignIn();

  await waitFor(() =>
    expect(api.getInputs('followUser')).toEqual([
      { body: { followeeId: createProfile().id } },
    ])
  );
});
