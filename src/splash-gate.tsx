import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppFonts } from './core/theme/use-app-fonts';
import { useFavouritesStore } from './features/favourites/presentation/favourites-store';
import { useSettingsStore } from './features/settings/presentation/settings-store';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts, settings and favourites have been read. */
export function SplashGate({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const areFontsReady = useAppFonts();
  const areSettingsReady = useStore(
    useSettingsStore(),
    (state) => state.status === 'ready'
  );
  const areFavouritesReady = useStore(
    useFavouritesStore(),
    (state) => state.status === 'ready'
  );
  const isReady = areFontsReady && areSettingsReady && areFavouritesReady;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style="auto" />
      {children}
    </>
  );
}
