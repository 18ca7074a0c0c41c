import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { type LatLng, type MapMarkerProps, Marker } from 'react-native-maps';

import type { Coordinates } from '@/core/location/geometry';
import { memoiseByValue } from '@/core/state/memoise-by-value';
import { MIN_TOUCH_TARGET } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-palette';
import type { Station } from '@/features/network/domain/station';

import { ClusterPin, NAMED_PIN_SIZE, StationPin } from '../pins';
import { useClusterPin, useStationPin } from '../use-pin';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const NAMED_PIN_ANCHOR = {
  x: 0.5,
  y: MIN_TOUCH_TARGET / 2 / NAMED_PIN_SIZE.height,
};
const TRACKING_DURATION_MS = 500;

export const ShowsNamesContext = createContext(false);

export const SelectedStationContext = createContext<Station | undefined>(
  undefined
);

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

interface BitmapMarkerProps extends MapMarkerProps {
  /** Must change whenever the children's appearance does. */
  readonly label: string;
}

/** The map copies a marker's view to a bitmap on every frame while it tracks changes, so it tracks only briefly. */
function BitmapMarker({ label, ...markerProps }: BitmapMarkerProps): ReactNode {
  const appearance = `${label}|${usePalette().isDark}`;
  const [drawnAppearance, setDrawnAppearance] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(
      () => setDrawnAppearance(appearance),
      TRACKING_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [appearance]);
  return (
    <Marker
      {...markerProps}
      accessible
      role="button"
      accessibilityLabel={label}
      tracksViewChanges={drawnAppearance !== appearance}
    />
  );
}

interface StationMarkerProps {
  readonly station: Station;
  /** The clustering library reads this prop. */
  readonly coordinate: LatLng;
  readonly isSelected?: boolean;
  readonly onSelect?: (station: Station) => void;
}

export const StationMarker = memoiseByValue(function StationMarker({
  station,
  coordinate,
  isSelected,
  onSelect,
}: StationMarkerProps): ReactNode {
  const { label, ...appearance } = useStationPin(station);
  const showsName = use(ShowsNamesContext);
  return (
    <BitmapMarker
      // A new key makes the map draw the resized view again.
      key={String(showsName)}
      anchor={showsName ? NAMED_PIN_ANCHOR : CENTRE_ANCHOR}
      label={label}
      coordinate={coordinate}
      zIndex={isSelected ? 2 : 1}
      onPress={() => onSelect?.(station)}
    >
      <StationPin
        {...appearance}
        isSelected={isSelected}
        name={showsName ? station.name : undefined}
      />
    </BitmapMarker>
  );
});

/** Reads the selection from context, so that selecting does not rebuild the clusters. */
export function SelectionMarker(): ReactNode {
  const station = use(SelectedStationContext);
  return (
    station && (
      <StationMarker
        key={station.id}
        station={station}
        coordinate={toLatLng(station)}
        isSelected
      />
    )
  );
}

interface ClusterMarkerProps extends Pick<
  MapMarkerProps,
  'coordinate' | 'onPress'
> {
  readonly stationIds: readonly string[];
}

export function ClusterMarker({
  stationIds,
  ...markerProps
}: ClusterMarkerProps): ReactNode {
  const { label, ...appearance } = useClusterPin(stationIds);
  return (
    <BitmapMarker {...markerProps} anchor={CENTRE_ANCHOR} label={label}>
      <ClusterPin {...appearance} />
    </BitmapMarker>
  );
}
