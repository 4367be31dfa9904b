import { getDayIndex, MONTHS_PER_YEAR, toWallClockMs, type ZonedTime } from '@dinkbook/core';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const MINUTES_PER_HOUR = 60;
const DAYS_PER_WEEK = 7;

export function toWallClock(time: ZonedTime) {
  return dayjs.utc(toWallClockMs(time));
}

function formatCalendarDate(time: ZonedTime, now: ZonedTime): string {
  const date = toWallClock(time);
  return date.format(date.year() === toWallClock(now).year() ? 'MMM D' : 'MMM D, YYYY');
}

/** "Today", "Yesterday", "Tue" within the last week, else "Jan 14" or "Jan 14, 2025". */
export function formatDay(time: ZonedTime, now: ZonedTime, weekdayFormat = 'ddd'): string {
  const daysAgo = getDayIndex(now) - getDayIndex(time);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo > 1 && daysAgo < DAYS_PER_WEEK) return toWallClock(time).format(weekdayFormat);
  return formatCalendarDate(time, now);
}

/** The day as the end of a sentence: "today", "yesterday", "on Tuesday" or "on Jan 14". */
export function formatDayInSentence(time: ZonedTime, now: ZonedTime): string {
  const day = formatDay(time, now, 'dddd');
  return day === 'Today' || day === 'Yesterday' ? day.toLowerCase() : `on ${day}`;
}

export function formatFullDate(time: ZonedTime): string {
  return toWallClock(time).format('ddd, MMM D, YYYY');
}

export function formatClockTime(time: ZonedTime, uses24HourClock: boolean): string {
  return toWallClock(time).format(uses24HourClock ? 'HH:mm' : 'h:mm A');
}

/** Formats `year * 12 + month` with a Day.js format string. */
export function formatMonth(monthIndex: number, format: string): string {
  return dayjs
    .utc(Date.UTC(Math.floor(monthIndex / MONTHS_PER_YEAR), monthIndex % MONTHS_PER_YEAR))
    .format(format);
}

/** "55 min", "1 h" or "1 h 30 min". */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
  const minutes = durationMin % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
