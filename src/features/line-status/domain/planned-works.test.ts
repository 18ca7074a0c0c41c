import { createLineStatus } from '@dev/fakes/fixtures';
import { NOW_MS } from '@tests/support/network';

import { formatLondonTime } from '@/core/time/london-time';

import { groupWorksByDay } from './planned-works';

function getDays(from, to, fields) {
  const status = createLineStatus({
    lineId: 'district',
    severity: 5,
    periods: [{ from, to }],
    ...fields,
  });
  return groupWorksByDay([status], NOW_MS).map((day) =>
    formatLondonTime(day.dayStartMs, 'day')
  );
}

it('lists a weekend closure that ends after midnight under Saturday and Sunday only', () => {
  expect(getDays('2027-01-16T04:30:00Z', '2027-01-18T01:29:00Z')).toEqual([
    'Sat 16 Jan',
    'Sun 17 Jan',
  ]);
});

it('covers 14 days', () => {
  expect(getDays('2027-01-01T04:30:00Z', '2027-03-01T01:29:00Z')).toHaveLength(
    14
  );
});

it('includes a strike notice', () => {
  expect(
    getDays('2027-01-14T05:00:00Z', '2027-01-14T23:00:00Z', { severity: 0 })
  ).toEqual(['Thu 14 Jan']);
});

it('leaves out real-time statuses', () => {
  expect(
    getDays('2027-01-13T11:00:00Z', undefined, { isRealTime: true })
  ).toEqual([]);
});
