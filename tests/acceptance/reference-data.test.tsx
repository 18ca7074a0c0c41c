import { createFakeLocationService } from '@dev/fakes/device';
import { makeFirstInterchangeTight } from '@dev/scenarios/scenarios';
import { network } from '@tests/support/network';
import { getLabels, pressControl, renderApp } from '@tests/support/render-app';
import { screen } from 'expo-router/testing-library';
import { err } from 'neverthrow';

import { createNetwork } from '@/features/network/domain/network';

describe('Acceptance check 9: location refused', () => {
  it('lists toilets alphabetically, with no error', async () => {
    await renderApp('/toilets', {
      locationService: createFakeLocationService(err('denied')),
    });

    await pressControl('Sort by distance');

    const stationNames = getLabels(/, \w+ the gates/).map(
      (label) => label.split(',')[0]
    );
    expect(stationNames.slice(0, 3)).toEqual([
      'Abbey Wood',
      'Acton Central',
      'Acton Main Line',
    ]);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('Acceptance check 10: tight interchange', () => {
  it('tags a 20-minute walk with a 25-minute limit as tight', async () => {
    await renderApp('/interchanges', {
      network: createNetwork(makeFirstInterchangeTight(network)),
    });

    expect(
      screen.getByLabelText(
        /^Aldgate to Aldgate East, Tight, 20 min walk, Touch out and in within 25 min/
      )
    ).toBeVisible();
  });
});
