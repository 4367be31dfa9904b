export interface Clock {
  getNowMs: () => number;
  /** Returns the device's UTC offset at `epochMs`, in minutes east of UTC. */
  getUtcOffsetMin: (epochMs: number) => number;
  /** Returns the function that cancels the timeout. */
  scheduleTimeout: (callback: () => void, delayMs: number) => () => void;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  // Subtracting from 0 avoids the -0 that negation gives in UTC.
  getUtcOffsetMin: (epochMs) => 0 - new Date(epochMs).getTimezoneOffset(),
  scheduleTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
