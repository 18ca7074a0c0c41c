import { getStation, network } from '@tests/support/network';

import { createNetwork } from '@/features/network/domain/network';

import { findToilets } from './toilet-search';

it('lists all 194 stations without filters', () => {
  expect(findToilets(network, [])).toHaveLength(194);
});

it('puts the nearest station first', () => {
  expect(findToilets(network, [], getStation('Epping'))[0]).toMatchObject({
    stationId: '940GZZLUEPG',
    distanceMetres: 0,
  });
});

it('requires one toilet to meet all of the filters', () => {
  const toilets = network.toilets.map((toilet, index) => ({
    ...toilet,
    accessible: index % 2 === 0,
    babyChange: index % 2 === 1,
  }));

  expect(
    findToilets(createNetwork({ ...network, toilets }), [
      'accessible',
      'babyChange',
    ])
  ).toEqual([]);
});

it('does not count an unknown side of the gates as inside', () => {
  const toilets = findToilets(network, ['insideGates']).flatMap(
    (result) => result.toilets
  );

  expect(new Set(toilets.map((toilet) => toilet.insideGates))).toEqual(
    new Set([true])
  );
});
