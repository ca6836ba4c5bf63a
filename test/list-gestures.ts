import { act, screen } from '@testing-library/react-native';

/** Pulls down the screen's list. */
export async function pullToRefresh() {
  const [list] = screen.container.queryAll(({ props }) =>
    Boolean(props.refreshControl)
  );
  await act(() => list?.props.refreshControl.props.onRefresh());
}
