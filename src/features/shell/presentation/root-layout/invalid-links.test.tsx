import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

test.each(['/camera', '/report'])(
  'a link to %s without its input returns to the open form',
  async (href) => {
    const app = await renderApp({
      url: '/edit-profile',
      user: createCurrentUser(),
    });
    await fireEvent.changeText(await screen.findByLabelText('Bio'), 'Railfan');

    await act(() => router.navigate(href));
    await app.advanceTime(100);

    expect(app.getPathname()).toBe('/edit-profile');
  }
);
