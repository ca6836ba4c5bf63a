import { screen } from '@testing-library/react-native';
import { processColor, TextInput } from 'react-native';

/** The first element that sets `propName`, for one without a role or a label. */
export function getElementWithProp(propName: string) {
  const [element] = screen.container.queryAll(
    ({ props }) => props[propName] !== undefined
  );
  if (!element) throw new Error(`No element has the prop ${propName}`);
  return element;
}

/** True when an SVG shape inside `element` is filled with `color`. */
export function hasFillColor(
  element: ReturnType<typeof screen.getByRole>,
  color: string
) {
  const shapes = element.queryAll(
    ({ props }) => props.fill?.payload === processColor(color)
  );
  return shapes.length > 0;
}

/** The label of the last `TextInput` whose `focus` method was called. */
export function getFocusedInputLabel() {
  const { contexts } = jest.mocked(TextInput.prototype.focus).mock;
  return contexts.at(-1)?.props['aria-label'];
}
