import { formatClockTime, formatDay, formatDuration } from '@dinkbook/mobile/src/format/dates';
import { parseTypedNumber } from '@dinkbook/mobile/src/format/numbers';
import { filterByName } from '@dinkbook/mobile/src/format/search';
import { expect, test } from 'vitest';

const createTime = (isoText: string, utcOffsetMin = 0) => ({
  epochMs: Date.parse(isoText),
  utcOffsetMin,
});

test.each([
  ['2027-01-08T00:00:00Z', 'Today'],
  ['2027-01-07T23:59:00Z', 'Yesterday'],
  ['2027-01-02T12:00:00Z', 'Sat'],
  ['2027-01-01T12:00:00Z', 'Jan 1'],
  ['2026-12-31T12:00:00Z', 'Dec 31, 2026'],
])('%s is shown as "%s" on 8 January 2027', (isoText, expected) => {
  expect(formatDay(createTime(isoText), createTime('2027-01-08T09:00:00Z'))).toBe(expected);
});

test.each([
  [false, '6:30 PM'],
  [true, '18:30'],
])('with uses24HourClock %s the clock time at the court is "%s"', (uses24HourClock, expected) => {
  expect(formatClockTime(createTime('2027-02-01T02:30:00Z', -480), uses24HourClock)).toBe(expected);
});

test.each([
  [55, '55 min'],
  [60, '1 h'],
  [90, '1 h 30 min'],
])('%d minutes are shown as "%s"', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

test.each([
  [' 11 ', 11],
  ['07', 7],
  ['１１', 11],
  ['7,5', 7.5],
  ['−1', -1],
  ['  ', null],
  ['1e1', NaN],
  ['0x10', NaN],
  ['eleven', NaN],
])('the typed text "%s" parses to %s', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

test('a name search ignores case, accents and surrounding spaces', () => {
  expect(filterByName(['José', 'Dana'], ' JOSE ', (name) => name)).toEqual(['José']);
});
