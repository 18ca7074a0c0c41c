import { randomUUID } from 'expo-crypto';

import type { AppDependencies } from './app-dependencies';
import { createToastStore, type ToastStore } from './core/feedback/toast-store';
import { strings } from './core/i18n/strings';
import { isAppActive } from './core/polling/use-polling';
import type { PersistenceDependencies } from './core/storage/persisted-store';
import { type Clock, createClock } from './core/time/clock';
import {
  createFavouritesStore,
  type FavouritesStore,
} from './features/favourites/presentation/favourites-store';
import {
  createPlanStore,
  type PlanStore,
} from './features/journeys/presentation/plan-store';
import {
  createLiveData,
  type LiveData,
} from './features/live-data/data/live-data';
import {
  createSearchIndex,
  type SearchIndex,
} from './features/search/domain/station-search';
import {
  createSettingsStore,
  type SettingsStore,
} from './features/settings/presentation/settings-store';
import {
  type AccessStore,
  createAccessStore,
} from './features/step-free/presentation/access-store';

export interface AppStores {
  readonly clock: Clock;
  readonly toast: ToastStore;
  readonly settings: SettingsStore;
  readonly favourites: FavouritesStore;
  readonly liveData: LiveData;
  readonly access: AccessStore;
  readonly searchIndex: SearchIndex;
  readonly plan: PlanStore;
}

export function createAppStores({
  network,
  liveDataSource,
  storage,
}: AppDependencies): AppStores {
  const clock = createClock();
  const toast = createToastStore();
  const liveData = createLiveData({
    network,
    source: liveDataSource,
    storage,
    isAppActive,
  });
  const persistence: PersistenceDependencies = {
    storage,
    onSaveError: (error) =>
      toast.setState({ toast: { message: strings.common.saveErrors[error] } }),
  };
  return {
    clock,
    toast,
    liveData,
    settings: createSettingsStore(persistence),
    favourites: createFavouritesStore(persistence, randomUUID),
    access: createAccessStore(network, liveData, clock),
    searchIndex: createSearchIndex(network.stations),
    plan: createPlanStore(liveData.getJourneys),
  };
}
