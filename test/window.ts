import { Dimensions, type ScaledSize } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

/** Overrides `values` of the window for the current test. Call it before rendering. */
export function mockWindow(values: Partial<ScaledSize>) {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, ...values } });
}

/** Sets the safe area's top inset for the rest of the test file. */
export function mockTopInset(top: number) {
  jest
    .mocked(useSafeAreaInsets)
    .mockReturnValue({ top, bottom: 0, left: 0, right: 0 });
}
