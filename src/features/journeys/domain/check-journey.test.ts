import {
  createLineStatus,
  createNotice,
  createOutage,
} from '@dev/fakes/fixtures';
import {
  createItineraryFixture,
  createRailLeg,
} from '@tests/support/itineraries';
import { createContext, NOW_MS } from '@tests/support/network';

import { checkJourney } from './check-journey';
import { getJourneyResults } from './journey-results';

const KINGS_CROSS = "King's Cross St Pancras";
const TO_GREEN_PARK = createRailLeg('victoria', KINGS_CROSS, 'Green Park');

function checkLegs(legs, inputs = {}, options = {}) {
  return checkJourney(createContext(inputs), createItineraryFixture(legs), {
    timeMs: NOW_MS,
    accessLevel: 'platform',
    ...options,
  });
}

const getReasons = (journey) =>
  journey.issues.map(({ reason, stationName }) =>
    `${reason} ${stationName}`.trim()
  );

it('lists the lifts at both stations', () => {
  const { verdict, legs } = checkLegs([TO_GREEN_PARK]);

  expect(verdict).toBe('confirmed');
  expect(legs[0].liftIds).toEqual(
    expect.arrayContaining([
      'HUBKGX-Lift-8',
      '940GZZLUGPK-Lift-5',
      '940GZZLUGPK-Lift-4',
    ])
  );
});

it('uses a working alternative inside a station', () => {
  const { verdict, legs } = checkLegs([TO_GREEN_PARK], {
    outages: [createOutage(['940GZZLUGPK-Lift-5'])],
  });

  expect(verdict).toBe('confirmed');
  expect(legs[0].transferAfter).toMatchObject({
    isDetour: true,
    liftIds: ['940GZZLUGPK-Lift-6', '940GZZLUGPK-Lift-4'],
  });
});

it('blocks a journey whose lift and its alternative are out', () => {
  expect(
    getReasons(
      checkLegs([TO_GREEN_PARK], {
        outages: [createOutage(['940GZZLUGPK-Lift-5', '940GZZLUGPK-Lift-6'])],
      })
    )
  ).toEqual(['liftOut Green Park']);
});

it.each([
  ['northern', KINGS_CROSS, 'Borough', 'Borough'],
  ['northern', 'Borough', 'Morden', 'Borough'],
  ['metropolitan', 'Euston Square', KINGS_CROSS, 'Euston Square'],
  ['district', 'West Brompton', 'Wimbledon', 'West Brompton'],
  ['lioness', 'Hatch End', 'Euston', 'Hatch End'],
])(
  'blocks the direct %s train from %s to %s',
  (lineId, fromName, toName, expectedStationName) => {
    expect(
      getReasons(checkLegs([createRailLeg(lineId, fromName, toName)]))
    ).toEqual([`notStepFree ${expectedStationName}`]);
  }
);

it('confirms Morden to Borough but not the return', () => {
  expect(
    checkLegs([createRailLeg('northern', 'Morden', 'Borough')])
  ).toMatchObject({ verdict: 'confirmed', returnVerdict: 'blocked' });
});

it('needs no street access for a change', () => {
  const legs = [
    createRailLeg('victoria', 'Brixton', 'Oxford Circus'),
    createRailLeg('bakerloo', 'Oxford Circus', 'Paddington'),
  ];

  expect(checkLegs(legs).verdict).toBe('confirmed');
});

it('reads a walk inside a station as part of the change', () => {
  const walk = {
    mode: 'walking',
    fromId: 'HUBZCW',
    toId: 'HUBZCW',
    stops: [],
    disruptions: [],
  };
  const legs = [
    createRailLeg('jubilee', 'Bermondsey', 'Canada Water'),
    walk,
    createRailLeg('windrush', 'Canada Water', 'Hoxton'),
  ];

  expect(
    checkLegs(legs, { outages: [createOutage(['HUBZCW-Lift-4'])] }).verdict
  ).toBe('confirmed');
});

it('finds the direction of a train that skips stops', () => {
  const leg = createRailLeg(
    'metropolitan',
    'Harrow-on-the-Hill',
    'Euston Square'
  );

  expect(
    getReasons(checkLegs([{ ...leg, stops: leg.stops.slice(-1) }]))
  ).toEqual(['notStepFree Euston Square']);
});

describe('does not confirm a journey', () => {
  it('while lift status is unknown', () => {
    expect(
      checkLegs([TO_GREEN_PARK], { isLiftReportCurrent: false }).verdict
    ).toBe('unconfirmed');
  });

  it('while notices are unchecked', () => {
    const context = { ...createContext(), areNoticesChecked: false };

    expect(
      getReasons(
        checkJourney(context, createItineraryFixture([TO_GREEN_PARK]), {
          timeMs: NOW_MS,
        })
      )
    ).toEqual(['noticesUnchecked']);
  });

  it('if only some of the candidate platforms are step-free', () => {
    const journey = checkLegs(
      [createRailLeg('northern', 'London Bridge', 'Morden')],
      { outages: [createOutage(['940GZZLUMDN-Lift-1'])] }
    );

    expect(getReasons(journey)).toEqual(['platformUncertain Morden']);
  });

  it.each(['replacementBus', 'otherOperator'])(
    'with a leg of mode %s',
    (mode) => {
      expect(
        checkLegs([{ ...TO_GREEN_PARK, mode, lineId: undefined }]).verdict
      ).toBe('unconfirmed');
    }
  );

  it('that crosses a closed section', () => {
    const lineStatuses = [
      createLineStatus({
        lineId: 'victoria',
        severity: 3,
        section: [['HUBKGX', 'HUBEUS']],
      }),
    ];

    expect(getReasons(checkLegs([TO_GREEN_PARK], { lineStatuses }))).toEqual([
      `lineClosed ${KINGS_CROSS}`,
    ]);
  });
});

describe('the "to train" level', () => {
  const legs = [createRailLeg('central', 'Buckhurst Hill', 'Debden')];

  it('accepts a staff ramp', () => {
    expect(checkLegs(legs, {}, { accessLevel: 'train' }).verdict).toBe(
      'confirmed'
    );
  });

  it('blocks a journey when a notice withdraws the ramp', () => {
    const notices = [
      createNotice({
        stationId: '940GZZLUBKH',
        message: 'Boarding ramps are not available.',
        period: { from: '2027-01-13T05:00:00Z' },
      }),
    ];

    expect(
      getReasons(checkLegs(legs, { notices }, { accessLevel: 'train' }))
    ).toEqual(['boarding Buckhurst Hill']);
  });
});

it('checks a future journey against the notices in force at its time', () => {
  const notices = [
    createNotice({
      stationId: '940GZZLUGPK',
      message: 'There will be no step-free access.',
      period: { from: '2027-01-15T05:00:00Z' },
    }),
  ];

  expect(
    getReasons(
      checkLegs(
        [TO_GREEN_PARK],
        { notices },
        { timeMs: Date.parse('2027-01-15T09:00:00Z') }
      )
    )
  ).toEqual(['denied Green Park']);
});

describe('results', () => {
  it('hide nothing in standard mode', () => {
    const itineraries = [
      createItineraryFixture([createRailLeg('northern', 'Borough', 'Morden')]),
    ];

    expect(
      getJourneyResults(createContext(), itineraries, { timeMs: NOW_MS }).hidden
    ).toEqual([]);
  });

  it('show at most five journeys', () => {
    expect(
      getJourneyResults(
        createContext(),
        Array(7).fill(createItineraryFixture([TO_GREEN_PARK])),
        { timeMs: NOW_MS }
      ).shown
    ).toHaveLength(5);
  });
});
