import type { Result } from 'neverthrow';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '@/core/http/connectivity';
import type { Coordinates } from '@/core/location/geometry';
import type {
  LocationError,
  LocationService,
} from '@/core/location/location-service';

export const TRAFALGAR_SQUARE: Coordinates = { lat: 51.508, lon: -0.1281 };
export const EDINBURGH: Coordinates = { lat: 55.953, lon: -3.188 };

/** Stands in for connectivity or for the screen reader. */
export interface FakeSwitch extends Connectivity {
  readonly setValue: (value: boolean) => void;
}

export function createFakeSwitch(initialValue: boolean): FakeSwitch {
  const store = createStore(() => initialValue);
  return {
    setValue: (value) => store.setState(value),
    subscribe: (listener) => {
      listener(store.getState());
      return store.subscribe((value) => listener(value));
    },
  };
}

/** Has permission once a position has been requested successfully. */
export function createFakeLocationService(
  result: Result<Coordinates, LocationError>
): LocationService {
  let hasPermission = false;
  return {
    hasPermission: async () => hasPermission,
    getPosition: async () => {
      hasPermission = result.isOk();
      return result;
    },
  };
}
