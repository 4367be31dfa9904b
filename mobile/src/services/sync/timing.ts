import { MINUTE_MS, SECOND_MS } from '@dinkbook/core';

/** Three frames, in which the screen paints a save before any network work starts. */
export const SYNC_START_DELAY_MS = 50;
export const POLL_INTERVAL_MS = 20 * SECOND_MS;
export const LIVE_POLL_INTERVAL_MS = 3 * SECOND_MS;

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;
const FIRST_REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

/** `failureCount` counts consecutive failures from 1. `retryAfterMs` is the server's own minimum. */
export function getRetryDelayMs(failureCount: number, retryAfterMs: number): number {
  const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  return Math.min(Math.max(backoffMs, retryAfterMs), MAX_RETRY_DELAY_MS);
}

/** Short at first, to detect a dead connection; then longer, so a full page fits a weak signal. */
export function getRequestTimeoutMs(failureCount: number): number {
  return Math.min(FIRST_REQUEST_TIMEOUT_MS * 2 ** failureCount, MAX_REQUEST_TIMEOUT_MS);
}
