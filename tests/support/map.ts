import { act, screen } from 'expo-router/testing-library';
import MapView from 'react-native-maps';

import { advanceTime, renderApp } from './render-app';

export function getMapView() {
  return screen.UNSAFE_getByType(MapView);
}

export async function renderMap(options = {}) {
  const dependencies = await renderApp('/map', options);
  const nativeMap = getMapView().find(
    (node) => typeof node.type === 'string' && node.props.onMapReady
  );
  act(() => nativeMap.props.onMapReady({ nativeEvent: {} }));
  await advanceTime();
  return dependencies;
}

export function showWholeNetwork() {
  return zoomToStation({ lat: 51.5, lon: -0.3 }, 1);
}

/** By default, zooms in far enough for the station to have its own pin. */
export async function zoomToStation({ lat, lon }, spanDegrees = 0.002) {
  act(() =>
    getMapView().props.onRegionChangeComplete({
      latitude: lat,
      longitude: lon,
      latitudeDelta: spanDegrees,
      longitudeDelta: spanDegrees,
    })
  );
  await advanceTime();
}
