import {
  createLineStatus,
  createNotice,
  createOutage,
} from '@dev/fakes/fixtures';
import { findRouteFaults } from '@tests/support/find-route-faults';
import {
  createContext,
  getStation,
  network,
  NOW_MS,
} from '@tests/support/network';
import {
  array,
  assert,
  constantFrom,
  property,
  shuffledSubarray,
} from 'fast-check';

import { checkJourney } from '../check-journey';
import { createRoutingGraph } from './create-routing-graph';
import { planOnDevice } from './plan-on-device';

const KINGS_CROSS = "King's Cross St Pancras";
const STEP_FREE = { timeMs: NOW_MS, accessLevel: 'platform' };
const STANDARD = { timeMs: NOW_MS };

function planJourney(fromName, toName, inputs = {}, options = STEP_FREE) {
  return planOnDevice(createRoutingGraph(createContext(inputs), options), {
    fromStationId: getStation(fromName).id,
    toStationId: getStation(toName).id,
  });
}

const describeLegs = (itinerary) =>
  itinerary.legs.map((leg) => `${leg.lineId ?? leg.mode} to ${leg.toName}`);

it('takes the direct train from Morden to Borough', () => {
  expect(
    planJourney('Morden', 'Borough').itineraries.map(describeLegs)
  ).toEqual([['northern to Borough']]);
});

it('reaches Borough from the north on a northbound train', () => {
  const [{ legs }] = planJourney(KINGS_CROSS, 'Borough').itineraries;

  expect(
    [legs.at(-1).fromName, ...legs.at(-1).stops.map(({ name }) => name)].at(-2)
  ).toBe('Elephant & Castle');
});

it.each([
  ['Borough', 'Morden', 'Elephant & Castle'],
  ['Euston Square', KINGS_CROSS, KINGS_CROSS],
  ['West Brompton', 'Wimbledon', 'Fulham Broadway'],
  ['Hatch End', 'Euston', 'Headstone Lane'],
])(
  'goes from %s to %s without boarding towards %s',
  (fromName, toName, directNextStop) => {
    const [itinerary] = planJourney(fromName, toName).itineraries;

    expect(itinerary.legs[0].stops[0].name).not.toBe(directNextStop);
    expect(checkJourney(createContext(), itinerary, STEP_FREE).verdict).toBe(
      'confirmed'
    );
  }
);

it('boards the direct train in standard mode', () => {
  expect(
    describeLegs(planJourney('Borough', 'Morden', {}, STANDARD).itineraries[0])
  ).toEqual(['northern to Morden']);
});

it('changes between two branches of one line', () => {
  expect(
    describeLegs(
      planJourney('Edgware', 'High Barnet', {}, STANDARD).itineraries[0]
    )
  ).toEqual(['northern to Camden Town', 'northern to High Barnet']);
});

it('does not rely on a peak-only through train', () => {
  expect(
    planJourney('Morden', 'Goodge Street', {}, STANDARD).itineraries.filter(
      ({ legs }) => legs.length === 1
    )
  ).toEqual([]);
});

it('adds the route with fewest changes when the fastest has more', () => {
  const [fastest, simplest] = planJourney(
    'Ealing Broadway',
    'Upminster',
    {},
    STANDARD
  ).itineraries;

  expect(describeLegs(simplest)).toEqual(['district to Upminster']);
  expect(fastest.durationMinutes).toBeLessThan(simplest.durationMinutes);
});

it('connects every station in standard mode', () => {
  const graph = createRoutingGraph(createContext(), STANDARD);
  const pairs = network.stations
    .filter(({ id }) => id !== 'HUBBAN')
    .flatMap(({ id }) => [
      { fromStationId: id, toStationId: 'HUBBAN' },
      { fromStationId: 'HUBBAN', toStationId: id },
    ]);

  expect(
    pairs.filter((pair) => planOnDevice(graph, pair).status !== 'found')
  ).toEqual([]);
});

it('does not change at a closed station', () => {
  const notices = [
    createNotice({
      stationId: '940GZZLUGPK',
      message: 'Closed',
      isClosure: true,
      period: { from: '2027-01-13T05:00:00Z' },
    }),
  ];

  expect(
    planJourney(
      'Brixton',
      'Knightsbridge',
      { notices },
      STANDARD
    ).itineraries.flatMap(describeLegs)
  ).not.toContain('victoria to Green Park');
});

describe('with no route', () => {
  it('names an origin that has lost its access, and the nearest station that works', () => {
    const plan = planJourney('Bermondsey', 'Stratford', {
      outages: [
        createOutage(getStation('Bermondsey').lifts.map(({ id }) => id)),
      ],
    });

    expect(plan).toMatchObject({
      blocker: 'from',
      suggestion: { endpoint: 'from', stationId: 'HUBZCW' },
    });
  });

  it('names a destination that is never step-free', () => {
    expect(planJourney('Brixton', 'Oxford Circus')).toMatchObject({
      blocker: 'to',
      suggestion: { endpoint: 'to', stationId: 'HUBBDS' },
    });
  });

  it('names a closed line, and a station on another line', () => {
    const lineStatuses = [
      createLineStatus({
        lineId: 'victoria',
        severity: 2,
        section: 'wholeLine',
      }),
    ];

    expect(
      planJourney('Brixton', 'Stratford', { lineStatuses }, STANDARD)
    ).toMatchObject({
      blocker: 'connection',
      closedLineIds: ['victoria'],
      suggestion: {
        endpoint: 'from',
        stationId: getStation('Clapham North').id,
      },
    });
  });
});

it('returns only routes that an independent check accepts', () => {
  const stationIds = network.stations
    .filter(({ stepFreeRating }) => stepFreeRating !== 'none')
    .map(({ id }) => id);
  const outLiftIdsArbitrary = shuffledSubarray(
    network.lifts.map(({ id }) => id),
    { minLength: 20, maxLength: 60 }
  );
  const closureArbitrary = constantFrom(
    ...network.lines.flatMap((line) =>
      line.hops.map((closedHop) => ({ lineId: line.id, closedHop }))
    )
  );
  const pairsArbitrary = array(
    shuffledSubarray(stationIds, { minLength: 2, maxLength: 2 }),
    { minLength: 15, maxLength: 15 }
  );
  let routeCount = 0;

  assert(
    property(
      outLiftIdsArbitrary,
      closureArbitrary,
      pairsArbitrary,
      (outLiftIds, { lineId, closedHop }, pairs) => {
        const lineStatuses = [
          createLineStatus({
            lineId,
            severity: 3,
            section: [[closedHop.fromStationId, closedHop.toStationId]],
          }),
        ];
        const graph = createRoutingGraph(
          createContext({
            outages: outLiftIds.map((id) => createOutage([id])),
            lineStatuses,
          }),
          STEP_FREE
        );

        for (const [fromStationId, toStationId] of pairs) {
          for (const itinerary of planOnDevice(graph, {
            fromStationId,
            toStationId,
          }).itineraries ?? []) {
            routeCount += 1;
            expect(
              findRouteFaults(itinerary, {
                fromStationId,
                toStationId,
                outLiftIds,
                closedHop,
              })
            ).toEqual([]);
          }
        }
      }
    ),
    { numRuns: 30 }
  );

  expect(routeCount).toBeGreaterThan(300);
});
