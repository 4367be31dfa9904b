interface Timeout {
  dueMs: number;
  callback: () => void;
}

/** A clock for the server and the app that moves only when `advanceTime` is called. */
export function createManualClock({ nowMs = Date.now(), utcOffsetMin = 0 } = {}) {
  const timeouts = new Set<Timeout>();
  const getSortedTimeouts = () => [...timeouts].sort((left, right) => left.dueMs - right.dueMs);

  return {
    getNowMs: () => nowMs,
    getUtcOffsetMin: (_epochMs: number) => utcOffsetMin,
    scheduleTimeout(callback: () => void, delayMs: number) {
      const timeout = { dueMs: nowMs + Math.max(delayMs, 0), callback };
      timeouts.add(timeout);
      return () => void timeouts.delete(timeout);
    },
    /** Returns the time left on each pending timeout, shortest first. */
    getPendingDelaysMs: () => getSortedTimeouts().map(({ dueMs }) => dueMs - nowMs),
    /** Runs the timeouts that fall due, in order, without awaiting the work that they start. */
    advanceTime(durationMs: number) {
      const endMs = nowMs + durationMs;
      let [timeout] = getSortedTimeouts();
      while (timeout && timeout.dueMs <= endMs) {
        timeouts.delete(timeout);
        nowMs = timeout.dueMs;
        timeout.callback();
        [timeout] = getSortedTimeouts();
      }
      nowMs = endMs;
    },
  };
}
