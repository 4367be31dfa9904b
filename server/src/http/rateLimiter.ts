import { SECOND_MS } from '@dinkbook/core';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { hashSecret } from '../accounts/secrets';
import type { Database } from '../db/database';
import { queryRows } from '../db/queries';
import { RetryableError } from './errors';

export interface RateLimit {
  /** Distinguishes this limit's counters from those of other limits. */
  name: string;
  maxCount: number;
  windowMs: number;
  /** Shown to the user. */
  message: string;
}

/** Each call takes a connection of its own, so none may be made inside a transaction. */
export interface RateLimiter {
  /** Throws a 429 RetryableError, and counts nothing, when `count` would exceed the limit. */
  consumeQuota: (key: string, count?: number) => Promise<void>;
  refundQuota: (key: string, count?: number) => Promise<void>;
}

/** Counts in PostgreSQL, so the limit holds across server processes. Keys are stored hashed. */
export function createRateLimiter(database: Database, limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.sequelize,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowMs / SECOND_MS,
  });

  async function refundQuota(key: string, count = 1): Promise<void> {
    await limiter.reward(hashSecret(key), count);
  }

  async function consumeQuota(key: string, count = 1): Promise<void> {
    try {
      await limiter.consume(hashSecret(key), count);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      await refundQuota(key, count);
      const body = { error: 'rate_limited', message: limit.message };
      throw new RetryableError(429, body, Math.ceil(rejection.msBeforeNext / SECOND_MS));
    }
  }

  return { consumeQuota, refundQuota };
}

export async function deleteExpiredCounters(database: Database, nowMs: number): Promise<void> {
  await queryRows({ database }, 'DELETE FROM rate_limits WHERE expire < $nowMs', { nowMs });
}
