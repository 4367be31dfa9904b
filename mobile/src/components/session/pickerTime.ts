import { MINUTE_MS, toWallClockMs, type ZonedTime } from '@dinkbook/core';

import type { Clock } from '../../platform/clock';

function toDeviceTime(wallClockMs: number, clock: Clock): ZonedTime {
  // The offset depends on the instant, so a first estimate of the instant selects it.
  const estimateMs = wallClockMs - clock.getUtcOffsetMin(wallClockMs) * MINUTE_MS;
  const utcOffsetMin = clock.getUtcOffsetMin(estimateMs);
  return { epochMs: wallClockMs - utcOffsetMin * MINUTE_MS, utcOffsetMin };
}

/** Moves `start` to another clock time. A start in another time zone keeps that zone's offset. */
export function setWallClock(start: ZonedTime, wallClockMs: number, clock: Clock): ZonedTime {
  const { epochMs, utcOffsetMin } = start;
  if (utcOffsetMin === clock.getUtcOffsetMin(epochMs)) return toDeviceTime(wallClockMs, clock);
  return { epochMs: wallClockMs - utcOffsetMin * MINUTE_MS, utcOffsetMin };
}

/** Returns the Date that the picker, which uses the device's zone, shows as the court's clock time. */
export function toPickerDate(start: ZonedTime, clock: Clock): Date {
  return new Date(toDeviceTime(toWallClockMs(start), clock).epochMs);
}

export function applyPickerDate(start: ZonedTime, date: Date, clock: Clock): ZonedTime {
  const epochMs = date.getTime();
  const wallClockMs = toWallClockMs({ epochMs, utcOffsetMin: clock.getUtcOffsetMin(epochMs) });
  return setWallClock(start, wallClockMs, clock);
}
