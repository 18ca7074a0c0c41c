import { useCallback, useState } from 'react';

import type { Coordinates } from '@/core/location/geometry';
import {
  type LocationError,
  useLocationService,
} from '@/core/location/location-service';

import { isNearNetwork } from '../domain/nearby-stations';
import { useNetwork } from './network-context';

export type PositionError = LocationError | 'farFromLondon';

export type PositionState =
  | { readonly status: 'idle' | 'locating' }
  | { readonly status: 'located'; readonly position: Coordinates }
  | { readonly status: 'failed'; readonly error: PositionError };

interface PositionRequest {
  readonly state: PositionState;
  /** Asks for permission if necessary, and resolves with the final state. */
  readonly requestPosition: () => Promise<PositionState>;
}

export function usePosition(): PositionRequest {
  const locationService = useLocationService();
  const { stations } = useNetwork();
  const [state, setState] = useState<PositionState>({ status: 'idle' });

  const requestPosition = useCallback(async () => {
    setState({ status: 'locating' });
    const finalState = (
      await locationService.getPosition()
    ).match<PositionState>(
      (position) =>
        isNearNetwork(stations, position)
          ? { status: 'located', position }
          : { status: 'failed', error: 'farFromLondon' },
      (error) => ({ status: 'failed', error })
    );
    setState(finalState);
    return finalState;
  }, [locationService, stations]);

  return { state, requestPosition };
}
