import { createOutage } from '@dev/fakes/fixtures';
import {
  createItineraryFixture,
  createRailLeg,
} from '@tests/support/itineraries';
import { NOW_MS } from '@tests/support/network';
import { getLabels, pressControl, renderApp } from '@tests/support/render-app';
import { screen } from 'expo-router/testing-library';

describe('Acceptance check 6: step-free journey filtering', () => {
  it('shows 2 of 3 journeys and "1 hidden" when one needs a lift that is out', async () => {
    const viaGreenPark = [
      createRailLeg('victoria', 'Brixton', 'Green Park'),
      createRailLeg('jubilee', 'Green Park', 'Westminster'),
    ];
    const viaVictoria = [
      createRailLeg('victoria', 'Brixton', 'Victoria'),
      createRailLeg('district', 'Victoria', 'Westminster'),
    ];
    const itineraries = [
      createItineraryFixture(viaGreenPark),
      createItineraryFixture(viaVictoria),
      createItineraryFixture(viaVictoria, NOW_MS + 60_000),
    ];
    await renderApp('/plan?from=HUBBRX&to=HUBWSM', {
      liveData: {
        itineraries,
        outages: [createOutage(['940GZZLUGPK-Lift-2'])],
      },
    });

    await pressControl('Step-free', 'switch');
    await pressControl('Search journeys');

    expect(getLabels(/30 minutes/)).toHaveLength(2);
    expect(
      screen.getByLabelText(
        '1 hidden, It needs a lift that is out at Green Park'
      )
    ).toBeVisible();
  });
});

describe('Acceptance check 11: same station', () => {
  it('disables the search and shows an inline error', async () => {
    await renderApp('/plan?from=HUBBRX&to=HUBBRX');

    expect(
      screen.getByRole('button', { name: 'Search journeys' })
    ).toBeDisabled();
    expect(
      screen.getByText('From and To must be different stations')
    ).toBeVisible();
  });
});
