import * as Location from 'expo-location';
import { err, ok, type Result } from 'neverthrow';

import { SECOND_MS } from '../time/durations';
import { raceWithTimeout } from '../time/race-with-timeout';
import type { Coordinates } from './geometry';
import type { LocationError, LocationService } from './location-service';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

type PositionResult = Result<Coordinates, LocationError>;

async function requestPosition(): Promise<PositionResult> {
  if (!(await Location.hasServicesEnabledAsync())) return err('disabled');
  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted)
    return err(permission.canAskAgain ? 'denied' : 'blocked');

  const position = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
  }).then(({ coords }): PositionResult =>
    ok({ lat: coords.latitude, lon: coords.longitude })
  );
  return raceWithTimeout(position, POSITION_TIMEOUT_MS, () => err('timeout'));
}

export const deviceLocationService: LocationService = {
  hasPermission: () =>
    Location.getForegroundPermissionsAsync().then(
      (permission) => permission.granted,
      () => false
    ),
  getPosition: () => requestPosition().catch(() => err('unavailable')),
};
