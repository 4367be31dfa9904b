import type { Connectivity } from '@dinkbook/mobile/src/platform/connectivity';

export const browserConnectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener('online', listener, { signal: subscription.signal });
    window.addEventListener('offline', listener, { signal: subscription.signal });
    return () => subscription.abort();
  },
};
