import { network } from '@tests/support/network';

import { createSearchIndex } from '@/features/search/domain/station-search';

import { filterInterchanges, isTight } from './interchanges';

it.each([
  [20, 25, 25, true],
  [7, 10, 10, false],
  [8, 40, 10, true],
  [undefined, 10, 10, false],
])(
  'with a walk of %s and limits of %i and %i minutes, tight is %s',
  (walkMinutes, limitMinutes, returnLimitMinutes, expected) => {
    expect(isTight({ walkMinutes, limitMinutes, returnLimitMinutes })).toBe(
      expected
    );
  }
);

it.each([
  ['archway', 'archway-to-upper-holloway'],
  ['uper holloway', 'archway-to-upper-holloway'],
  ['BOWES', 'bounds-green-to-bowes-park'],
])('finds the pair for "%s"', (query, expectedId) => {
  expect(
    filterInterchanges(
      network.interchanges,
      createSearchIndex(network.stations),
      query
    ).map(({ id }) => id)
  ).toEqual([expectedId]);
});
