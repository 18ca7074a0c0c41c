import { createOutage } from '@dev/fakes/fixtures';
import { createMemoryStorage } from '@dev/fakes/storage';
import { createContext, network } from '@tests/support/network';
import { listRecordings, readRecording } from '@tests/support/recordings';
import { createStubbedTfl } from '@tests/support/tfl';

import { getJourneyResults } from '@/features/journeys/domain/journey-results';
import { createRoutingGraph } from '@/features/journeys/domain/router/create-routing-graph';
import { planOnDevice } from '@/features/journeys/domain/router/plan-on-device';
import { createLiveData } from '@/features/live-data/data/live-data';

import { replayRecording } from './replay';

const REQUEST = {
  fromStationId: 'HUBKGX',
  toStationId: '940GZZLUGPK',
  timeMs: 0,
  timeIs: 'departing',
};
const KINGS_CROSS_RECORDING = 'journeys/kings-cross-to-green-park-step-free';

const loadItineraries = (prefix) =>
  replayRecording(prefix, 'getJourneys', REQUEST);

async function loadStepFreeResults(prefix, inputs) {
  return getJourneyResults(
    createContext(inputs),
    await loadItineraries(prefix),
    { ...REQUEST, accessLevel: 'platform' }
  );
}

it.each(listRecordings('journeys/'))(
  'resolves the platforms of every rail leg in %s',
  async (path) => {
    const { shown } = getJourneyResults(
      createContext(),
      await loadItineraries(path),
      REQUEST
    );

    expect(shown).toHaveLength(readRecording(path).journeys.length);
    expect(
      shown
        .flatMap(({ legs }) => legs)
        .filter(
          (leg) =>
            leg.lineId &&
            !(
              leg.departure?.platformIds.length &&
              leg.arrival?.platformIds.length
            )
        )
    ).toEqual([]);
  }
);

it('hides all three journeys that board the Jubilee line at Canary Wharf', async () => {
  const liftReport = await replayRecording('lifts/2026-10-20', 'getLiftStates');

  const { hidden } = await loadStepFreeResults('journeys/canary-wharf', {
    liftReport,
  });

  expect(hidden.map(({ issues }) => issues[0])).toEqual(
    Array(3).fill({ reason: 'liftOut', stationName: 'Canary Wharf' })
  );
});

it('lists lifts at both stations although the response names none', async () => {
  const { shown } = await loadStepFreeResults(KINGS_CROSS_RECORDING);

  expect(
    new Set(
      shown[0].legs
        .flatMap((leg) => leg.liftIds)
        .map((id) => network.getLift(id).stationId)
    )
  ).toEqual(new Set(['HUBKGX', '940GZZLUGPK']));
});

it('uses Lift 6 at Green Park when Lift 5 is out', async () => {
  const { shown } = await loadStepFreeResults(KINGS_CROSS_RECORDING, {
    outages: [createOutage(['940GZZLUGPK-Lift-5'])],
  });

  expect(shown[0].legs.flatMap((leg) => leg.liftIds)).toContain(
    '940GZZLUGPK-Lift-6'
  );
});

it('hides the journeys to Green Park when Lifts 5 and 6 are out', async () => {
  const { shown } = await loadStepFreeResults(KINGS_CROSS_RECORDING, {
    outages: [createOutage(['940GZZLUGPK-Lift-5', '940GZZLUGPK-Lift-6'])],
  });

  expect(shown).toEqual([]);
});

it.each([
  ['errors/404-journey-not-found', 404, { value: [] }],
  [
    'errors/300-journey-disambiguation-2026',
    300,
    { error: { kind: 'httpStatus', status: 300 } },
  ],
  ['errors/429', 429, { error: { kind: 'rateLimited', retryAfterMs: 17_000 } }],
])('does not retry %s', async (prefix, status, expectedResult) => {
  const { fetch, liveDataSource } = createStubbedTfl(
    () => new Response(JSON.stringify(readRecording(prefix)), { status })
  );
  const { getJourneys } = createLiveData({
    network,
    source: liveDataSource,
    storage: createMemoryStorage(),
    isAppActive: () => true,
  });

  const result = await getJourneys(REQUEST, new AbortController().signal);

  expect(result).toMatchObject(expectedResult);
  expect(fetch).toHaveBeenCalledTimes(1);
});

// The table in docs/data.md reports these figures.
it.each([
  ['camden-town-to-westminster', 25, 26],
  ['euston-to-morden', 31, 41],
  ['highbury-to-canary-wharf', 25, 36],
  ['kings-cross-to-green-park-standard', 18, 12],
  ['kings-cross-to-green-park-step-free', 28, 24],
  ['kings-cross-to-waterloo', 13, 21],
  ['south-kensington-to-archway-standard', 32, 36],
  ['walthamstow-central-to-warren-street-standard', 29, 24],
  ['wembley-park-to-kings-cross-step-free', 33, 33],
  ['westminster-to-green-park-standard', 24, 8],
])(
  'compares the fastest rail journey of %s, %i minutes, with an estimate of %i',
  async (name, expectedRecordedMinutes, expectedEstimateMinutes) => {
    const [recorded] = (await loadItineraries(`journeys/${name}`))
      .filter(
        ({ legs }) =>
          legs.some((leg) => leg.lineId) &&
          legs.every((leg) => leg.lineId || leg.mode === 'walking')
      )
      .sort((a, b) => a.durationMinutes - b.durationMinutes);
    const railLegs = recorded.legs.filter((leg) => leg.lineId);
    const graph = createRoutingGraph(createContext(), {
      timeMs: recorded.times.departureMs,
      accessLevel: name.includes('step-free') ? 'platform' : undefined,
    });

    const [estimate] = planOnDevice(graph, {
      fromStationId: railLegs[0].fromId,
      toStationId: railLegs.at(-1).toId,
    }).itineraries;

    expect([recorded.durationMinutes, estimate.durationMinutes]).toEqual([
      expectedRecordedMinutes,
      expectedEstimateMinutes,
    ]);
  }
);
