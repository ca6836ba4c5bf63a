import { Dimensions, type ScaledSize } from 'react-native';

const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

/** Overrides `values` of the window for the current test. Call it before rendering. */
export function mockWindow(values: Partial<ScaledSize>) {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, ...values } });
}
