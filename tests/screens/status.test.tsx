import { createLineStatus, createOutage } from '@dev/fakes/fixtures';
import {
  advanceTime,
  getLabels,
  pressControl,
  renderApp,
} from '@tests/support/render-app';
import { createStubbedTfl } from '@tests/support/tfl';
import { screen } from 'expo-router/testing-library';

const RICHMOND_CLOSURE = createLineStatus({
  lineId: 'district',
  severity: 5,
  label: 'Part Closure',
  section: [['HUBGUN', 'HUBKWG', 'HUBRMD']],
});

it('lists a disrupted line first, with its section', async () => {
  await renderApp('/status', {
    liveData: { lineStatuses: [RICHMOND_CLOSURE] },
  });

  expect(getLabels(/ line, /)[0]).toBe(
    'District line, Part closure, Gunnersbury to Richmond'
  );
});

it('groups planned works by day', async () => {
  const plannedStatuses = [
    {
      ...RICHMOND_CLOSURE,
      periods: [{ from: '2027-01-16T04:30:00Z', to: '2027-01-17T01:29:00Z' }],
    },
  ];
  await renderApp('/status', { liveData: { plannedStatuses } });

  await pressControl('Planned', 'radio');

  expect(
    screen.getByRole('heading', { name: 'Saturday 16 January' })
  ).toBeVisible();
});

it('links the lift count to the outage list', async () => {
  await renderApp('/status', {
    liveData: { outages: [createOutage(['HUBBRX-Lift-1', 'HUBBRX-Lift-2'])] },
  });

  await pressControl(/^2 lifts out/);

  expect(screen).toHavePathname('/lift-outages');
});

it('requests detail only for a disrupted line, and again only when its status changes', async () => {
  const status = { statusSeverity: 9, reason: 'Signal fault' };
  const lines = [
    { id: 'central', lineStatuses: [status] },
    { id: 'circle', lineStatuses: [{ statusSeverity: 10 }] },
  ];
  const { fetch } = await renderApp(
    '/status',
    createStubbedTfl((url) =>
      url.includes('detail') ? lines.slice(0, 1) : lines
    )
  );

  await advanceTime(125_000);
  status.statusSeverity = 6;
  await advanceTime(60_000);
  await advanceTime(60_000);

  expect(
    fetch.mock.calls.map(([url]) => url).filter((url) => url.includes('detail'))
  ).toEqual(
    Array(2).fill('https://api.tfl.gov.uk/Line/central/Status?detail=true')
  );
});

describe('Line Detail', () => {
  it('marks exactly the affected segments', async () => {
    await renderApp('/lines/district', {
      liveData: { lineStatuses: [RICHMOND_CLOSURE] },
    });

    expect(
      getLabels(/Part closure to the next station/).map(
        (label) => label.split(',')[0]
      )
    ).toEqual(['Richmond', 'Kew Gardens']);
  });

  it('says so where TfL gives no section', async () => {
    await renderApp('/lines/district', {
      liveData: { lineStatuses: [{ ...RICHMOND_CLOSURE, section: undefined }] },
    });

    expect(screen.getByText(/nothing is shaded/)).toBeVisible();
  });

  it('opens a station from the strip', async () => {
    await renderApp('/lines/victoria');

    await pressControl(/^Brixton, Step-free/);

    expect(screen).toHavePathname('/stations/HUBBRX');
  });

  it('saves the line to the Dashboard', async () => {
    await renderApp('/(status)/lines/victoria');

    await pressControl('Save Victoria');
    await pressControl('Dashboard', 'tab');

    expect(
      screen.getByRole('button', { name: 'Victoria line, Good service' })
    ).toBeVisible();
  });
});
