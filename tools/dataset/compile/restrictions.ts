import { getElement } from '@/core/collections/collections';
import type { Restriction } from '@/features/network/domain/restriction';
import type { BoardingPoint } from '@/features/network/domain/station';

import { DatasetError } from '../dataset-error';

type NoteRule = readonly [RegExp, (...groups: string[]) => Restriction];

const NOTE_RULES: readonly NoteRule[] = [
  [
    /stairlift.* (\d+) ?kg/i,
    (weight) => ({ kind: 'stairlift', maxWeightKg: Number(weight) }),
  ],
  [/lift available on request/i, () => ({ kind: 'onRequest' })],
  [/platform not always in use/i, () => ({ kind: 'partTimePlatform' })],
  [
    /The ([\w ]+) entrance to \w+ station is open between (\d\d:\d\d) and (\d\d:\d\d) on Monday to Saturday/,
    (entrance, opensAt, closesAt) => ({
      kind: 'mondayToSaturdayEntrance',
      entrance,
      opensAt,
      closesAt,
    }),
  ],
  [
    /((?:[A-Z]\w+ )+)entrance [\w ]*during Elizabeth line service/,
    (entrance) => ({
      kind: 'elizabethHoursEntrance',
      entrance: entrance.replace(/^The /, '').trim(),
    }),
  ],
  [
    /unlocked until (\d\d:\d\d)/i,
    (lockedAt) => ({ kind: 'gateLockedInEvening', lockedAt }),
  ],
  [/unlocked during AM peak/i, () => ({ kind: 'gateLockedOffPeak' })],
  [
    /ask staff to open exit.*for platform 1$/i,
    () => ({ kind: 'exitOpenedOnRequest' }),
  ],
  [
    /(\d+)m journey[^.]*steep ramps/i,
    (length) => ({ kind: 'steepRamps', lengthMetres: Number(length) }),
  ],
  [
    /interchange[^.]* requires a (\d+)m journey/i,
    (length) => ({ kind: 'longChange', lengthMetres: Number(length) }),
  ],
  [
    /leaving the train at (.+?), please travel in the correct carriage/i,
    (names) => ({
      kind: 'carriageMatters',
      stationNames: names.split(/, | or /),
    }),
  ],
  [
    /is via ([\w ]+) entrance, interchange footpath/i,
    (stationName) => ({ kind: 'accessViaStation', stationName }),
  ],
];

const ENTRANCE_NOTE =
  /\b(?:Use|via) (?:the )?([A-Z].+?) (?:e[nm]trance|for platform)/;

// Entrance notes become `Platform.entranceStreet`. Travel advice restricts nothing.
const OTHER_KNOWN_NOTES = [
  ENTRANCE_NOTE,
  /Use the ticket hall/,
  /change (between trains|there)/,
];

/**
 * Converts a free-text accessibility note to typed restrictions.
 *
 * @throws DatasetError if the note is not recognised, so that none is dropped silently.
 */
export function parseRestrictions(
  note: string,
  location: string
): Restriction[] {
  const restrictions = NOTE_RULES.flatMap(([pattern, createRestriction]) => {
    const match = pattern.exec(note);
    return match ? createRestriction(...match.slice(1)) : [];
  });
  if (
    note &&
    restrictions.length === 0 &&
    !OTHER_KNOWN_NOTES.some((pattern) => pattern.test(note))
  ) {
    throw new DatasetError(
      `Unrecognised accessibility note "${note}" in ${location}`
    );
  }
  return restrictions;
}

/** Returns the entrance that a note names, with the direction that it is for. */
export function parseEntranceNote(note: string): {
  readonly street?: string;
  readonly direction?: string;
} {
  return {
    street: ENTRANCE_NOTE.exec(note)?.[1],
    direction: /e[nm]trance for (\w+bound)/.exec(note)?.[1],
  };
}

/** @throws DatasetError if `text` is neither blank nor a recognised form. */
export function parseBoardingPoint(
  text: string,
  location: string
): BoardingPoint | undefined {
  if (!text) return undefined;
  const numberedDoors = [...text.matchAll(/(\d+) \((\d)\w\w door\)/g)];
  if (numberedDoors.length > 0) {
    return {
      cars: numberedDoors.map((match) => Number(match[1])),
      doors: numberedDoors.map((match) => Number(match[2])),
    };
  }
  const match = /(centre|double) doors on cars? (\d+(?: and \d+)?)/.exec(text);
  if (!match)
    throw new DatasetError(
      `Unrecognised LocationOfLevelAccess "${text}" in ${location}`
    );
  return {
    cars: getElement(match, 2).split(' and ').map(Number),
    doors: match[1] === 'centre' ? 'centre' : 'double',
  };
}
