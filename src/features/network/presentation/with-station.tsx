import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { NotFoundScreen } from '@/core/errors/not-found-screen';

import type { Station } from '../domain/station';
import { useNetwork } from './network-context';

export interface StationProps {
  readonly station: Station;
}

/** Passes a screen the station of its route, or shows the not-found screen. */
export function withStation(
  StationScreen: ComponentType<StationProps>
): ComponentType {
  return function StationRoute(): ReactNode {
    const { stationId } = useLocalSearchParams<{ stationId: string }>();
    const station = useNetwork().findStation(stationId);
    return station ? (
      <StationScreen key={station.id} station={station} />
    ) : (
      <NotFoundScreen />
    );
  };
}
