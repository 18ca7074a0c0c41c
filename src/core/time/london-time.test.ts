import { assert, integer, property } from 'fast-check';

import {
  formatLondonTime,
  getLondonDayStartMs,
  parseLondonTime,
  toIsoTimestamp,
} from './london-time';

const minuteArbitrary = integer({
  min: Date.UTC(2020, 0) / 60_000,
  max: Date.UTC(2036, 0) / 60_000,
}).map((minutes) => minutes * 60_000);

it('agrees with the IANA time-zone database', () => {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/London',
    timeStyle: 'short',
  });

  assert(
    property(minuteArbitrary, (epochMs) =>
      expect(formatLondonTime(epochMs, 'time')).toBe(formatter.format(epochMs))
    )
  );
});

it.each([
  ['2027-03-28T00:59:00Z', '00:59'],
  ['2027-03-28T01:00:00Z', '02:00'],
  ['2027-10-31T00:59:00Z', '01:59'],
  ['2027-10-31T01:00:00Z', '01:00'],
])('formats %s beside a clock change as %s', (timestamp, expectedTime) => {
  expect(formatLondonTime(timestamp, 'time')).toBe(expectedTime);
});

it('parses what it formats', () => {
  assert(
    property(minuteArbitrary, (epochMs) => {
      const wallClockTime = `${formatLondonTime(epochMs, 'isoDate')}T${formatLondonTime(epochMs, 'time')}:00`;

      expect(parseLondonTime(wallClockTime, epochMs)).toBe(epochMs);
    })
  );
});

it('takes the second occurrence of a repeated time that would otherwise be in the past', () => {
  const epochMs = parseLondonTime(
    '2027-10-31T01:10:00',
    Date.parse('2027-10-31T00:50:00Z')
  );

  expect(toIsoTimestamp(epochMs)).toBe('2027-10-31T01:10:00.000Z');
});

it('finds the start of a day across a clock change', () => {
  expect(
    toIsoTimestamp(getLondonDayStartMs(Date.parse('2027-03-27T23:30:00Z'), 2))
  ).toBe('2027-03-28T23:00:00.000Z');
});
