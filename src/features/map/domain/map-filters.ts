import { MODES } from '@/features/network/domain/line';
import type { Station } from '@/features/network/domain/station';
import {
  type AccessContext,
  isPlatformUsable,
} from '@/features/step-free/domain/nearest-step-free';
import { hasLiftOutage } from '@/features/step-free/domain/station-access';

export const MAP_FILTERS = [
  'liftsOut',
  'stepFree',
  'toilets',
  ...MODES,
] as const;

export type MapFilter = (typeof MAP_FILTERS)[number];

/** A station must have one of the chosen modes, and meet each of the other filters. */
export function filterStations(
  { network, getConditions }: AccessContext,
  filters: readonly MapFilter[]
): Station[] {
  const modes = MODES.filter((mode) => filters.includes(mode));
  return network.stations.filter(
    (station) =>
      (modes.length === 0 ||
        modes.some((mode) => station.modes.includes(mode))) &&
      (!filters.includes('toilets') || station.toiletIds.length > 0) &&
      (!filters.includes('liftsOut') ||
        hasLiftOutage(getConditions(station))) &&
      (!filters.includes('stepFree') ||
        station.platforms.some((platform) =>
          isPlatformUsable(station, getConditions(station), platform)
        ))
  );
}
