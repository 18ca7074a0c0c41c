import type { ComponentType } from 'react';

import { createRequiredContext } from '@/core/context/create-required-context';
import type { Coordinates } from '@/core/location/geometry';
import type { Palette } from '@/core/theme/palette';
import type { Line } from '@/features/network/domain/line';
import type { Station } from '@/features/network/domain/station';
import { getOutlineColour } from '@/features/network/presentation/line-colour';

export interface MapCamera {
  readonly centre: Coordinates;
  readonly longitudeSpan: number;
}

export const CENTRAL_LONDON: MapCamera = {
  centre: { lat: 51.511, lon: -0.098 },
  longitudeSpan: 0.115,
};

/** Pins show their station's name when the map is zoomed in to this span. */
export const MAX_NAMED_LONGITUDE_SPAN = 0.035;

export interface StationMapProps {
  /** Keeps its identity until the set of stations changes. */
  readonly stations: readonly Station[];
  readonly selectedStation?: Station;
  /** The map moves whenever this is a new object. */
  readonly camera: MapCamera;
  readonly userPosition?: Coordinates;
  /** Called with `undefined` when the user dismisses the selection. */
  readonly onSelectStation: (station: Station | undefined) => void;
}

export const [StationMapContext, useStationMap] = createRequiredContext<{
  readonly StationMap: ComponentType<StationMapProps>;
}>('StationMapContext');

/** Returns the strokes that draw a line on a map, from the bottom one to the top one. */
export function getLineStrokes(
  line: Line,
  palette: Palette
): { readonly colour: string; readonly width: number }[] {
  const outlineColour = getOutlineColour(line, palette);
  return [
    ...(outlineColour === line.colour
      ? []
      : [{ colour: outlineColour, width: 4 }]),
    { colour: line.colour, width: 3 },
    ...(line.mode === 'overground'
      ? [{ colour: palette.map.land, width: 1 }]
      : []),
  ];
}
