export interface Coordinates {
  readonly lat: number;
  readonly lon: number;
}

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

const METRES_PER_DEGREE = 111_195;

/** Uses the equirectangular approximation, which suits distances within a city. */
export function getOffsetMetres(
  from: Coordinates,
  to: Coordinates
): { readonly east: number; readonly north: number } {
  const meanLatitudeRadians = ((from.lat + to.lat) / 2) * (Math.PI / 180);
  return {
    east:
      (to.lon - from.lon) * Math.cos(meanLatitudeRadians) * METRES_PER_DEGREE,
    north: (to.lat - from.lat) * METRES_PER_DEGREE,
  };
}

export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  const { east, north } = getOffsetMetres(from, to);
  return Math.hypot(east, north);
}

export function getCompassPoint(
  from: Coordinates,
  to: Coordinates
): CompassPoint {
  const { east, north } = getOffsetMetres(from, to);
  const octant = Math.round(Math.atan2(east, north) / (Math.PI / 4));
  return COMPASS_POINTS.at(octant) ?? 'north';
}
