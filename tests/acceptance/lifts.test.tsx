import { createOutage } from '@dev/fakes/fixtures';
import { renderMap, zoomToStation } from '@tests/support/map';
import { getStation } from '@tests/support/network';
import { getLabels, renderApp } from '@tests/support/render-app';
import { screen, within } from 'expo-router/testing-library';

describe('Acceptance check 4: lift out, with an alternative', () => {
  const liveData = {
    outages: [createOutage(['HUBTCR-Lift-4'], 'Lift D is being repaired.')],
  };

  it('turns the station pin amber', async () => {
    await renderMap({ liveData });

    await zoomToStation(getStation('Tottenham Court Road'));

    const pin = screen.getByLabelText(/^Tottenham Court Road, 1 lift out/);
    expect(within(pin).getByTestId('pin-amber')).toBeOnTheScreen();
  });

  it('shows the red banner with the message in the lift guide', async () => {
    await renderApp(
      '/stations/HUBTCR/lift-guides/street-to-northern-northbound-3',
      { liveData }
    );

    expect(
      screen.getByRole('alert', {
        name: 'Lift D is out of service, Lift D is being repaired.',
      })
    ).toBeVisible();
  });

  it('shows the alternative route first', async () => {
    await renderApp(
      '/stations/HUBTCR/lift-guides/street-to-northern-northbound-3',
      { liveData }
    );

    expect(
      screen.getByRole('radio', { name: 'Alternative · 3 lifts' })
    ).toBeChecked();
    expect(getLabels(/^Step \d, Take/)).toEqual([
      'Step 2, Take Lift A down, To the ticket hall · HUBTCR-Lift-3, Working',
      'Step 3, Take Lift C down, To the Elizabeth line · HUBTCR-Lift-10, Working',
      'Step 4, Take Lift G down, To the Northern line · HUBTCR-Lift-12, Working',
    ]);
  });
});

describe('Acceptance check 5: every platform lift out', () => {
  it('turns the station pin red', async () => {
    const station = getStation('Green Park');
    await renderMap({
      liveData: {
        outages: [createOutage(station.lifts.map((lift) => lift.id))],
      },
    });

    await zoomToStation(station);

    const pin = screen.getByLabelText(/^Green Park, No step-free access/);
    expect(within(pin).getByTestId('pin-red')).toBeOnTheScreen();
  });
});
