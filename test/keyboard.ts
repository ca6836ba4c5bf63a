import {
  KeyboardController,
  useKeyboardState,
} from 'react-native-keyboard-controller';

const mockedHook = jest.mocked(useKeyboardState);
const defaultImplementation = mockedHook.getMockImplementation();

beforeEach(() => {
  mockedHook.mockImplementation(defaultImplementation);
});

/** Opens the keyboard for the current test. Call it before rendering. */
export function mockOpenKeyboard(height = 300) {
  const state = { ...KeyboardController.state(), isVisible: true, height };
  mockedHook.mockImplementation((selector) => selector?.(state));
}
