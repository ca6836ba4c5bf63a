import { Dimensions, type ScaledSize } from 'react-native';

/** Overrides `values` of the window until the mocks are restored. */
export function mockWindow(values: Partial<ScaledSize>) {
  const size = { ...Dimensions.get('window'), ...values };
  jest.spyOn(Dimensions, 'get').mockReturnValue(size);
}
