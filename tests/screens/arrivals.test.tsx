import { NOW_MS } from '@tests/support/network';
import {
  advanceTime,
  getLabels,
  pressControl,
  renderApp,
  setOnline,
  typeQuery,
} from '@tests/support/render-app';
import {
  createDepartureRow,
  createPredictionRow,
  createStubbedTfl,
} from '@tests/support/tfl';
import { screen } from 'expo-router/testing-library';

function renderArrivals(stationId, rows, pathPattern = /\/Arrivals$/) {
  return renderApp(
    `/stations/${stationId}/arrivals`,
    createStubbedTfl((url) => (pathPattern.test(url) ? rows : []))
  );
}

it('leads from Search to the boards of a station', async () => {
  await renderApp('/search');
  await typeQuery('kings cross');

  await pressControl(/^King's Cross St Pancras, .* lines, Step-free$/);
  await pressControl('Arrivals');

  expect(
    screen.getByRole('heading', { name: 'Platform 3, Northbound, To train' })
  ).toBeVisible();
});

it('reads each train as one sentence', async () => {
  await renderArrivals('HUBVXH', [createPredictionRow()]);

  expect(
    screen.getByLabelText('Victoria line to Brixton, platform 2, in 2 minutes')
  ).toBeVisible();
});

it('counts down between refreshes', async () => {
  await renderArrivals('HUBVXH', [createPredictionRow({ inSeconds: 70 })]);

  await advanceTime(15_000);

  expect(screen.getByText('Due')).toBeVisible();
});

it('words a missing destination and platform', async () => {
  await renderArrivals('HUBVXH', [
    createPredictionRow({
      destinationName: undefined,
      destinationNaptanId: undefined,
      platformName: 'Platform Unknown',
    }),
  ]);

  expect(screen.getByText('Check front of train')).toBeVisible();
  expect(screen.getByText('Platform to be confirmed')).toBeVisible();
});

it('marks a cancelled train', async () => {
  await renderArrivals(
    'HUBPAD',
    [createDepartureRow({ departureStatus: 'Cancelled' })],
    /ArrivalDepartures/
  );

  expect(screen.getByText('Cancelled')).toBeVisible();
});

it('shows the empty state for an empty response', async () => {
  await renderArrivals('HUBVXH', []);

  expect(screen.getByText('No predictions right now')).toBeVisible();
});

it('shows the age of data older than 2 minutes', async () => {
  await setOnline(
    await renderArrivals('HUBVXH', [createPredictionRow()]),
    false
  );

  await advanceTime(185_000);

  expect(screen.getByText('Updated 3 min ago')).toBeVisible();
});

it('shows clock times and a warning when the cache is 15 minutes old', async () => {
  await setOnline(
    await renderArrivals('HUBVXH', [createPredictionRow()]),
    false
  );

  jest.setSystemTime(NOW_MS + 15 * 60_000);
  await advanceTime(5000);

  expect(screen.getByText('May be out of date')).toBeVisible();
  expect(getLabels(/^Victoria line/)).toEqual([
    'Victoria line to Brixton, platform 2, expected at 12:02',
  ]);
});

it('stops requesting arrivals when another tab is focused', async () => {
  const { fetch } = await renderArrivals('HUBVXH', []);
  await pressControl('More', 'tab');
  fetch.mockClear();

  await advanceTime(90_000);

  expect(fetch).not.toHaveBeenCalled();
});
