import type { Result } from 'neverthrow';

import { createRequiredContext } from '../context/create-required-context';
import type { Coordinates } from './geometry';

export type LocationError =
  'denied' | 'blocked' | 'disabled' | 'timeout' | 'unavailable';

export interface LocationService {
  /** Never shows a prompt. */
  readonly hasPermission: () => Promise<boolean>;
  /** Asks for foreground permission if it has not been given. */
  readonly getPosition: () => Promise<Result<Coordinates, LocationError>>;
}

export const [LocationContext, useLocationService] =
  createRequiredContext<LocationService>('LocationContext');
