import {
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import MapView, {
  type MapPressEvent,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import { useHardwareBack } from '@/core/navigation/use-hardware-back';
import { usePalette } from '@/core/theme/use-palette';
import type { Station } from '@/features/network/domain/station';
import { useNetwork } from '@/features/network/presentation/network-context';

import { getLinePaths } from '../../domain/line-paths';
import {
  getLineStrokes,
  type MapCamera,
  MAX_NAMED_LONGITUDE_SPAN,
  type StationMapProps,
} from '../station-map';
import {
  ClusterMarker,
  SelectedStationContext,
  SelectionMarker,
  ShowsNamesContext,
  StationMarker,
  toLatLng,
} from './_map-markers';
import { getMapStyle } from './_map-style';

// In units of 1/512 of a 256-point tile, so about one touch target.
const CLUSTER_RADIUS = 44;
// Keeps a zoomed cluster clear of the floating controls.
const CLUSTER_EDGE_PADDING = { top: 200, right: 60, bottom: 120, left: 60 };

/** The parts of the clustering library's untyped values that the map reads. */
interface Cluster {
  readonly id: number;
  readonly geometry: { readonly coordinates: readonly [number, number] };
  readonly onPress: () => void;
}

interface ClusterIndex {
  readonly getLeaves: (
    clusterId: number,
    limit: number
  ) => { readonly properties: { readonly station: Station } }[];
}

function toRegion({ centre, longitudeSpan }: MapCamera): Region {
  return {
    ...toLatLng(centre),
    latitudeDelta: longitudeSpan,
    longitudeDelta: longitudeSpan,
  };
}

export function GoogleStationMap({
  stations,
  selectedStation,
  camera,
  userPosition,
  onSelectStation,
}: StationMapProps): ReactNode {
  const palette = usePalette();
  const network = useNetwork();
  const mapRef = useRef<MapView>(null);
  const clusterIndexRef = useRef<ClusterIndex>(null);
  const [showsNames, setShowsNames] = useState(false);
  const mapStyle = useMemo(() => getMapStyle(palette), [palette]);
  useEffect(() => mapRef.current?.animateToRegion(toRegion(camera)), [camera]);
  useHardwareBack(selectedStation && (() => onSelectStation(undefined)));

  // The library rebuilds its index whenever the identity of its children changes.
  const children = useMemo(
    () => [
      <SelectionMarker key="selection" />,
      ...stations.map((station) => (
        <StationMarker
          key={station.id}
          station={station}
          coordinate={toLatLng(station)}
          onSelect={onSelectStation}
        />
      )),
      ...getLinePaths(network).flatMap(({ key, line, points }) =>
        getLineStrokes(line, palette).map(({ colour, width }, index) => (
          <Polyline
            key={`${key}-${width}`}
            coordinates={points.map(toLatLng)}
            strokeColor={colour}
            strokeWidth={width}
            zIndex={index}
          />
        ))
      ),
    ],
    [stations, network, palette, onSelectStation]
  );

  const renderCluster = useCallback(({ id, geometry, onPress }: Cluster) => {
    const [lon, lat] = geometry.coordinates;
    const stationIds =
      clusterIndexRef.current
        ?.getLeaves(id, Infinity)
        .map((leaf) => leaf.properties.station.id) ?? [];
    return (
      <ClusterMarker
        key={`cluster-${id}`}
        stationIds={stationIds}
        coordinate={toLatLng({ lat, lon })}
        onPress={onPress}
      />
    );
  }, []);

  function handleMapPress(event: MapPressEvent): void {
    if (event.nativeEvent.action !== 'marker-press') onSelectStation(undefined);
  }

  return (
    <SelectedStationContext value={selectedStation}>
      <ShowsNamesContext value={showsNames}>
        <ClusteredMapView
          provider={PROVIDER_GOOGLE}
          style={StyleSheet.absoluteFill}
          mapRef={(map: unknown) => {
            mapRef.current = map instanceof MapView ? map : null;
          }}
          superClusterRef={clusterIndexRef}
          initialRegion={toRegion(camera)}
          customMapStyle={mapStyle}
          radius={CLUSTER_RADIUS}
          edgePadding={CLUSTER_EDGE_PADDING}
          renderCluster={renderCluster}
          animationEnabled={false}
          spiralEnabled={false}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          showsMyLocationButton={false}
          showsUserLocation={userPosition !== undefined}
          onPress={handleMapPress}
          onRegionChangeComplete={({ longitudeDelta }: Region) =>
            setShowsNames(longitudeDelta <= MAX_NAMED_LONGITUDE_SPAN)
          }
        >
          {children}
        </ClusteredMapView>
      </ShowsNamesContext>
    </SelectedStationContext>
  );
}
