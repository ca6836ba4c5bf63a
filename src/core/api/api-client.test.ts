import axios, { AxiosError, CanceledError } from 'axios';

import { createApiClient } from './api-client';

jest.unmock('./api-client');

const adapter = jest.fn();
axios.defaults.adapter = adapter;

function createClient(options) {
  return createApiClient({ apiUrl: 'https://api.test', ...options });
}

function rejectRequests(code, response) {
  adapter.mockRejectedValue(
    new AxiosError('failed', code, undefined, undefined, response)
  );
}

async function captureRequest(operationId, input, options) {
  adapter.mockResolvedValue({ status: 200, data: {} });
  await createClient(options).call(operationId, input);
  return adapter.mock.lastCall[0];
}

test('sends the token as a Bearer header', async () => {
  const request = await captureRequest('getHealth', {}, { token: 'secret' });

  expect(request.headers.Authorization).toBe('Bearer secret');
});

test('escapes a path parameter', async () => {
  const request = await captureRequest('getSighting', {
    path: { id: '../me?x' },
  });

  expect(request.url).toBe('/sightings/..%2Fme%3Fx');
});

test.each(['changes', 'CHANGES', '.', '..', ''])(
  'rejects the path parameter "%s", which addresses another endpoint',
  async (id) => {
    await expect(
      captureRequest('getSighting', { path: { id } })
    ).rejects.toMatchObject({ code: 'not_found' });
  }
);

test('repeats a list parameter without brackets', async () => {
  const request = await captureRequest('listSightings', {
    query: { railroadId: [1, 2] },
  });

  expect(axios.getUri(request)).toBe(
    'https://api.test/sightings?railroadId=1&railroadId=2'
  );
});

test.each([
  [
    'a refusal',
    'ERR_BAD_REQUEST',
    { status: 404, data: { code: 'not_found' } },
    'not_found',
    false,
  ],
  [
    'a proxy error page',
    'ERR_BAD_RESPONSE',
    { status: 502, data: '<html>' },
    'internal_error',
    true,
  ],
  ['a lost connection', 'ERR_NETWORK', undefined, 'network_error', true],
])('classifies %s', async (_name, axiosCode, response, code, isTransient) => {
  rejectRequests(axiosCode, response);

  await expect(createClient().call('getHealth', {})).rejects.toMatchObject({
    code,
    isTransient,
  });
});

describe('a request that gets no response', () => {
  beforeEach(() =>
    adapter.mockImplementation(
      ({ signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', () => reject(new CanceledError()))
        )
    )
  );

  test('ends as a timeout', async () => {
    const call = createClient().call('getHealth', {}, { timeoutMs: 50 });

    await expect(call).rejects.toMatchObject({ code: 'timeout' });
  });

  test('is not reported when its caller aborts it', async () => {
    const onError = jest.fn();
    const controller = new AbortController();
    const call = createClient({ onError }).call('getHealth', {}, controller);

    controller.abort();

    await expect(call).rejects.toThrow();
    expect(onError).not.toHaveBeenCalled();
  });
});
