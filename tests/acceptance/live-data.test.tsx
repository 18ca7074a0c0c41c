import { createLineStatus } from '@dev/fakes/fixtures';
import {
  getLabels,
  pressControl,
  renderApp,
  setOnline,
} from '@tests/support/render-app';
import { screen } from 'expo-router/testing-library';

import { LIGHT_PALETTE } from '@/core/theme/palette';

describe('Acceptance check 7: line disruption', () => {
  const partClosure = createLineStatus({
    lineId: 'district',
    severity: 5,
    label: 'Part Closure',
    reason: 'The Richmond branch is closed.',
    periods: [{ from: '2027-01-13T04:30:00Z', to: '2027-01-15T01:29:00Z' }],
  });

  it('turns the bar red on Status', async () => {
    await renderApp('/status', { liveData: { lineStatuses: [partClosure] } });

    expect(
      screen.getByRole('button', { name: /^District line, Part closure/ })
    ).toHaveStyle({ backgroundColor: LIGHT_PALETTE.tones.error.background });
  });

  it('shows the reason and the periods on Line Detail', async () => {
    await renderApp('/status', { liveData: { lineStatuses: [partClosure] } });

    await pressControl(/^District line/);

    expect(screen.getByText('The Richmond branch is closed.')).toBeVisible();
    expect(
      screen.getByText('Wed 13 Jan, 04:30 to Fri 15 Jan, 01:29')
    ).toBeVisible();
  });
});

describe('Acceptance check 8: offline', () => {
  it('shows the cached arrivals with the offline banner', async () => {
    const app = await renderApp('/dashboard', { favouriteIds: ['HUBVXH'] });
    await setOnline(app, false);

    await pressControl(/^Vauxhall/);
    await pressControl('Arrivals');

    expect(screen.getByText('You’re offline')).toBeVisible();
    expect(getLabels(/^Victoria line to Brixton/)).toHaveLength(4);
  });

  it('shows the connection message on Plan', async () => {
    const app = await renderApp('/plan');

    await setOnline(app, false);

    expect(
      screen.getByText('Journey planner needs a connection')
    ).toBeVisible();
  });
});
