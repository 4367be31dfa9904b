import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** An unknown state counts as online. */
  isOnline: () => boolean;
  /** Calls `listener` on each change and returns the function that unsubscribes it. */
  subscribe: (listener: () => void) => () => void;
}

/** Call it once, before anything else subscribes to NetInfo: `configure` drops earlier listeners. */
export function createDeviceConnectivity(apiUrl: string): Connectivity {
  const listeners = new Set<() => void>();
  let isOnline = true;

  // By default NetInfo polls a Google address on iOS, and trusts the system's probe on Android.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz`, useNativeReachability: false });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== wasOnline) listeners.forEach((listener) => listener());
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
