import { AppState } from 'react-native';

export interface AppLifecycle {
  isInForeground: () => boolean;
  /** Calls `listener` on each change and returns the function that unsubscribes it. */
  subscribe: (listener: () => void) => () => void;
}

export const deviceAppLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
