import { DAY_MS, HOUR_MS, toWallClockMs } from '@dinkbook/core';
import {
  applyPickerDate,
  setWallClock,
  toPickerDate,
} from '@dinkbook/mobile/src/components/session/pickerTime';
import { expect, test } from 'vitest';

const SUMMER_TIME_START_MS = Date.parse('2027-03-28T01:00:00Z');
const berlinClock = { getUtcOffsetMin: (epochMs) => (epochMs < SUMMER_TIME_START_MS ? 60 : 120) };
const losAngelesStart = { epochMs: Date.parse('2027-01-31T18:30:00-08:00'), utcOffsetMin: -480 };

test('the picker shows the clock time at the court, not the same instant in the device zone', () => {
  expect(toPickerDate(losAngelesStart, berlinClock)).toEqual(new Date('2027-01-31T18:30:00+01:00'));
});

test('a start in another time zone keeps its offset when it is edited', () => {
  expect(
    applyPickerDate(losAngelesStart, new Date('2027-01-31T19:30:00+01:00'), berlinClock),
  ).toEqual({
    epochMs: losAngelesStart.epochMs + HOUR_MS,
    utcOffsetMin: -480,
  });
});

test('moving a start across a clock change keeps its clock time', () => {
  const start = { epochMs: Date.parse('2027-03-28T09:00:00+02:00'), utcOffsetMin: 120 };
  expect(setWallClock(start, toWallClockMs(start) - DAY_MS, berlinClock)).toEqual({
    epochMs: Date.parse('2027-03-27T09:00:00+01:00'),
    utcOffsetMin: 60,
  });
});
