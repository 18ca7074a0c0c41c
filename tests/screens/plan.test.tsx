import { createFakeLocationService } from '@dev/fakes/device';
import { createOutage } from '@dev/fakes/fixtures';
import {
  createItineraryFixture,
  createRailLeg,
} from '@tests/support/itineraries';
import { getStation } from '@tests/support/network';
import {
  advanceTime,
  getLabels,
  pressControl,
  renderApp,
  setOnline,
  typeQuery,
} from '@tests/support/render-app';
import { screen } from 'expo-router/testing-library';
import { ok } from 'neverthrow';

const STEP_FREE_PLAN = '/plan?from=HUBBRX&to=940GZZLUGPK&stepFree=true';
const itineraries = [
  createItineraryFixture([createRailLeg('victoria', 'Brixton', 'Green Park')]),
];

async function searchJourneys(liveData) {
  const app = await renderApp(STEP_FREE_PLAN, { liveData });
  await pressControl('Search journeys');
  return app;
}

describe('the form', () => {
  it('takes a station from Search', async () => {
    await renderApp('/plan');
    await pressControl('To, Choose a station');
    await typeQuery('brixton');

    await pressControl(/^Brixton/);

    expect(screen.getByRole('button', { name: 'To, Brixton' })).toBeVisible();
  });

  it.each([
    ['false', 'Oxford Circus'],
    ['true', 'Bond Street'],
  ])(
    'with stepFree=%s resolves the current location to %s',
    async (stepFree, expectedName) => {
      await renderApp(`/plan?stepFree=${stepFree}`, {
        locationService: createFakeLocationService(
          ok(getStation('Oxford Circus'))
        ),
      });
      await pressControl(/^From/);

      await pressControl(/^Current location/);

      expect(
        screen.getByRole('button', { name: `From, ${expectedName}` })
      ).toBeVisible();
    }
  );

  it('swaps From and To', async () => {
    await renderApp(STEP_FREE_PLAN);

    await pressControl('Swap From and To');

    expect(getLabels(/^(From|To), /)).toEqual([
      'From, Green Park',
      'To, Brixton',
    ]);
  });

  it('switches to an arrival time', async () => {
    await renderApp('/plan');
    await pressControl('Depart now');

    await pressControl('Arrive', 'radio');

    expect(screen.getByText('Arrive by Wed 13 Jan, 12:00')).toBeVisible();
  });

  it('remembers step-free mode after a restart', async () => {
    const { storage } = await renderApp('/plan');
    await pressControl('Step-free', 'switch');
    screen.unmount();

    await renderApp('/plan', { storage });

    expect(screen.getByRole('switch', { name: 'Step-free' })).toBeChecked();
  });

  it('offers the nearest step-free station for an endpoint without access', async () => {
    await renderApp('/plan?from=HUBBRX&to=940GZZLUOXC&stepFree=true');

    await pressControl('Use Bond Street instead');

    expect(
      screen.getByRole('button', { name: 'To, Bond Street' })
    ).toBeVisible();
  });
});

describe('results', () => {
  it('are checked again when a lift fails', async () => {
    const liveData = { itineraries };
    await searchJourneys(liveData);

    liveData.outages = [createOutage(['HUBBRX-Lift-1'])];
    await advanceTime(61_000);

    expect(screen.getByText('1 hidden')).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Find a route on this phone' })
    ).toBeEnabled();
  });

  it('say when they use an alternative inside a station', async () => {
    await searchJourneys({
      itineraries,
      outages: [createOutage(['940GZZLUGPK-Lift-5'])],
    });

    expect(
      screen.getByText('Uses a different route inside Green Park')
    ).toBeVisible();
  });

  it('page on to later journeys', async () => {
    await searchJourneys({});

    await pressControl('Later journeys');

    expect(getLabels(/ minutes, /).map((label) => label.slice(0, 5))).toEqual([
      '12:12',
      '12:14',
      '12:19',
    ]);
  });

  it.each([
    [{ itineraries: [] }, 'No journeys found'],
    [
      { journeyFailure: { kind: 'httpStatus', status: 300 } },
      /didn’t recognise/,
    ],
    [{ journeyFailure: { kind: 'rateLimited' } }, /TfL is busy/],
    [{ failure: 'noResponse' }, /took too long/],
  ])('explain the outcome %j', async (liveData, expectedText) => {
    await searchJourneys(liveData);

    await advanceTime(28_000);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('come from the phone while offline, as estimates with the age of the lift data', async () => {
    await setOnline(await renderApp(STEP_FREE_PLAN), false);
    await advanceTime(5 * 60_000);

    await pressControl('Find a route on this phone');

    expect(
      screen.getByRole('button', {
        name: /^Fastest, Estimate, \d+ minutes, Victoria line/,
      })
    ).toBeVisible();
    expect(screen.getByText(/Lift data: updated 5 min ago/)).toBeVisible();
  });
});

describe('Journey Detail', () => {
  it('links to the exact lift guide for an exit', async () => {
    await searchJourneys({ itineraries });
    await pressControl(/30 minutes/);

    await pressControl('Lift guide, Leave Green Park', 'link');

    expect(screen).toHavePathname(
      '/stations/940GZZLUGPK/lift-guides/victoria-northbound-3-to-street'
    );
  });

  it('stays readable when the signal drops', async () => {
    const app = await searchJourneys({ itineraries });
    await pressControl(/30 minutes/);

    await setOnline(app, false);
    await pressControl('5 stops');

    expect(screen.getByText('Pimlico')).toBeVisible();
  });

  it('warns when a lift fails on the way', async () => {
    const liveData = { itineraries };
    await searchJourneys(liveData);
    await pressControl(/30 minutes/);

    liveData.outages = [
      createOutage(['940GZZLUGPK-Lift-5', '940GZZLUGPK-Lift-6']),
    ];
    await advanceTime(61_000);

    expect(
      screen.getByRole('alert', {
        name: /no longer step-free, It needs a lift that is out at Green Park/,
      })
    ).toBeVisible();
  });
});
