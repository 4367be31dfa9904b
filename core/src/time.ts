export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An instant together with the UTC offset that determines its clock time, day and month. */
export interface ZonedTime {
  epochMs: number;
  utcOffsetMin: number;
}

export function getSessionStart(session: { startedAt: string; utcOffsetMin: number }): ZonedTime {
  return { epochMs: Date.parse(session.startedAt), utcOffsetMin: session.utcOffsetMin };
}

/** Returns a timestamp whose UTC fields equal the wall-clock fields of `time`. */
export function toWallClockMs(time: ZonedTime): number {
  return time.epochMs + time.utcOffsetMin * MINUTE_MS;
}

/** Returns the wall-clock date of `time` as a count of days since 1970-01-01. */
export function getDayIndex(time: ZonedTime): number {
  return Math.floor(toWallClockMs(time) / DAY_MS);
}
