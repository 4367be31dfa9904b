export interface Connectivity {
  /** An unknown state counts as online. */
  isOnline: () => boolean;
  /** Calls `listener` on each change and returns the function that unsubscribes it. */
  subscribe: (listener: () => void) => () => void;
}
