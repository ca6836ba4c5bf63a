import { screen } from '@testing-library/react-native';

/** The first element that sets `propName`, for one without a role or a label. */
export function getElementWithProp(propName: string) {
  const [element] = screen.container.queryAll(
    ({ props }) => props[propName] !== undefined
  );
  if (!element) throw new Error(`No element has the prop ${propName}`);
  return element;
}
