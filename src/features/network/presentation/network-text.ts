import { formatList } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';

import { formatLineNames } from '../domain/names';
import type { Network } from '../domain/network';
import type { Station } from '../domain/station';

/** Returns "Jubilee and Windrush". */
export function listLineNames(
  network: Network,
  lineIds: readonly string[]
): string {
  return formatList(lineIds.map((lineId) => network.getLine(lineId).name));
}

/** Returns "Jubilee and Windrush lines". */
export function formatLines(
  network: Network,
  lineIds: readonly string[]
): string {
  return formatLineNames(lineIds.map(network.getLine));
}

export function formatZone(station: Station): string {
  return station.zone
    ? strings.station.zone(station.zone)
    : strings.station.outsideZones;
}
