import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

import { DAY_MS, HOUR_MS } from './durations';

const MARCH = 2;
const OCTOBER = 9;

const PATTERNS = {
  time: 'HH:mm',
  day: 'EEE d MMM',
  longDay: 'EEEE d MMMM',
  dayAndTime: 'EEE d MMM, HH:mm',
  longDate: 'd MMMM yyyy',
  isoDate: 'yyyy-MM-dd',
  compactDate: 'yyyyMMdd',
  compactTime: 'HHmm',
} as const;

/** Returns 01:00 UTC on the last Sunday of a month. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastDayMs = Date.UTC(year, monthIndex + 1, 0, 1);
  return lastDayMs - new Date(lastDayMs).getUTCDay() * DAY_MS;
}

/**
 * Applies the Summer Time Order 2002. Time-zone libraries read the offset from
 * `Intl` features that Hermes provides only through polyfills.
 */
function getLondonOffsetMs(epochMs: number): number {
  const year = new Date(epochMs).getUTCFullYear();
  const isSummerTime =
    epochMs >= getClockChangeMs(year, MARCH) &&
    epochMs < getClockChangeMs(year, OCTOBER);
  return isSummerTime ? HOUR_MS : 0;
}

/** Formats an epoch time or ISO timestamp in Europe/London, whatever the device's time zone. */
export function formatLondonTime(
  instant: number | string,
  pattern: keyof typeof PATTERNS
): string {
  const epochMs = new Date(instant).getTime();
  return format(
    new UTCDateMini(epochMs + getLondonOffsetMs(epochMs)),
    PATTERNS[pattern]
  );
}

/**
 * Converts a London wall-clock time such as "2026-10-23T19:57:00" to epoch time.
 * In the hour that repeats in October, it takes the first occurrence that is
 * not before `notBeforeMs`.
 */
export function parseLondonTime(
  wallClockTime: string,
  notBeforeMs = -Infinity
): number {
  const winterTimeMs = Date.parse(`${wallClockTime}Z`);
  const summerTimeMs = winterTimeMs - HOUR_MS;
  if (getLondonOffsetMs(summerTimeMs) === 0) return winterTimeMs;
  const isRepeatedHour = getLondonOffsetMs(winterTimeMs) === 0;
  return isRepeatedHour && summerTimeMs < notBeforeMs
    ? winterTimeMs
    : summerTimeMs;
}

/** Returns the London midnight that starts the day `dayOffset` days after `epochMs`. */
export function getLondonDayStartMs(epochMs: number, dayOffset = 0): number {
  const middayMs =
    Date.parse(`${formatLondonTime(epochMs, 'isoDate')}T12:00:00Z`) +
    dayOffset * DAY_MS;
  return parseLondonTime(`${formatLondonTime(middayMs, 'isoDate')}T00:00:00`);
}

export function toIsoTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
