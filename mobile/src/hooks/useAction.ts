import { useRef, useState } from 'react';

import { showErrorToast } from '../components/ui/toast';
import { useAdapters } from '../context/appContexts';

export const DOUBLE_TAP_INTERVAL_MS = 400;

// A local save ends sooner, so it shows no spinner and causes no extra render.
const PENDING_DELAY_MS = 100;

interface Action<Arguments extends unknown[]> {
  run: (...args: Arguments) => void;
  isPending: boolean;
}

/**
 * Wraps an async handler so that a double tap runs it once and a rejection is shown. A handler
 * that resolves with false did nothing, so it can be run again at once.
 */
export function useAction<Arguments extends unknown[]>(
  handler: (...args: Arguments) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast,
): Action<Arguments> {
  const { clock } = useAdapters();
  const isLockedRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function releaseLock() {
    isLockedRef.current = false;
  }

  async function runHandler(args: Arguments) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    const cancelPending = clock.scheduleTimeout(() => setIsPending(true), PENDING_DELAY_MS);
    try {
      const result = await handler(...args);
      if (result === false) releaseLock();
      else clock.scheduleTimeout(releaseLock, DOUBLE_TAP_INTERVAL_MS);
    } catch (error) {
      releaseLock();
      onError(error);
    }
    cancelPending();
    setIsPending(false);
  }

  return { run: (...args) => void runHandler(args), isPending };
}
