import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import type { Station } from '@/features/network/domain/station';

import { StationSearch } from './station-search';

export function openStation(station: Station): void {
  router.push(routes.toStation(station.id));
}

export function SearchScreen(): ReactNode {
  return (
    <StationSearch
      label={strings.common.searchStations}
      onSelect={openStation}
    />
  );
}
