import { delay } from 'es-toolkit';
import * as Network from 'expo-network';

import { network } from './network';

jest.mock('expo-network');
const sdk = jest.mocked(Network);
const remove = jest.fn();

function emitState(state: Network.NetworkState) {
  sdk.addNetworkStateListener.mock.lastCall?.[0](state);
}

beforeEach(() => {
  sdk.addNetworkStateListener.mockReturnValue({ remove });
  sdk.getNetworkStateAsync.mockResolvedValue({ isConnected: true });
});

test('reports the current state, then each change', async () => {
  const states: boolean[] = [];
  network.subscribe((isConnected) => states.push(isConnected));
  await delay(0);

  emitState({ isConnected: false });

  expect(states).toEqual([true, false]);
});

test('ignores an initial state that arrives after a change', async () => {
  const states: boolean[] = [];
  network.subscribe((isConnected) => states.push(isConnected));

  emitState({ isConnected: false });
  await delay(0);

  expect(states).toEqual([false]);
});

test('counts an unknown state as connected', async () => {
  sdk.getNetworkStateAsync.mockResolvedValue({});
  const listener = jest.fn();

  network.subscribe(listener);
  await delay(0);

  expect(listener).toHaveBeenCalledWith(true);
});

test('removes the native listener on unsubscribe', () => {
  network.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('does not report an unchanged state again', async () => {
  const listener = jest.fn();
  network.subscribe(listener);
  await delay(0);

  emitState({ isConnected: true });

  expect(listener).toHaveBeenCalledTimes(1);
});
