import { type ReactNode, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import { Touchable } from '@/core/components/touchable';
import type { Coordinates } from '@/core/location/geometry';
import { LIGHT_PALETTE, WHITE } from '@/core/theme/palette';
import { MIN_TOUCH_TARGET } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-palette';
import { getLinePaths } from '@/features/map/domain/line-paths';
import { ClusterPin, StationPin } from '@/features/map/presentation/pins';
import {
  getLineStrokes,
  MAX_NAMED_LONGITUDE_SPAN,
  type StationMapProps,
} from '@/features/map/presentation/station-map';
import {
  useClusterPin,
  useStationPin,
} from '@/features/map/presentation/use-pin';
import type { Station } from '@/features/network/domain/station';
import { useNetwork } from '@/features/network/presentation/network-context';

import {
  clusterStations,
  panCamera,
  type Point,
  projectPoint,
  type Viewport,
  zoomCamera,
} from './map-projection';

const CLUSTER_ZOOM_FACTOR = 2.5;
const WHEEL_ZOOM_RATE = 0.002;

interface MarkerProps {
  readonly point: Point;
  readonly onPress?: () => void;
}

function getMarkerStyle({ x, y }: Point): ViewStyle {
  return {
    position: 'absolute',
    width: MIN_TOUCH_TARGET,
    alignItems: 'center',
    left: x - MIN_TOUCH_TARGET / 2,
    top: y - MIN_TOUCH_TARGET / 2,
  };
}

function StationMarker({
  station,
  point,
  showsName,
  onPress,
}: MarkerProps & {
  readonly station: Station;
  readonly showsName: boolean;
}): ReactNode {
  const { label, ...appearance } = useStationPin(station);
  return (
    <Touchable label={label} onPress={onPress} style={getMarkerStyle(point)}>
      <StationPin
        {...appearance}
        isSelected={!onPress}
        name={showsName ? station.name : undefined}
      />
    </Touchable>
  );
}

function ClusterMarker({
  stations,
  point,
  onPress,
}: MarkerProps & { readonly stations: readonly Station[] }): ReactNode {
  const { label, ...appearance } = useClusterPin(stations.map(({ id }) => id));
  return (
    <Touchable label={label} onPress={onPress} style={getMarkerStyle(point)}>
      <ClusterPin {...appearance} />
    </Touchable>
  );
}

function BaseMap({
  viewport,
  userPosition,
}: {
  readonly viewport: Viewport;
  readonly userPosition?: Coordinates;
}): ReactNode {
  const palette = usePalette();
  const network = useNetwork();
  const formatPoints = (points: readonly Coordinates[]): string =>
    points
      .map((point) => Object.values(projectPoint(viewport, point)).join())
      .join(' ');
  const user = userPosition && projectPoint(viewport, userPosition);
  return (
    <Svg width={viewport.width} height={viewport.height}>
      {network.riverPolygons.map((polygon, index) => (
        <Polygon
          key={index}
          points={formatPoints(polygon)}
          fill={palette.map.water}
          stroke={palette.map.water}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      ))}
      {getLinePaths(network).flatMap(({ key, line, points }) =>
        getLineStrokes(line, palette).map(({ colour, width }) => (
          <Polyline
            key={`${key}-${width}`}
            points={formatPoints(points)}
            fill="none"
            stroke={colour}
            strokeWidth={width}
            strokeLinejoin="round"
          />
        ))
      )}
      {user && (
        <Circle
          cx={user.x}
          cy={user.y}
          r={8}
          fill={LIGHT_PALETTE.tones.info.foreground}
          stroke={WHITE}
          strokeWidth={3}
        />
      )}
    </Svg>
  );
}

/** Stands in for Google Maps in the browser. Drag to pan; pinch or scroll to zoom. */
export function SvgStationMap({
  stations,
  selectedStation,
  camera: requestedCamera,
  userPosition,
  onSelectStation,
}: StationMapProps): ReactNode {
  const palette = usePalette();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [appliedCamera, setAppliedCamera] = useState(requestedCamera);
  const [camera, setCamera] = useState(requestedCamera);
  if (appliedCamera !== requestedCamera) {
    setAppliedCamera(requestedCamera);
    setCamera(requestedCamera);
  }
  const viewport = { ...camera, width: size.width, height: size.height };
  const showsNames = camera.longitudeSpan <= MAX_NAMED_LONGITUDE_SPAN;
  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .runOnJS(true)
          .onChange(({ changeX, changeY }) =>
            setCamera((current) =>
              panCamera(current, { x: changeX, y: changeY }, size.width)
            )
          ),
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange }) =>
            setCamera((current) => zoomCamera(current, scaleChange))
          )
      ),
    [size.width]
  );

  return (
    <div
      style={{ position: 'absolute', inset: 0 }}
      onWheel={({ deltaY }) =>
        setCamera(zoomCamera(camera, Math.exp(-deltaY * WHEEL_ZOOM_RATE)))
      }
    >
      <GestureDetector gesture={gesture}>
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: palette.map.land, overflow: 'hidden' },
          ]}
          onLayout={(event) => setSize(event.nativeEvent.layout)}
        >
          <Pressable
            accessible={false}
            onPress={() => onSelectStation(undefined)}
          >
            <BaseMap viewport={viewport} userPosition={userPosition} />
          </Pressable>
          {clusterStations(viewport, stations).map((cluster) => {
            const [station] = cluster.stations;
            return cluster.stations.length === 1 ? (
              <StationMarker
                key={station.id}
                station={station}
                point={cluster}
                showsName={showsNames}
                onPress={() => {
                  onSelectStation(station);
                  setCamera({ ...camera, centre: station });
                }}
              />
            ) : (
              <ClusterMarker
                key={station.id}
                stations={cluster.stations}
                point={cluster}
                onPress={() =>
                  setCamera(
                    zoomCamera(
                      { ...camera, centre: cluster.centre },
                      CLUSTER_ZOOM_FACTOR
                    )
                  )
                }
              />
            );
          })}
          {selectedStation && (
            <StationMarker
              station={selectedStation}
              showsName={showsNames}
              point={projectPoint(viewport, selectedStation)}
            />
          )}
        </View>
      </GestureDetector>
    </div>
  );
}
