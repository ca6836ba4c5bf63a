import { act, screen } from '@testing-library/react-native';

export function getRefreshControl() {
  const [scrollView] = screen.container.queryAll(({ props }) =>
    Boolean(props.refreshControl)
  );
  if (!scrollView) throw new Error('No element has a refreshControl prop');
  return scrollView.props.refreshControl;
}

/** Pulls down the screen's list. */
export async function pullToRefresh() {
  await act(() => getRefreshControl().props.onRefresh());
}
