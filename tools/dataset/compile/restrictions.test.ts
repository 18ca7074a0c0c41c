import { parseBoardingPoint, parseRestrictions } from './restrictions';
import { parseOpeningHours } from './toilets';

it.each([
  ['Stairlift only, up to 180kg', { kind: 'stairlift', maxWeightKg: 180 }],
  [
    'Side gate unlocked until 19:30',
    { kind: 'gateLockedInEvening', lockedAt: '19:30' },
  ],
  [
    'The interchange requires a 275m journey',
    { kind: 'longChange', lengthMetres: 275 },
  ],
])('types the note "%s"', (note, expectedRestriction) => {
  expect(parseRestrictions(note, '')).toEqual([expectedRestriction]);
});

it('rejects a note that it does not recognise', () => {
  expect(() => parseRestrictions('Mind the moat', 'Lifts.csv row 4')).toThrow(
    'Unrecognised accessibility note "Mind the moat" in Lifts.csv row 4'
  );
});

it.each([
  ['4 centre doors on cars 3 and 4', { cars: [3, 4], doors: 'centre' }],
  ['cars 1 (2nd door) and 6 (3rd door)', { cars: [1, 6], doors: [2, 3] }],
])('types the boarding point "%s"', (text, expectedPoint) => {
  expect(parseBoardingPoint(text, '')).toEqual(expectedPoint);
});

it('types opening hours with irregular spacing and a missing colon', () => {
  expect(
    parseOpeningHours('Mon to Sat 06:15 - 09:00 and 16:00-1845', '')
  ).toEqual({
    days: 'mondayToSaturday',
    periods: [
      { from: '06:15', to: '09:00' },
      { from: '16:00', to: '18:45' },
    ],
  });
});
