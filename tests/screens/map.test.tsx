import {
  createFakeLocationService,
  createFakeSwitch,
  EDINBURGH,
  TRAFALGAR_SQUARE,
} from '@dev/fakes/device';
import { createOutage } from '@dev/fakes/fixtures';
import { renderMap, showWholeNetwork, zoomToStation } from '@tests/support/map';
import { getStation } from '@tests/support/network';
import {
  advanceTime,
  getLabels,
  pressControl,
  renderApp,
} from '@tests/support/render-app';
import { screen } from 'expo-router/testing-library';
import { err, ok } from 'neverthrow';
import MapView, { Marker } from 'react-native-maps';

import { CENTRAL_LONDON } from '@/features/map/presentation/station-map';

const CANADA_WATER = getStation('Canada Water');
const liveData = { outages: [createOutage(['HUBZCW-Lift-4'])] };

/** Counts the stations behind the markers: one for a pin, and the number on a cluster. */
function countMappedStations() {
  return screen
    .UNSAFE_queryAllByType(Marker)
    .reduce(
      (total, { props }) => total + (parseInt(props.accessibilityLabel) || 1),
      0
    );
}

beforeEach(() => {
  jest
    .spyOn(MapView.prototype, 'animateToRegion')
    .mockImplementation()
    .mockClear();
  jest
    .spyOn(MapView.prototype, 'fitToCoordinates')
    .mockImplementation()
    .mockClear();
});

describe('clusters', () => {
  it('hold all 421 stations when the map is zoomed out', async () => {
    await renderMap();

    await showWholeNetwork();

    expect(countMappedStations()).toBe(421);
    expect(screen.UNSAFE_getAllByType(Marker).length).toBeLessThan(60);
  });

  it('say which one contains an outage', async () => {
    await renderMap({ liveData });

    await showWholeNetwork();

    expect(getLabels(/some with access problems/)).toHaveLength(1);
  });

  it('zoom to their stations on a tap', async () => {
    await renderMap({ liveData });
    await showWholeNetwork();

    await pressControl(/some with access problems/);

    expect(MapView.prototype.fitToCoordinates.mock.lastCall[0]).toContainEqual({
      latitude: CANADA_WATER.lat,
      longitude: CANADA_WATER.lon,
    });
  });
});

describe('filters', () => {
  it.each([
    ['Lifts out', 1],
    ['Step-free', 227],
    ['Toilets', 194],
    ['Underground', 270],
    ['Elizabeth line', 41],
    ['DLR', 45],
    ['Overground', 112],
  ])('"%s" leaves %i stations', async (filterName, expectedCount) => {
    await renderMap({ liveData });
    await showWholeNetwork();

    await pressControl(filterName, 'checkbox');

    expect(countMappedStations()).toBe(expectedCount);
  });

  it('show an empty state when nothing matches', async () => {
    await renderMap();

    await pressControl('Lifts out', 'checkbox');

    expect(screen.getByText('No stations match')).toBeVisible();
  });
});

describe('pins', () => {
  it.each([
    ['Details', '/stations/HUBZCW'],
    ['Arrivals', '/stations/HUBZCW/arrivals'],
  ])('open a sheet with "%s"', async (buttonName, expectedPath) => {
    await renderMap({ liveData });
    await zoomToStation(CANADA_WATER);
    await pressControl(/^Canada Water/);

    await pressControl(buttonName);

    expect(screen).toHavePathname(expectedPath);
  });

  it('stop tracking view changes', async () => {
    await renderMap();

    await advanceTime(1000);

    expect(
      screen
        .UNSAFE_getAllByType(Marker)
        .filter(({ props }) => props.tracksViewChanges)
    ).toHaveLength(0);
  });

  it('re-render only where a lift refresh changed something', async () => {
    const changingData = {};
    await renderMap({ liveData: changingData });
    await zoomToStation(CANADA_WATER, 0.01);
    await advanceTime(1000);
    const renderSpy = jest.spyOn(Marker.prototype, 'render');

    changingData.outages = liveData.outages;
    await advanceTime(60_000);

    expect(
      new Set(
        renderSpy.mock.contexts.map(
          ({ props }) => props.accessibilityLabel.split(',')[0]
        )
      )
    ).toEqual(new Set(['Canada Water']));
    expect(screen.UNSAFE_getAllByType(Marker).length).toBeGreaterThan(1);
  });
});

describe('"My location"', () => {
  it('asks for nothing until it is tapped', async () => {
    const locationService = { getPosition: jest.fn() };

    await renderMap({ locationService });

    expect(locationService.getPosition).not.toHaveBeenCalled();
  });

  it('centres the map on the user', async () => {
    await renderMap();

    await pressControl('My location');

    expect(MapView.prototype.animateToRegion.mock.lastCall[0]).toMatchObject({
      latitude: TRAFALGAR_SQUARE.lat,
    });
  });

  it.each([
    [err('denied'), /doesn’t have permission/],
    [err('blocked'), /allow it in Settings/],
    [err('disabled'), /switched off/],
    [err('timeout'), /took too long/],
    [ok(EDINBURGH), /a long way from London/],
  ])(
    'stays on central London and explains %j',
    async (result, expectedText) => {
      await renderMap({ locationService: createFakeLocationService(result) });

      await pressControl('My location');

      expect(screen.getByText(expectedText)).toBeVisible();
      expect(MapView.prototype.animateToRegion.mock.lastCall[0]).toMatchObject({
        latitude: CENTRAL_LONDON.centre.lat,
      });
    }
  );
});

it('starts as a list of the filtered stations under a screen reader', async () => {
  await renderApp('/map', { liveData, screenReader: createFakeSwitch(true) });

  await pressControl('Lifts out', 'checkbox');

  expect(getLabels(/ lines?, /)).toEqual([
    'Canada Water, Jubilee and Windrush lines, Not step-free now, No step-free access',
  ]);
});

describe('station names', () => {
  it('appear below the pins when the map is zoomed in', async () => {
    await renderMap();

    await zoomToStation(CANADA_WATER);

    expect(screen.getByText('Canada Water')).toBeOnTheScreen();
  });

  it('are absent when the map is zoomed out', async () => {
    await renderMap();

    await zoomToStation(getStation('Reading'), 0.2);

    expect(screen.getByLabelText(/^Reading/)).toBeOnTheScreen();
    expect(screen.queryByText('Reading')).toBeNull();
  });
});

it('does not imply that no lift is out while lifts are unchecked', async () => {
  await renderMap({ connectivity: createFakeSwitch(false) });

  await pressControl('Lifts out', 'checkbox');

  expect(screen.getByText('Lift status is unknown')).toBeOnTheScreen();
});
