import {
  createFakeLocationService,
  createFakeSwitch,
  TRAFALGAR_SQUARE,
} from '@dev/fakes/device';
import { createFakeLiveDataSource } from '@dev/fakes/fake-live-data-source';
import { createStorageWithFavourites } from '@dev/fakes/storage';
import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library';
import { ok } from 'neverthrow';
import { AppState } from 'react-native';

import { AppProviders } from '@/app-providers';
import { NativeDateTimeField } from '@/features/journeys/presentation/native-date-time-field';
import { GoogleStationMap } from '@/features/map/presentation/google-station-map';

import { network, NOW_MS } from './network';

/** Advances the fake clock, running timers and promises on the way. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app. Any other option replaces the dependency of that name. */
export async function renderApp(
  initialUrl,
  { liveData = {}, favouriteIds = [], nowMs = NOW_MS, ...overrides } = {}
) {
  jest.useFakeTimers({ now: nowMs });
  AppState.currentState = 'active';
  const dependencies = {
    network,
    liveDataSource: createFakeLiveDataSource(network, liveData),
    storage: createStorageWithFavourites(favouriteIds),
    connectivity: createFakeSwitch(true),
    screenReader: createFakeSwitch(false),
    locationService: createFakeLocationService(ok(TRAFALGAR_SQUARE)),
    requestConfirmation: async () => true,
    StationMap: GoogleStationMap,
    DateTimeField: NativeDateTimeField,
    ...overrides,
  };
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders dependencies={dependencies}>{children}</AppProviders>
    ),
  });
  // The first pass reads storage, and the second answers the screen's requests.
  await advanceTime();
  await advanceTime();
  return dependencies;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeQuery(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime();
}

export async function setOnline({ connectivity }, isOnline) {
  act(() => connectivity.setValue(isOnline));
  await advanceTime();
}

export async function setAppState(state) {
  AppState.currentState = state;
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state)
    )
  );
  await advanceTime();
}

/** Returns the accessibility labels that match `pattern`, in screen order. */
export function getLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}
