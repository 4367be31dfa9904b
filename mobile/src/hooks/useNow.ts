import { MINUTE_MS, type ZonedTime } from '@dinkbook/core';
import { useEffect, useState } from 'react';

import { useAdapters } from '../context/appContexts';
import type { Clock } from '../platform/clock';

export function readZonedNow(clock: Clock): ZonedTime {
  const epochMs = clock.getNowMs();
  return { epochMs, utcOffsetMin: clock.getUtcOffsetMin(epochMs) };
}

/** Returns the current time, refreshed on each minute boundary and on return to the foreground. */
export function useNow(): ZonedTime {
  const { clock, appLifecycle } = useAdapters();
  const [now, setNow] = useState(() => readZonedNow(clock));
  useEffect(() => {
    const delayMs = MINUTE_MS - (now.epochMs % MINUTE_MS);
    return clock.scheduleTimeout(() => setNow(readZonedNow(clock)), delayMs);
  }, [clock, now]);
  useEffect(() => appLifecycle.subscribe(() => setNow(readZonedNow(clock))), [appLifecycle, clock]);
  return now;
}
