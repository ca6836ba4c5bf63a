import { NavigationBar } from 'expo-navigation-bar';
import { Appearance } from 'react-native';

import { createColorSchemeSetter } from './color-scheme';

jest.mock('expo-navigation-bar');

test('the system preference removes the override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createColorSchemeSetter()('system');

  expect(setColorScheme).toHaveBeenCalledWith('auto');
});

test('the navigation bar follows a change of scheme', () => {
  const addChangeListener = jest.spyOn(Appearance, 'addChangeListener');
  createColorSchemeSetter();

  addChangeListener.mock.lastCall?.[0]({ colorScheme: 'dark' });

  expect(NavigationBar.setStyle).toHaveBeenCalledWith('auto');
});
