import axios, { type AxiosInstance, isAxiosError } from 'axios';

import { getServerUrl } from './environment';

/** A client of the test server, whose errors include the response body. */
export function createApiClient(token?: string): AxiosInstance {
  const client = axios.create({
    baseURL: getServerUrl('api'),
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    paramsSerializer: { indexes: null },
    proxy: false,
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error) || !error.response) throw error;
    const { config, status, data } = error.response;
    throw new Error(
      `${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`
    );
  });
  return client;
}
