import { createOutage } from '@dev/fakes/fixtures';
import {
  getLabels,
  pressControl,
  renderApp,
  setOnline,
} from '@tests/support/render-app';
import { screen } from 'expo-router/testing-library';

const CANADA_WATER_OUTAGE = { outages: [createOutage(['HUBZCW-Lift-4'])] };
const CANADA_WATER_GUIDE =
  '/stations/HUBZCW/lift-guides/street-to-jubilee-westbound-1';

describe('Station Detail', () => {
  it('counts the platforms that can be reached now', async () => {
    await renderApp('/stations/HUBTCR', {
      liveData: { outages: [createOutage(['HUBTCR-Lift-5'])] },
    });

    expect(
      screen.getByLabelText(
        'Normally fully step-free, 4 of 6 platforms can be reached now'
      )
    ).toBeVisible();
  });

  it('lists the state of each lift, those that are out first', async () => {
    await renderApp('/stations/HUBZCW', { liveData: CANADA_WATER_OUTAGE });

    expect(
      getLabels(/^Lift \d/).map((label) => label.replace(/,.*,/, ''))
    ).toEqual(['Lift 4 Out', 'Lift 1 Working', 'Lift 2 Working']);
  });

  it('claims only that no fault was reported, with the time of the check', async () => {
    await renderApp('/stations/HUBZCW');

    expect(
      screen.getByText('“Working” means TfL reported no fault at 12:00.')
    ).toBeVisible();
  });

  it.each([
    ['Plan from here', 'From, Brixton'],
    ['Plan to here', 'To, Brixton'],
  ])('fills the planner from "%s"', async (buttonName, expectedLabel) => {
    await renderApp('/stations/HUBBRX');

    await pressControl(buttonName);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeVisible();
  });

  it('opens step-by-step guidance for a change of line', async () => {
    await renderApp('/stations/940GZZLUGPK');

    await pressControl(/^Jubilee to Victoria, About/);
    await pressControl('Step-free', 'radio');

    expect(getLabels(/^Step \d, Take Lift/)).toHaveLength(2);
  });

  it.each([
    '/stations/HUBXYZ',
    '/lines/crossrail',
    '/stations/HUBBRX/lift-guides/unknown',
    '/unknown',
  ])('shows the not-found screen for %s', async (path) => {
    await renderApp(path);

    expect(screen.getByText('We can’t find that')).toBeVisible();
  });
});

describe('lift guides', () => {
  it('open from the list while offline', async () => {
    await setOnline(await renderApp('/stations/HUBVXH/lift-guides'), false);

    await pressControl('To street', 'radio');
    await pressControl(/^Victoria line, Southbound/);

    expect(
      screen.getByLabelText(/^Step 1, Start on southbound platform 2/)
    ).toBeVisible();
  });

  it('name the nearest step-free station if there is no alternative', async () => {
    await renderApp(CANADA_WATER_GUIDE, { liveData: CANADA_WATER_OUTAGE });

    expect(
      screen.getByText('No step-free alternative; consider Bermondsey')
    ).toBeVisible();
  });

  it('link to the on-device router if there is no alternative', async () => {
    await renderApp(CANADA_WATER_GUIDE, { liveData: CANADA_WATER_OUTAGE });

    await pressControl('Find a route on this phone');

    expect(
      screen.getByRole('button', { name: 'From, Canada Water' })
    ).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Step-free' })).toBeChecked();
  });

  it('give the level diagram a text equivalent that names the lift that is out', async () => {
    await renderApp(CANADA_WATER_GUIDE, { liveData: CANADA_WATER_OUTAGE });

    expect(
      screen.getByLabelText(
        /^Level diagram: Lift 4, out of service, from Street to Ticket hall/
      )
    ).toBeVisible();
  });
});

it('lists the outages of saved stations first', async () => {
  await renderApp('/more', {
    favouriteIds: ['HUBTCR'],
    liveData: {
      outages: [
        createOutage(['HUBZCW-Lift-4']),
        createOutage(['HUBTCR-Lift-5']),
      ],
    },
  });

  await pressControl(/^Lift outages/);

  expect(getLabels(/is out:/).map((label) => label.split(',')[0])).toEqual([
    'Tottenham Court Road',
    'Canada Water',
  ]);
});
