import type { Coordinates } from '@/core/location/geometry';
import type { AccessLevel } from '@/features/live-data/domain/itinerary';
import { sortByDistance } from '@/features/network/domain/nearby-stations';
import type { Station } from '@/features/network/domain/station';
import {
  getBoarding,
  reachesTrain,
} from '@/features/step-free/domain/boarding';
import {
  type AccessContext,
  isPlatformUsable,
} from '@/features/step-free/domain/nearest-step-free';
import { getStreetAccess } from '@/features/step-free/domain/station-access';

/** Whether a journey can start or end at the station: it is open, and has `accessLevel` if one is given. */
export function isUsableEndpoint(
  { getConditions }: AccessContext,
  station: Station,
  accessLevel: AccessLevel | undefined
): boolean {
  const conditions = getConditions(station);
  if (!accessLevel) return getStreetAccess(station, conditions) !== 'closed';
  return station.platforms.some(
    (platform) =>
      isPlatformUsable(station, conditions, platform) &&
      (accessLevel === 'platform' ||
        platform.services.some((service) =>
          reachesTrain(getBoarding(service, conditions))
        ))
  );
}

export function findNearestEndpoint(
  context: AccessContext,
  position: Coordinates,
  accessLevel: AccessLevel | undefined
): Station | undefined {
  return sortByDistance(context.network.stations, position).find((station) =>
    isUsableEndpoint(context, station, accessLevel)
  );
}
