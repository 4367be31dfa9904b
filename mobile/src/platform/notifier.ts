export interface Notifier {
  register: () => Promise<void>;
  /** Returns the function that unsubscribes `handler`. */
  onMessage: (handler: () => void) => () => void;
}
