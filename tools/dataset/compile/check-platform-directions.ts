import {
  getOnwardHops,
  getRouteHops,
  getStationIdsOfHops,
} from '@/features/network/domain/line-routes';
import type { Network } from '@/features/network/domain/network';

import { WRONG_DIRECTION_PLATFORM_IDS } from '../curated/hop-platforms';
import { DatasetError } from '../dataset-error';
import type { ServiceRow } from '../sources/station-data';

/**
 * Checks the hop table against an independent source: where DirectionTowards
 * names a station on a platform's routes, that station must lie ahead.
 *
 * @throws DatasetError on the first platform that faces the wrong way.
 */
export function checkPlatformDirections(
  network: Network,
  services: readonly ServiceRow[]
): void {
  for (const {
    Line,
    PlatformUniqueId,
    DirectionTowards,
    location,
  } of services) {
    const line = network.findLine(Line);
    if (!line || WRONG_DIRECTION_PLATFORM_IDS.includes(PlatformUniqueId))
      continue;
    const isNamed = (stationId: string): boolean =>
      !PlatformUniqueId.startsWith(stationId) &&
      DirectionTowards.includes(network.getStation(stationId).name);
    const routes = line.routes
      .map((route) => getRouteHops(line, route))
      .filter((hops) =>
        hops.some((hop) => hop.departurePlatformIds.includes(PlatformUniqueId))
      );
    const isAhead = getOnwardHops(line, PlatformUniqueId)
      .flat()
      .some((hop) => isNamed(hop.toStationId));
    if (!isAhead && routes.flatMap(getStationIdsOfHops).some(isNamed)) {
      throw new DatasetError(
        `Trains from "${PlatformUniqueId}" do not reach DirectionTowards "${DirectionTowards}" in ${location}`
      );
    }
  }
}
