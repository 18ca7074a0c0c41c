import { getElement } from '@/core/collections/collections';
import type { OpeningHours, Toilet } from '@/features/network/domain/dataset';

import { DatasetError } from '../dataset-error';
import type { ToiletRow } from '../sources/station-data';

const TOILET_KINDS = {
  Male: 'male',
  Female: 'female',
  'All Genders': 'allGenders',
  'Baby Changing': 'babyChanging',
  ChangingPlaces: 'changingPlaces',
} as const;

const OPENING_DAYS: Readonly<Record<string, OpeningHours['days']>> = {
  Daily: 'daily',
  'Mon to Fri': 'mondayToFriday',
  'Mon to Sat': 'mondayToSaturday',
};

const OPENING_PERIOD = /^(?:(\d\d):?(\d\d) ?- ?|until )(\d\d):?(\d\d)$/;

export function parseOpeningHours(
  text: string,
  location: string
): OpeningHours | undefined {
  if (!text) return undefined;
  const error = new DatasetError(
    `Unrecognised OpeningHours "${text}" in ${location}`
  );
  const daysEntry = Object.entries(OPENING_DAYS).find(([prefix]) =>
    text.startsWith(prefix)
  );
  if (!daysEntry) throw error;
  const [prefix, days] = daysEntry;
  const periods = text
    .slice(prefix.length)
    .trim()
    .split(' and ')
    .filter(Boolean)
    .map((period) => {
      const match = OPENING_PERIOD.exec(period);
      if (!match) throw error;
      return {
        from: match[1] && `${match[1]}:${match[2]}`,
        to: `${getElement(match, 3)}:${getElement(match, 4)}`,
      };
    });
  return { days, periods };
}

export function compileToilet(row: ToiletRow): Toilet {
  return {
    id: `${row.StationUniqueId}-Toilet-${row.Id}`,
    stationId: row.StationUniqueId,
    kind: TOILET_KINDS[row.Type],
    insideGates: row.IsInsideGateLine,
    accessible: row.IsAccessible,
    babyChange: row.HasBabyChanging,
    notes: row.Location,
    needsRadarKey: row.RadarKey,
    needsStaff: row.AskStaff,
    hasFee: row.IsFeeCharged,
    openingHours: parseOpeningHours(row.OpeningHours, row.location),
  };
}
