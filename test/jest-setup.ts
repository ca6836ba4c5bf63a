import { Dimensions } from 'react-native';

// The preset's window is 750 points wide, and its text is at 200%.
const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: WINDOW, screen: WINDOW });

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/src/mock')
);

// expo-router's testing library installs this module too, so it holds the fixes.
jest.mock('react-native-reanimated/mock', () => {
  const { configureReanimatedLogger, makeMutable } = jest.requireActual(
    'react-native-reanimated'
  );
  // The mock runs animated styles during render, which strict mode warns of.
  configureReanimatedLogger({ strict: false });
  return {
    ...jest.requireActual('react-native-reanimated/mock'),
    // The bottom sheet calls `get` and `set` on the result.
    makeMutable,
    useReducedMotion: () => false,
  };
});

jest.mock('react-native-reanimated', () =>
  jest.requireMock('react-native-reanimated/mock')
);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock'
  )
);

beforeEach(() =>
  jest.requireMock('@react-native-async-storage/async-storage').clear()
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// gluestack imports deprecated components that the app never renders.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const { default: warnOnce } = jest.requireActual(
    'react-native/Libraries/Utilities/warnOnce'
  );
  return {
    __esModule: true,
    default: (key: string, message: string) => {
      if (!/^(SafeAreaView|ImageBackground|InputAccessoryView) /.test(message))
        warnOnce(key, message);
    },
  };
});

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

// The test renderer has no native views, and so no node handles.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
