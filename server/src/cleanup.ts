import { HOUR_MS } from '@dinkbook/core';

import { deleteExpiredCodes } from './accounts/codes';
import type { ServerDependencies } from './dependencies';
import { deleteExpiredCounters } from './http/rateLimiter';
import { describeError } from './logger';

type CleanupDependencies = Pick<ServerDependencies, 'database' | 'clock' | 'logger'>;

async function deleteExpiredRows({ database, clock, logger }: CleanupDependencies): Promise<void> {
  try {
    await deleteExpiredCodes(database, clock.getNowMs());
    await deleteExpiredCounters(database, clock.getNowMs());
  } catch (error) {
    logger.error({ error: describeError(error) }, 'cleanup failed');
  }
}

/** Deletes expired codes and counters now, then hourly until the returned function is called. */
export async function startCleanup(dependencies: CleanupDependencies): Promise<() => void> {
  await deleteExpiredRows(dependencies);
  const interval = setInterval(() => void deleteExpiredRows(dependencies), HOUR_MS);
  return () => clearInterval(interval);
}
