import { getStation, network } from '@tests/support/network';
import { array, assert, constantFrom, property } from 'fast-check';

import { parseMessage } from './parse-message';

/** Returns each denial as its kind and its platform numbers or entrance names. */
function describeDenials(stationName, message, hasKnownLifts = false) {
  return parseMessage(
    { network, station: getStation(stationName), hasKnownLifts },
    message
  ).map(({ kind, platformIds = [], entranceIds = [] }) =>
    [
      kind,
      ...platformIds.map((id) => network.getPlatform(id).number).sort(),
      ...entranceIds.map((id) => network.getEntrance(id).name),
    ].join(' ')
  );
}

it.each([
  ['Green Park', '', 'platforms 1 2 3 4 5 6'],
  ['Green Park', 'at Green Park station', 'platforms 1 2 3 4 5 6'],
  ['Green Park', 'to the Jubilee line', 'platforms 5 6'],
  [
    'Green Park',
    'to and from the Piccadilly and Victoria lines',
    'platforms 1 2 3 4',
  ],
  [
    'Green Park',
    'to the southbound Victoria line and Jubilee line',
    'platforms 4 5 6',
  ],
  ['Green Park', 'to platforms 1-3', 'platforms 1 2 3'],
  ['Green Park', 'to platforms 2 & 5', 'platforms 2 5'],
  ['Green Park', 'from street level', 'street 1 2 3 4 5 6'],
  ['Fulham Broadway', 'to the eastbound platform', 'platforms 2'],
  [
    'Westminster',
    'to the westbound Circle and District lines and the Jubilee line',
    'platforms 1 3 4',
  ],
  ['West Ham', 'to the District and Hammersmith & City lines', 'platforms 1 2'],
  [
    'Finsbury Park',
    'to the northbound Piccadilly and Victoria lines',
    'platforms 1 2',
  ],
  [
    'Wembley Central',
    'to the southbound Bakerloo line / Lioness line platform',
    'platforms 2',
  ],
  ['Stratford', 'to platforms 1, 2 and 12', 'platforms 1 2'],
  ['Greenwich', 'for trains towards Canary Wharf', 'platforms 3'],
  ['Poplar', 'for trains towards Canning Town and Stratford', 'platforms 1 2'],
  ['Imperial Wharf', 'for trains to Willesden Jn', 'platforms 2'],
  ['Canada Water', 'to London Overground platforms', 'platforms 3 4'],
  ['Farringdon', 'to the northbound Thameslink platform', 'platforms'],
  ['Crystal Palace', 'to platform 1', 'platforms'],
  [
    'Bank',
    'to/from the King William Street entrance',
    'entrance King William Street',
  ],
  ['Star Lane', 'to/from Stephenson Street', 'entrance Stephenson Street'],
  [
    'Barbican',
    'between the westbound platform and the Elizabeth line at Farringdon',
    'sharedLifts',
  ],
])('resolves "%s: not available %s"', (stationName, scope, expectedDenial) => {
  const message = `${stationName}: No Step Free Access - Step free access is not available ${scope} due to a fault. Please ask staff.`;

  expect(describeDenials(stationName, message)).toEqual([expectedDenial]);
});

it.each([
  'There will be no step-free access to/from the southbound platform until May.',
  'STEP-FREE ACCESS TO THE SOUTHBOUND PLATFORM IS CURRENTLY UNAVAILABLE',
  'No step free\nexit from platfrom 2',
  'Due to a fault, step‑free access isn’t available for southbound trains.',
  'No Step Free Access - The lift to platform 2 is out of service.',
])('reads the wording "%s"', (message) => {
  expect(describeDenials('Vauxhall', message)).toEqual(['platforms 2']);
});

it.each([
  ['an unknown area', 'Step free access is not available to the annexe.'],
  ['an unknown platform', 'Step free access is not available to platform 19.'],
  [
    'a line that does not call here',
    'Step free access is not available to the Central line.',
  ],
  [
    'an unknown destination',
    'Step free access is not available for trains towards Paris.',
  ],
  [
    'a headline over unrelated text',
    'Vauxhall: No Step Free Access - Minor delays on the whole line.',
  ],
  [
    'an unknown wording',
    'Wheelchair users cannot reach the trains this evening.',
  ],
  [
    'an unknown wording without a negation',
    'We have lost step-free access this evening.',
  ],
  ['a lift fault without a lift record', 'The lifts are out of service.'],
  ['a broken lift', 'The lift is broken.'],
])('puts the station in doubt for %s', (_name, message) => {
  expect(describeDenials('Vauxhall', message)).toEqual(['doubt 1 2']);
});

describe('a bypass', () => {
  const DENIAL = 'Step free access is not available to the Northern line.';

  it.each([
    'Use the entrance on Cannon Street instead.',
    'For step free access to the DLR and the Northern line, use the entrance on Cannon Street.',
    'Please use the ramp.',
  ])('restores the platforms with "%s"', (advice) =>
    expect(describeDenials('Bank', `${DENIAL} ${advice}`, true)).toEqual([
      'platforms',
    ])
  );

  it.each([
    ['a bus', 'Use the ramp on bus 21 to London Bridge.'],
    ['another station', 'Please use the lift at Moorgate.'],
    ['another station named first', 'Please use Moorgate, which has lifts.'],
    ['the entrance of another station', 'Use the Moorgate station entrance.'],
    [
      'another line',
      'For step free access to the DLR, use the entrance on Cannon Street.',
    ],
    ['other platforms', 'Use the Walbrook entrance for all other platforms.'],
    ['a negation', 'You will not be able to use the lift.'],
    ['stairs', 'Please use the stairs from the main entrance.'],
  ])('does not count if it names %s', (_name, advice) => {
    expect(describeDenials('Bank', `${DENIAL} ${advice}`, true)).toEqual([
      'platforms 3 4',
    ]);
  });
});

it.each([
  'There is no down escalator in service.',
  'The stairs to platform 2 are closed.',
  'The walking route between these platforms will be closed.',
  'The footbridge is closed. Step-free access remains available via the ramps.',
])('removes nothing for "%s"', (message) => {
  expect(describeDenials('Vauxhall', message)).toEqual([]);
});

it('leaves a fault of a known lift to the graph', () => {
  expect(
    describeDenials('Vauxhall', 'Lift 1 is out of service.', true)
  ).toEqual([]);
});

it('closes the platforms at which trains do not call', () => {
  expect(
    describeDenials(
      'Barons Court',
      'Until May, westbound trains will not call here.'
    )
  ).toEqual(['closure 1 2']);
});

it('names only the platforms of the station, for any mix of phrases', () => {
  const phraseArbitrary = constantFrom(
    'no step free access',
    'is not available',
    'to',
    'between',
    'and',
    'the',
    'platforms 1-3',
    'towards',
    'Bank',
    'line',
    'Central',
    'eastbound',
    '(',
    ')',
    '.',
    'use the lift'
  );

  assert(
    property(
      constantFrom(...network.stations),
      array(phraseArbitrary, { minLength: 6 }),
      (station, phrases) => {
        const platformIds = parseMessage(
          { network, station, hasKnownLifts: false },
          phrases.join(' ')
        ).flatMap((denial) => denial.platformIds ?? []);

        expect(platformIds.filter((id) => !id.startsWith(station.id))).toEqual(
          []
        );
      }
    )
  );
});
