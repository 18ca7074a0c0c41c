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

/** Zooms in far enough for the station to have its own pin. */
export async function zoomToStation({ lat, lon }) {
  act(() =>
    getMapView().props.onRegionChangeComplete({
      latitude: lat,
      longitude: lon,
      latitudeDelta: 0.002,
      longitudeDelta: 0.002,
    })
  );
  await advanceTime();
}
