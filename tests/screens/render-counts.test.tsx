import { createFakeArrivals } from '@dev/fakes/fake-arrivals';
import { createOutage } from '@dev/fakes/fixtures';
import { getStation, network } from '@tests/support/network';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '@tests/support/render-app';
import { Text } from 'react-native';

const arrivals = createFakeArrivals(
  network,
  getStation('Vauxhall').arrivalSources[0]
).map((arrival) => ({ ...arrival, expected: '2027-01-13T12:10:30Z' }));

// Every row contains text, so a row that re-renders shows up in this count.
it.each([
  ['/dashboard', []],
  ['/stations/HUBVXH/arrivals', []],
  ['/stations/HUBZCW', ['“Working” means TfL reported no fault at 12:01.']],
  ['/status', []],
  ['/lines/victoria', []],
  ['/map', []],
  ['/lift-outages', []],
  ['/toilets', []],
  ['/plan?from=HUBBRX&to=HUBSRA&stepFree=true', []],
])(
  're-renders no row of %s when a refresh brings unchanged data',
  async (path, expectedTexts) => {
    await renderApp(path, {
      favouriteIds: ['HUBVXH', 'victoria'],
      liveData: { arrivals, outages: [createOutage(['HUBZCW-Lift-4'])] },
    });
    if (path.startsWith('/plan')) await pressControl('Search journeys');
    await advanceTime(59_000);
    const renderSpy = jest.spyOn(Text.prototype, 'render').mockClear();

    await advanceTime(2000);

    expect(renderSpy.mock.contexts.map(({ props }) => props.children)).toEqual(
      expectedTexts
    );
  }
);
