import { TWENTY_INTERCHANGE_IDS } from '@dev/scenarios/scenarios';
import { NOW_MS } from '@tests/support/network';
import {
  advanceTime,
  getLabels,
  pressControl,
  renderApp,
  setAppState,
  setOnline,
} from '@tests/support/render-app';
import { createPredictionRow, createStubbedTfl } from '@tests/support/tfl';
import { act, screen } from 'expo-router/testing-library';
import DraggableFlatList from 'react-native-draggable-flatlist';

const HOUR_MS = 3_600_000;

const FAULTS = [
  ['a timeout', () => new Promise(() => {})],
  ['HTTP 500', async () => new Response('', { status: 500 })],
  ['HTTP 429', async () => new Response('', { status: 429 })],
  ['a truncated body', async () => new Response('[{"stationUniqueId":')],
  ['a captive-portal page', async () => new Response('<html>Sign in</html>')],
];

const getLiftStatuses = () =>
  getLabels(/^Lift \d/).map((label) => label.split(', ').at(-1));

const respondWithTrain = (row = createPredictionRow()) =>
  createStubbedTfl((url) => (url.endsWith('/Arrivals') ? [row] : []));

describe.each(FAULTS)('after %s', (_name, respond) => {
  it('shows no unchecked lift as working', async () => {
    await renderApp('/stations/HUBBRX', createStubbedTfl(respond));

    await advanceTime(28_000);

    expect(getLiftStatuses()).toEqual(['Unknown', 'Unknown']);
  });

  it('keeps the cached arrivals, with a notice', async () => {
    const { fetch } = await renderApp(
      '/stations/HUBVXH/arrivals',
      respondWithTrain()
    );
    fetch.mockImplementation(respond);

    await advanceTime(58_000);

    expect(screen.getByText('Brixton')).toBeVisible();
    expect(screen.getByText(/Couldn’t update|Updates paused/)).toBeVisible();
  });
});

it('loads arrivals when the user retries after an error', async () => {
  const { fetch } = await renderApp(
    '/stations/HUBVXH/arrivals',
    createStubbedTfl(() => 'Not a list')
  );
  await advanceTime(4000);
  fetch.mockImplementation(respondWithTrain().fetch);

  await pressControl('Try again');

  expect(screen.getByText('Brixton')).toBeVisible();
});

it('keeps the rows and clears the banner after connectivity flaps', async () => {
  const app = await renderApp('/stations/HUBVXH/arrivals', respondWithTrain());

  for (let changeCount = 0; changeCount < 20; changeCount += 1)
    await setOnline(app, changeCount % 2 === 1);

  expect(screen.getByText('Brixton')).toBeVisible();
  expect(screen.queryByText('You’re offline')).toBeNull();
});

it('shows lifts as unknown on a resume after hours, until a response arrives', async () => {
  const { fetch } = await renderApp('/stations/HUBBRX', respondWithTrain());
  await setAppState('background');
  jest.setSystemTime(NOW_MS + 5 * HOUR_MS);
  fetch.mockImplementation(() => new Promise(() => {}));

  await setAppState('active');

  expect(getLiftStatuses()).toEqual(['Unknown', 'Unknown']);
});

it.each(['2027-03-28T00:59:30Z', '2027-10-31T00:59:30Z'])(
  'counts down through the clock change after %s',
  async (timestamp) => {
    const nowMs = Date.parse(timestamp);
    await renderApp('/stations/HUBVXH/arrivals', {
      nowMs,
      ...respondWithTrain(
        createPredictionRow({
          expectedArrival: new Date(nowMs + 200_000).toISOString(),
        })
      ),
    });

    await advanceTime(60_000);

    expect(screen.getByText('2 min')).toBeVisible();
  }
);

describe('with twenty interchanges saved', () => {
  /** Scrolls to the next three cards every 20 seconds for an hour. */
  async function scrollForAnHour() {
    const requestTimesMs = [];
    const tfl = createStubbedTfl(() => {
      requestTimesMs.push(Date.now());
      return [];
    });
    const { storage } = await renderApp('/dashboard', {
      favouriteIds: TWENTY_INTERCHANGE_IDS,
      ...tfl,
    });
    for (let step = 0; step < 180; step += 1) {
      const viewableItems = [0, 1, 2].map((offset) => ({
        key: `favourite-${(step * 3 + offset) % 20}`,
      }));
      act(() =>
        screen
          .UNSAFE_getByType(DraggableFlatList)
          .props.onViewableItemsChanged({ viewableItems })
      );
      await advanceTime(20_000);
    }
    return { requestTimesMs, storage };
  }

  it('stays under 45 requests in every minute of an hour, with a bounded cache', async () => {
    const { requestTimesMs, storage } = await scrollForAnHour();

    const countsPerMinute = requestTimesMs.map(
      (startMs) =>
        requestTimesMs.filter(
          (timeMs) => timeMs >= startMs && timeMs < startMs + 60_000
        ).length
    );
    expect(requestTimesMs.length).toBeGreaterThan(1000);
    expect(Math.max(...countsPerMinute)).toBeLessThan(45);
    expect(storage.items.size).toBeLessThan(70);
  });

  it('sends no request in the background, not even a pending retry', async () => {
    const { fetch } = await renderApp('/dashboard', {
      favouriteIds: TWENTY_INTERCHANGE_IDS,
      ...createStubbedTfl(() => 'Not a list'),
    });
    await setAppState('background');
    fetch.mockClear();

    await advanceTime(HOUR_MS);

    expect(fetch).not.toHaveBeenCalled();
  });
});
