import {
  getLabels,
  pressControl,
  renderApp,
  typeQuery,
} from '@tests/support/render-app';
import { screen } from 'expo-router/testing-library';

import { FONT } from '@/core/theme/tokens';

it('opens on the chosen start tab after a restart', async () => {
  const { storage } = await renderApp('/settings');
  await pressControl('Status', 'radio');
  screen.unmount();

  await renderApp('/', { storage });

  expect(screen).toHavePathname('/status');
});

it('starts Plan in step-free mode when that is the default', async () => {
  await renderApp('/settings');

  await pressControl(/^Step-free by default/, 'switch');
  await pressControl('Plan', 'tab');

  expect(screen.getByRole('switch', { name: 'Step-free' })).toBeChecked();
});

it('replaces the dot-matrix font on boards', async () => {
  await renderApp('/settings');

  await pressControl(/^Plain font on boards/, 'switch');

  expect(screen.getByText('Boards look like this')).toHaveStyle({
    fontFamily: FONT.semiBold,
  });
});

it.each([
  /not affiliated with/,
  'Powered by TfL Open Data',
  /collects and shares no data/,
  'Station data from 20 October 2026',
])('states %s in About', async (expectedText) => {
  await renderApp('/about');

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('links Help to the on-device router', async () => {
  await renderApp('/help');

  await pressControl(/^Find a route on this phone/);

  expect(screen).toHavePathname('/plan');
  expect(
    screen.getByRole('button', { name: 'Find a route on this phone' })
  ).toBeVisible();
});

it('sorts toilets by distance on request', async () => {
  await renderApp('/toilets');

  await pressControl('Sort by distance');

  expect(getLabels(/, \w+ the gates/)[0]).toMatch(/^Charing Cross, \d+ m/);
});

it('gives an interchange its limit in each direction', async () => {
  await renderApp('/interchanges');

  await typeQuery('aldgate');

  expect(
    screen.getByText(
      'Touch out and in within 40 min going to Fenchurch Street (National Rail)'
    )
  ).toBeVisible();
  expect(
    screen.getByText('Touch out and in within 20 min going to Aldgate')
  ).toBeVisible();
});
