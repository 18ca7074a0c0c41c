import { sumBy } from '@/core/collections/collections';
import type { Coordinates } from '@/core/location/geometry';
import type { MapCamera } from '@/features/map/presentation/station-map';
import type { Station } from '@/features/network/domain/station';

// At London's latitude, a degree of latitude is this many times as long as one of longitude.
const LATITUDE_SCALE = 1.606;
const CLUSTER_DISTANCE = 42;
const MIN_LONGITUDE_SPAN = 0.004;
const MAX_LONGITUDE_SPAN = 1.6;

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Viewport extends MapCamera {
  readonly width: number;
  readonly height: number;
}

export interface StationCluster extends Point {
  readonly centre: Coordinates;
  readonly stations: readonly [Station, ...Station[]];
}

export function projectPoint(
  { centre, longitudeSpan, width, height }: Viewport,
  { lat, lon }: Coordinates
): Point {
  const scale = width / longitudeSpan;
  return {
    x: width / 2 + (lon - centre.lon) * scale,
    y: height / 2 - (lat - centre.lat) * scale * LATITUDE_SCALE,
  };
}

export function panCamera(
  { centre, longitudeSpan }: MapCamera,
  offset: Point,
  width: number
): MapCamera {
  const scale = longitudeSpan / width;
  return {
    longitudeSpan,
    centre: {
      lat: centre.lat + (offset.y * scale) / LATITUDE_SCALE,
      lon: centre.lon - offset.x * scale,
    },
  };
}

export function zoomCamera(
  { centre, longitudeSpan }: MapCamera,
  factor: number
): MapCamera {
  return {
    centre,
    longitudeSpan: Math.min(
      Math.max(longitudeSpan / factor, MIN_LONGITUDE_SPAN),
      MAX_LONGITUDE_SPAN
    ),
  };
}

/** Adds each station to the first cluster within reach, and returns the clusters on screen. */
export function clusterStations(
  viewport: Viewport,
  stations: readonly Station[]
): StationCluster[] {
  const clusters: (Point & { stations: [Station, ...Station[]] })[] = [];
  for (const station of stations) {
    const { x, y } = projectPoint(viewport, station);
    const cluster = clusters.find(
      (candidate) =>
        Math.hypot(candidate.x - x, candidate.y - y) < CLUSTER_DISTANCE
    );
    if (cluster) cluster.stations.push(station);
    else clusters.push({ x, y, stations: [station] });
  }
  return clusters
    .filter(
      ({ x, y }) => x > 0 && x < viewport.width && y > 0 && y < viewport.height
    )
    .map((cluster) => ({
      ...cluster,
      centre: {
        lat:
          sumBy(cluster.stations, ({ lat }) => lat) / cluster.stations.length,
        lon:
          sumBy(cluster.stations, ({ lon }) => lon) / cluster.stations.length,
      },
    }));
}
