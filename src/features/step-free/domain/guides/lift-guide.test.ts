import { createOutage } from '@dev/fakes/fixtures';
import { createContext, getStation, network } from '@tests/support/network';
import {
  assert,
  constant,
  constantFrom,
  nat,
  property,
  record,
  subarray,
} from 'fast-check';

import { findPath } from '@/features/network/domain/station-graph';

import { describePath } from './guide-steps';
import { getLiftGuide } from './lift-guide';
import { getRouteId, parseRouteId } from './route-id';

function createGuide(stationName, routeId, outLiftIds = []) {
  const station = getStation(stationName);
  const context = createContext({
    outages: outLiftIds.map((liftId) => createOutage([liftId])),
  });
  return getLiftGuide(context, station, parseRouteId(station, routeId));
}

function getAllEnds(station) {
  const indexes = [...station.usualPaths.keys()];
  return indexes.flatMap((from) =>
    indexes.filter((to) => to !== from).map((to) => ({ from, to }))
  );
}

const getStepTexts = (route) => route.steps.map((step) => step.text);

it('names the entrance, each lift with its direction, and the platform', () => {
  expect(
    getStepTexts(
      createGuide('Brixton', 'street-to-victoria-northbound-1').currentRoute
    )
  ).toEqual([
    'Enter from Brixton Road',
    'Take Lift 1 down',
    'Take Lift 2 down',
    'Go to northbound platform 1',
  ]);
});

it('leads out of the station and back in for a change by the street', () => {
  const { currentRoute } = createGuide(
    'South Acton',
    'mildmay-westbound-1-to-mildmay-eastbound-2'
  );

  expect(getStepTexts(currentRoute).slice(1, 3)).toEqual([
    'Exit to Kingswood Terrace',
    'Enter from Palmerston Road',
  ]);
});

it('gives the length of a long change', () => {
  expect(
    createGuide('South Acton', 'mildmay-westbound-1-to-mildmay-eastbound-2')
      .currentRoute.restrictions
  ).toEqual([{ kind: 'longChange', lengthMetres: 1300 }]);
});

it.each([
  [
    'London City Airport',
    'street-to-dlr-southbound-1',
    'HUBLCY-Lift-1',
    ['HUBLCY-Lift-2'],
  ],
  [
    'Caledonian Road',
    'street-to-piccadilly-eastbound-1',
    '940GZZLUCAR-Lift-3',
    ['940GZZLUCAR-Lift-4'],
  ],
])(
  'offers the parallel lift at %s',
  (stationName, routeId, outLiftId, expectedLiftIds) => {
    expect(
      createGuide(stationName, routeId, [outLiftId]).currentRoute.liftIds
    ).toEqual(expectedLiftIds);
  }
);

it('offers the ramp at Romford', () => {
  const { currentRoute, blockedRoute } = createGuide(
    'Romford',
    'street-to-elizabeth-westbound-4',
    ['910GROMFORD-Lift-2']
  );

  expect(blockedRoute.liftIds).toEqual(['910GROMFORD-Lift-2']);
  expect(getStepTexts(currentRoute)).toContain('Take the ramp up');
});

it('names the nearest step-free station on the same line if there is no alternative', () => {
  const guide = createGuide('Canada Water', 'street-to-jubilee-westbound-1', [
    'HUBZCW-Lift-4',
  ]);

  expect([guide.currentRoute, guide.nearestStation.name]).toEqual([
    undefined,
    'Bermondsey',
  ]);
});

it('skips a nearer station whose own lift is out', () => {
  const outLiftIds = [
    'HUBZCW-Lift-4',
    ...getStation('Bermondsey').lifts.map(({ id }) => id),
  ];

  expect(
    createGuide('Canada Water', 'street-to-jubilee-westbound-1', outLiftIds)
      .nearestStation.name
  ).toBe('Canary Wharf');
});

it.each([
  ['northbound-1', 'Borough'],
  ['southbound-2', 'Bank'],
])(
  'names a station that is step-free in the direction of %s',
  (platformSlug, expectedName) => {
    expect(
      createGuide('London Bridge', `street-to-northern-${platformSlug}`, [
        'HUBLBG-Lift-4',
      ]).nearestStation.name
    ).toBe(expectedName);
  }
);

it('gives every route of every station its own id', () => {
  const ambiguousStations = network.stations.filter((station) =>
    getAllEnds(station).some(
      (ends) =>
        JSON.stringify(parseRouteId(station, getRouteId(station, ends))) !==
        JSON.stringify(ends)
    )
  );

  expect(ambiguousStations.map(({ name }) => name)).toEqual([]);
});

it('puts no raw area code in any step of any station', () => {
  const nameWords = [
    ...network.lines,
    ...network.lifts,
    ...network.entrances,
  ].flatMap(({ name = '' }) => name.split(' '));
  const sentenceWords =
    `Enter Exit Take Start Go Continue To to from near on the this This change continues along and up down Step-free entrance station street level
    lift ramp stairs escalator ticket hall upper middle lower concourse footbridge subway mezzanine National Rail line lines platform platforms
    northbound southbound eastbound westbound`.split(/\s+/);
  const allowedWords = new Set(['', ...nameWords, ...sentenceWords]);

  const steps = network.stations.flatMap((station) =>
    [station.graph, station.footpathGraph ?? station.graph].flatMap((graph) =>
      getAllEnds(station)
        .map((ends) => findPath(graph, ends))
        .filter(Boolean)
        .flatMap((path) => describePath({ network, station, graph }, path))
    )
  );

  const words = new Set(
    steps.flatMap(({ text, detail }) => `${text} ${detail}`.split(/,? /))
  );
  expect(
    [...words].filter(
      (word) => !allowedWords.has(word) && !/^−?\d+[AB]?$/.test(word)
    )
  ).toEqual([]);
});

it('never routes through a lift that is out', () => {
  const caseArbitrary = constantFrom(
    ...network.stations.filter(({ lifts }) => lifts.length > 2)
  ).chain((station) =>
    record({
      station: constant(station),
      outLiftIds: subarray(
        station.lifts.map(({ id }) => id),
        { minLength: 1, maxLength: 3 }
      ),
      seed: nat(),
    })
  );

  assert(
    property(caseArbitrary, ({ station, outLiftIds, seed }) => {
      const allEnds = getAllEnds(station);

      const { currentRoute } = getLiftGuide(
        createContext({ outages: [createOutage(outLiftIds)] }),
        station,
        allEnds[seed % allEnds.length]
      );

      expect(
        (currentRoute?.steps ?? []).filter((step) =>
          outLiftIds.includes(step.liftId)
        )
      ).toEqual([]);
    }),
    { numRuns: 1000 }
  );
});
