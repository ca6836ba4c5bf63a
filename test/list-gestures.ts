import { act } from '@testing-library/react-native';

import { getElementWithProp } from './elements';

export function getRefreshControl() {
  return getElementWithProp('refreshControl').props.refreshControl;
}

/** Pulls down the screen's list. */
export async function pullToRefresh() {
  await act(() => getRefreshControl().props.onRefresh());
}
