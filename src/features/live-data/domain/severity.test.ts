import { getSeverity } from './severity';

it('gives each of the 21 codes a level and its own rank', () => {
  const severities = Array.from({ length: 21 }, (_, code) => getSeverity(code));

  expect(severities.filter(({ level }) => level === 'unknown')).toEqual([]);
  expect(new Set(severities.map(({ rank }) => rank)).size).toBe(21);
});

it('ranks an unknown code ahead of good service', () => {
  expect(getSeverity(99).rank).toBeLessThan(getSeverity(10).rank);
});
