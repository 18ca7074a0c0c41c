import { formatLondonTime } from '@/core/time/london-time';
import type { Network } from '@/features/network/domain/network';
import type { Restriction } from '@/features/network/domain/restriction';
import type { Station } from '@/features/network/domain/station';

import { createPlatformDenial, type Denial } from './denial';

function isClosedEntrance(
  restriction: Restriction,
  name: string | undefined,
  epochMs: number
): boolean {
  if (
    restriction.kind !== 'mondayToSaturdayEntrance' ||
    restriction.entrance !== name
  )
    return false;
  const time = formatLondonTime(epochMs, 'time');
  return (
    formatLondonTime(epochMs, 'day').startsWith('Sun') ||
    time < restriction.opensAt ||
    time >= restriction.closesAt
  );
}

/** Denies street access while every step-free entrance is outside its published hours. */
export function getOpeningHoursDenials(
  network: Network,
  station: Station,
  epochMs: number
): Denial[] {
  if (station.platforms.every((platform) => platform.restrictions.length === 0))
    return [];
  const restrictions = station.platforms.flatMap(
    (platform) => platform.restrictions
  );
  const entrances = station.entranceIds
    .map(network.getEntrance)
    .filter((entrance) => entrance.stepFree);
  const isClosed =
    entrances.length > 0 &&
    entrances.every(({ name }) =>
      restrictions.some((restriction) =>
        isClosedEntrance(restriction, name, epochMs)
      )
    );
  return isClosed ? [createPlatformDenial('street', station.platforms)] : [];
}
