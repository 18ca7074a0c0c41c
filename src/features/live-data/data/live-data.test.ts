import { createMemoryStorage } from '@dev/fakes/storage';
import { getStation, network, NOW_MS } from '@tests/support/network';
import { createPredictionRow, createStubbedTfl } from '@tests/support/tfl';

import { createLiveData, MAX_ARRIVAL_ENTRY_COUNT } from './live-data';

const [VAUXHALL] = getStation('Vauxhall').arrivalSources;
const ALL_SOURCES = network.stations.flatMap(
  (station) => station.arrivalSources
);

const respondWithTrain = () => [createPredictionRow()];
const respondWithStatus = (status, headers) => async () =>
  new Response('', { status, headers });

function createSubject(respond, storage = createMemoryStorage()) {
  const { fetch, liveDataSource } = createStubbedTfl(respond);
  return {
    fetch,
    storage,
    ...createLiveData({
      network,
      source: liveDataSource,
      storage,
      isAppActive: () => true,
    }),
  };
}

async function pollForSeconds(feed, queries, secondCount) {
  for (let second = 0; second < secondCount; second += 1) {
    feed.refreshDue(queries);
    await jest.advanceTimersByTimeAsync(1000);
  }
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

it.each([
  ['arrivals', VAUXHALL, 4],
  ['lifts', 'network', 2],
  ['lineStatuses', 'network', 2],
])('refreshes %s at its interval', async (feedName, query, expectedCount) => {
  const subject = createSubject(() => []);

  await pollForSeconds(subject[feedName], [query], 120);

  expect(subject.fetch).toHaveBeenCalledTimes(expectedCount);
});

it('retries a failed request once, after 3 seconds', async () => {
  const requestTimesMs = [];
  const { arrivals } = createSubject(() => {
    requestTimesMs.push(Date.now() - NOW_MS);
    return new Response('', { status: 500 });
  });

  await pollForSeconds(arrivals, [VAUXHALL], 29);

  expect(requestTimesMs).toEqual([0, 3000]);
});

it('aborts a request that does not answer and reports a timeout', async () => {
  const { fetch, arrivals } = createSubject(() => new Promise(() => {}));

  await pollForSeconds(arrivals, [VAUXHALL], 28);

  expect(arrivals.getState(VAUXHALL)).toEqual({
    status: 'failed',
    error: { kind: 'timeout' },
  });
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

it('keeps the cached value after a 429', async () => {
  const { fetch, arrivals } = createSubject(respondWithTrain);
  await pollForSeconds(arrivals, [VAUXHALL], 1);

  fetch.mockImplementation(respondWithStatus(429));
  await pollForSeconds(arrivals, [VAUXHALL], 31);

  expect(arrivals.getState(VAUXHALL)).toMatchObject({
    value: { arrivals: [{ destination: 'Brixton' }] },
    error: { kind: 'rateLimited' },
  });
});

it('sends nothing until the Retry-After delay has passed', async () => {
  const { fetch, arrivals } = createSubject(
    respondWithStatus(429, { 'Retry-After': '100' })
  );

  await pollForSeconds(arrivals, [VAUXHALL], 100);

  expect(fetch).toHaveBeenCalledTimes(1);
});

it('doubles the back-off while the rate limit persists', async () => {
  const { fetch, arrivals } = createSubject(respondWithStatus(429));

  await pollForSeconds(arrivals, [VAUXHALL], 300);

  // At 0, 30, 60, 120 and 240 seconds.
  expect(fetch).toHaveBeenCalledTimes(5);
});

it('ignores a late response to an earlier request', async () => {
  const resolvers = [];
  const { lifts } = createSubject(
    () => new Promise((resolve) => resolvers.push(resolve))
  );
  const firstRefresh = lifts.refreshNow(['network']);
  const secondRefresh = lifts.refreshNow(['network']);

  resolvers[1]([
    {
      stationUniqueId: 'HUBBRX',
      disruptedLiftUniqueIds: ['HUBBRX-Lift-1'],
      message: 'Fault',
    },
  ]);
  await secondRefresh;
  resolvers[0]([]);
  await firstRefresh;

  expect(lifts.getState('network').value.outages).toHaveLength(1);
});

it('ignores predictions that TfL made before the cached ones', async () => {
  const responses = [
    [
      createPredictionRow({
        timestamp: '2027-01-13T11:59:50.1234567Z',
        vehicleId: 'newer',
      }),
    ],
    [
      createPredictionRow({
        timestamp: '2027-01-13T11:59:20Z',
        vehicleId: 'older',
      }),
    ],
  ];
  const { arrivals } = createSubject(() => responses.shift());

  await pollForSeconds(arrivals, [VAUXHALL], 31);

  expect(arrivals.getState(VAUXHALL).value.arrivals[0].id).toContain('newer');
});

it('restores the cache after a restart without a connection', async () => {
  const { arrivals, storage } = createSubject(respondWithTrain);
  await pollForSeconds(arrivals, [VAUXHALL], 1);

  const restarted = createSubject(respondWithTrain, storage);
  restarted.setOnline(false);
  await pollForSeconds(restarted.arrivals, [VAUXHALL], 1);

  expect(restarted.arrivals.getState(VAUXHALL)).toMatchObject({
    fetchedAtMs: NOW_MS,
    value: { arrivals: [{ destination: 'Brixton' }] },
  });
});

it('ignores a corrupt cache entry', async () => {
  const { lifts, setOnline } = createSubject(
    () => [],
    createMemoryStorage({ 'liftline.cache.lifts.network': '{"value":7}' })
  );
  setOnline(false);

  await pollForSeconds(lifts, ['network'], 1);

  expect(lifts.getState('network').status).toBe('loading');
});

it('refreshes on reconnect before the interval has passed', async () => {
  const { fetch, lifts, setOnline } = createSubject(() => []);
  await pollForSeconds(lifts, ['network'], 25);

  setOnline(false);
  setOnline(true);
  await pollForSeconds(lifts, ['network'], 1);

  expect(fetch).toHaveBeenCalledTimes(2);
});

it('limits requests while connectivity flaps', async () => {
  const { fetch, lifts, setOnline } = createSubject(() => []);

  for (let second = 0; second < 60; second += 1) {
    setOnline(second % 2 === 0);
    await pollForSeconds(lifts, ['network'], 1);
  }

  expect(fetch).toHaveBeenCalledTimes(3);
});

it('does not delay lifts while arrivals are throttled', async () => {
  const { arrivals, lifts } = createSubject(() => []);
  arrivals.refreshDue(ALL_SOURCES.slice(0, 50));

  await lifts.refreshNow(['network']);

  expect(lifts.getState('network').status).toBe('ready');
});

it('serves every source in turn under the throttle', async () => {
  const sources = ALL_SOURCES.slice(0, 30);
  const { arrivals } = createSubject(() => []);

  await pollForSeconds(arrivals, sources, 60);

  expect(
    sources.filter((source) => arrivals.getState(source).status !== 'ready')
  ).toEqual([]);
});

it('evicts the oldest entries from memory and from storage', async () => {
  const { arrivals, storage } = createSubject(() => []);

  for (const source of ALL_SOURCES.slice(0, 80))
    await pollForSeconds(arrivals, [source], 3);

  expect(arrivals.store.getState().size).toBe(MAX_ARRIVAL_ENTRY_COUNT);
  expect(
    [...storage.items.keys()].filter((key) =>
      key.startsWith('liftline.cache.arrivals.')
    )
  ).toHaveLength(MAX_ARRIVAL_ENTRY_COUNT);
});
