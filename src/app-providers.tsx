import { cloneElement, type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { AppDependencies } from './app-dependencies';
import { createAppStores } from './app-stores';
import { ScreenReaderContext } from './core/accessibility/screen-reader';
import { ConfirmationContext } from './core/feedback/confirmation';
import { ToastContext } from './core/feedback/toast-store';
import { LocationContext } from './core/location/location-service';
import { DARK_PALETTE, LIGHT_PALETTE } from './core/theme/palette';
import { PaletteContext } from './core/theme/use-palette';
import { ClockContext } from './core/time/clock';
import { FavouritesContext } from './features/favourites/presentation/favourites-store';
import { DateTimeFieldContext } from './features/journeys/presentation/date-time-field';
import { PlanContext } from './features/journeys/presentation/plan-store';
import { LiveDataContext } from './features/live-data/presentation/live-data-context';
import { StationMapContext } from './features/map/presentation/station-map';
import { NetworkContext } from './features/network/presentation/network-context';
import { SearchIndexContext } from './features/search/presentation/search-index-context';
import { SettingsContext } from './features/settings/presentation/settings-store';
import { AccessStoreContext } from './features/step-free/presentation/use-access';
import { SplashGate } from './splash-gate';

interface AppProvidersProps {
  readonly dependencies: AppDependencies;
  readonly children: ReactNode;
}

export function AppProviders({
  dependencies,
  children,
}: AppProvidersProps): ReactNode {
  const [stores] = useState(() => createAppStores(dependencies));
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  useEffect(
    () => dependencies.connectivity.subscribe(stores.liveData.setOnline),
    [dependencies, stores]
  );
  useEffect(
    () => dependencies.screenReader.subscribe(setIsScreenReaderEnabled),
    [dependencies]
  );

  // No provider depends on another, so they are listed flat and nested below.
  const providers = [
    <PaletteContext key="palette" value={palette} />,
    <ScreenReaderContext key="screenReader" value={isScreenReaderEnabled} />,
    <NetworkContext key="network" value={dependencies.network} />,
    <LocationContext key="location" value={dependencies.locationService} />,
    <ConfirmationContext
      key="confirmation"
      value={dependencies.requestConfirmation}
    />,
    <StationMapContext key="stationMap" value={dependencies} />,
    <DateTimeFieldContext key="dateTimeField" value={dependencies} />,
    <ClockContext key="clock" value={stores.clock} />,
    <ToastContext key="toast" value={stores.toast} />,
    <SettingsContext key="settings" value={stores.settings} />,
    <FavouritesContext key="favourites" value={stores.favourites} />,
    <LiveDataContext key="liveData" value={stores.liveData} />,
    <AccessStoreContext key="access" value={stores.access} />,
    <SearchIndexContext key="searchIndex" value={stores.searchIndex} />,
    <PlanContext key="plan" value={stores.plan} />,
  ];
  return providers.reduceRight(
    (content, provider) => cloneElement(provider, undefined, content),
    <GestureHandlerRootView>
      <SplashGate>{children}</SplashGate>
    </GestureHandlerRootView>
  );
}
