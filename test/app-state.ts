import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Sends `state` to every `change` listener that the current test registered. */
export async function emitAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(() => {
    for (const [type, listener] of calls) {
      if (type === 'change') listener(state);
    }
  });
}
