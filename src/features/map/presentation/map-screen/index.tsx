import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useIsScreenReaderEnabled } from '@/core/accessibility/screen-reader';
import { Column } from '@/core/components/layout';
import { Screen } from '@/core/components/screen';
import { SectionTitle } from '@/core/components/section';
import { VirtualList } from '@/core/components/virtual-list';
import { strings } from '@/core/i18n/strings';
import { sortByDistance } from '@/features/network/domain/nearby-stations';
import type { Station } from '@/features/network/domain/station';
import { useNetwork } from '@/features/network/presentation/network-context';
import { PositionBanner } from '@/features/network/presentation/position-banner';
import { usePosition } from '@/features/network/presentation/use-position';
import { openStation } from '@/features/search/presentation/search-screen';
import { createAccessContext } from '@/features/step-free/domain/station-access';
import { AccessFeedBanner } from '@/features/step-free/presentation/access-feed-banner';
import { StationRow } from '@/features/step-free/presentation/station-row';
import {
  useAccessPolling,
  useAccessStore,
} from '@/features/step-free/presentation/use-access';

import { filterStations, type MapFilter } from '../../domain/map-filters';
import { CENTRAL_LONDON, useStationMap } from '../station-map';
import { MapControls } from './_map-controls';
import { MapEmpty } from './_map-empty';
import { MapHeader } from './_map-header';
import { MapSheet } from './_map-sheet';

const text = strings.map;

const NEARBY_LONGITUDE_SPAN = 0.03;

function useFilteredStations(
  filters: readonly MapFilter[]
): readonly Station[] {
  const network = useNetwork();
  return useStore(
    useAccessStore(),
    useShallow((accesses) =>
      filterStations(createAccessContext(network, accesses), filters)
    )
  );
}

export function MapScreen(): ReactNode {
  useAccessPolling();
  const { StationMap } = useStationMap();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [prefersList, setPrefersList] = useState<boolean>();
  const [filters, setFilters] = useState<readonly MapFilter[]>([]);
  const [selectedStation, setSelectedStation] = useState<Station>();
  const [camera, setCamera] = useState(CENTRAL_LONDON);
  const { state, requestPosition } = usePosition();
  const stations = useFilteredStations(filters);
  const isList = prefersList ?? isScreenReaderEnabled;
  const position = state.status === 'located' ? state.position : undefined;
  const sheetStation = isList
    ? undefined
    : stations.find((station) => station === selectedStation);

  async function moveToUser(): Promise<void> {
    const result = await requestPosition();
    setCamera(
      result.status === 'located'
        ? { centre: result.position, longitudeSpan: NEARBY_LONGITUDE_SPAN }
        : { ...CENTRAL_LONDON }
    );
  }

  return (
    <Screen isFullBleed>
      {!isList && (
        <StationMap
          stations={stations}
          selectedStation={sheetStation}
          camera={camera}
          userPosition={position}
          onSelectStation={
            isScreenReaderEnabled ? openSelectedStation : setSelectedStation
          }
        />
      )}
      <MapHeader filters={filters} onFiltersChange={setFilters}>
        <AccessFeedBanner />
        <PositionBanner
          state={state}
          fallbackTitle={
            isList ? strings.toilets.sortedAlphabetically : text.showingCentre
          }
        />
        {stations.length === 0 && (
          <MapEmpty filters={filters} onClear={() => setFilters([])} />
        )}
      </MapHeader>
      <Column fills style={styles.body}>
        {isList && stations.length > 0 && (
          <VirtualList
            data={position ? sortByDistance(stations, position) : stations}
            resetKey={filters.join() + state.status}
            keyExtractor={(station) => station.id}
            renderItem={({ item }) => (
              <StationRow
                station={item}
                showsLiftStatus
                onSelect={openStation}
              />
            )}
            ListHeaderComponent={
              <SectionTitle>{text.stationCount(stations.length)}</SectionTitle>
            }
          />
        )}
      </Column>
      <MapControls
        isList={isList}
        onListChange={setPrefersList}
        onLocate={moveToUser}
      />
      {sheetStation && (
        <MapSheet
          station={sheetStation}
          onClose={() => setSelectedStation(undefined)}
        />
      )}
    </Screen>
  );
}

/** A screen reader cannot follow the sheet, so a pin opens the station itself. */
function openSelectedStation(station: Station | undefined): void {
  if (station) openStation(station);
}

const styles = StyleSheet.create({ body: { pointerEvents: 'box-none' } });
