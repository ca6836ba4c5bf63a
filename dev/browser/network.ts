import type { NetworkService } from '@/core/services/app-services';

export const network: NetworkService = {
  subscribe: (listener) => {
    const reportState = (): void => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', reportState, {
      signal: controller.signal,
    });
    window.addEventListener('offline', reportState, {
      signal: controller.signal,
    });
    reportState();
    return () => controller.abort();
  },
};
