import { screen, userEvent } from '@testing-library/react-native';

import { createProfile } from '@/test/community';
import { createPage } from '@/test/fake-api';
import { renderScreen } from '@/test/render-screen';

import { PeopleScreen } from '.';

function renderPeople() {
  return renderScreen(PeopleScreen, {
    api: {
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

test('says so when no handle matches', async () => {
  await renderPeople();

  await userEvent.type(await screen.findByRole('searchbox'), 'zzz');

  expect(await screen.findByText('No one has that handle')).toBeOnTheScreen();
});
