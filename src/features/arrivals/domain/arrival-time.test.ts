import { getArrivalTime } from './arrival-time';

const SUMMER_NOON_MS = Date.parse('2027-07-01T11:00:00Z');

it.each([
  [59, 'fresh', { kind: 'due' }],
  [-20, 'fresh', { kind: 'due' }],
  [60, 'fresh', { kind: 'countdown', minutes: 1 }],
  [179, 'ageing', { kind: 'countdown', minutes: 2 }],
  [-120, 'ageing', { kind: 'clock', time: '11:58' }],
  [300, 'stale', { kind: 'clock', time: '12:05' }],
])(
  'shows a train %i seconds away in %s data as %j',
  (seconds, freshness, expectedTime) => {
    const arrival = {
      status: 'running',
      expected: new Date(SUMMER_NOON_MS + seconds * 1000).toISOString(),
    };

    expect(getArrivalTime(arrival, SUMMER_NOON_MS, freshness)).toEqual(
      expectedTime
    );
  }
);
