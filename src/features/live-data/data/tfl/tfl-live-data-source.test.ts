import { getStation, network, NOW_MS } from '@tests/support/network';
import { createStubbedTfl } from '@tests/support/tfl';
import { assert, asyncProperty, jsonValue } from 'fast-check';

const { signal } = new AbortController();

const JOURNEY_REQUEST = {
  fromStationId: 'HUBBRX',
  toStationId: 'HUBSRA',
  timeMs: NOW_MS,
  timeIs: 'departing',
};

function callEveryMethod(source) {
  return Promise.all([
    ...getStation('Canada Water').arrivalSources.map((arrivalSource) =>
      source.getArrivals(arrivalSource, signal)
    ),
    source.getLineStatuses({ kind: 'current' }, signal),
    source.getLiftStates(signal),
    source.getStationNotices(signal),
    source.getJourneys(JOURNEY_REQUEST, signal),
  ]);
}

async function getJourneyUrl(request) {
  const { fetch, liveDataSource } = createStubbedTfl(() => ({ journeys: [] }));
  await liveDataSource.getJourneys({ ...JOURNEY_REQUEST, ...request }, signal);
  return new URL(fetch.mock.calls[0][0]);
}

it('requests predictions for an Underground stop and departures for an Overground one', async () => {
  const { fetch, liveDataSource } = createStubbedTfl(() => []);

  await callEveryMethod(liveDataSource);

  expect(fetch.mock.calls.slice(0, 2).map(([url]) => url)).toEqual([
    'https://api.tfl.gov.uk/StopPoint/940GZZLUCWR/Arrivals',
    'https://api.tfl.gov.uk/StopPoint/910GCNDAW/ArrivalDepartures?lineIds=windrush',
  ]);
});

it('sends no key, header or cookie', async () => {
  const { fetch, liveDataSource } = createStubbedTfl(() => []);

  await callEveryMethod(liveDataSource);

  expect(fetch.mock.calls).toEqual(
    Array(6).fill([
      expect.not.stringMatching(/app_|key/),
      { signal, credentials: 'omit' },
    ])
  );
});

it.each([
  [
    'a JSON string',
    () => new Response('"Invalid line"'),
    { kind: 'invalidResponse' },
  ],
  [
    'a captive-portal page',
    () => new Response('<html>Sign in</html>'),
    { kind: 'invalidResponse' },
  ],
  [
    'a truncated body',
    () => new Response('[{"id":"1",'),
    { kind: 'invalidResponse' },
  ],
  [
    'HTTP 500',
    () => new Response('[]', { status: 500 }),
    { kind: 'httpStatus', status: 500 },
  ],
  [
    'HTTP 429 with a header',
    () => new Response('', { status: 429, headers: { 'Retry-After': '40' } }),
    { kind: 'rateLimited', retryAfterMs: 40_000 },
  ],
  [
    'HTTP 429 with a message',
    () => new Response('{"message":"Wait 21 seconds"}', { status: 429 }),
    { kind: 'rateLimited', retryAfterMs: 21_000 },
  ],
  [
    'a dropped connection',
    () => Promise.reject(new TypeError('Network request failed')),
    { kind: 'network' },
  ],
])(
  'returns an error from every method for %s',
  async (_name, respond, expectedError) => {
    const results = await callEveryMethod(
      createStubbedTfl(respond).liveDataSource
    );

    expect(results.map((result) => result.error)).toEqual(
      Array(6).fill(expectedError)
    );
  }
);

it('does not throw on any JSON body', async () => {
  await assert(
    asyncProperty(jsonValue(), (body) =>
      expect(
        callEveryMethod(createStubbedTfl(() => body).liveDataSource)
      ).resolves.toHaveLength(6)
    )
  );
});

it('requests planned statuses by line ids and London dates', async () => {
  const { fetch, liveDataSource } = createStubbedTfl(() => []);

  await liveDataSource.getLineStatuses(
    {
      kind: 'planned',
      fromMs: Date.parse('2027-06-30T23:30:00Z'),
      toMs: Date.parse('2027-07-14T23:30:00Z'),
    },
    signal
  );

  expect(fetch.mock.calls[0][0]).toMatch(
    /\/Line\/bakerloo,.*,windrush\/Status\/2027-07-01\/to\/2027-07-15$/
  );
});

describe('journey requests', () => {
  it('contain no coordinates or hub id for any station', async () => {
    const urls = await Promise.all(
      network.stations.map(({ id }) =>
        getJourneyUrl({ fromStationId: id, accessLevel: 'platform' })
      )
    );

    expect(
      urls
        .map((url) => url.pathname + url.search)
        .filter((path) => /\d\.\d|HUB/.test(path))
    ).toEqual([]);
  });

  it('give the time in London summer time', async () => {
    const url = await getJourneyUrl({
      timeMs: Date.parse('2027-07-01T23:15:00Z'),
      timeIs: 'arriving',
    });

    expect(Object.fromEntries(url.searchParams)).toMatchObject({
      date: '20270702',
      time: '0015',
      timeIs: 'Arriving',
    });
  });

  it.each([
    [
      undefined,
      'tube,elizabeth-line,dlr,overground,walking,replacement-bus',
      null,
    ],
    [
      'platform',
      'tube,elizabeth-line,dlr,overground,walking,replacement-bus,bus',
      'StepFreeToPlatform',
    ],
    [
      'train',
      'tube,elizabeth-line,dlr,overground,walking,replacement-bus,bus',
      'StepFreeToVehicle',
    ],
  ])(
    'set the modes and the preference for access level %s',
    async (accessLevel, expectedModes, expectedPreference) => {
      const { searchParams } = await getJourneyUrl({ accessLevel });

      expect([
        searchParams.get('mode'),
        searchParams.get('accessibilityPreference'),
      ]).toEqual([expectedModes, expectedPreference]);
    }
  );

  it('read HTTP 404 as no journeys', async () => {
    const { liveDataSource } = createStubbedTfl(
      () => new Response('{}', { status: 404 })
    );

    expect(
      (await liveDataSource.getJourneys(JOURNEY_REQUEST, signal)).value
    ).toEqual([]);
  });
});
