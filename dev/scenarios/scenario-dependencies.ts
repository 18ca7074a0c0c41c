import type { AppDependencies } from '@/app-dependencies';
import type { Connectivity } from '@/core/http/connectivity';
import { createTflLiveDataSource } from '@/features/live-data/data/tfl/tfl-live-data-source';
import dataset from '@/features/network/data/dataset.generated.json';
import { createNetwork } from '@/features/network/domain/network';

import { createFakeLocationService, createFakeSwitch } from '../fakes/device';
import { createFakeLiveDataSource } from '../fakes/fake-live-data-source';
import { createStorageWithFavourites } from '../fakes/storage';
import type { Scenario } from './scenarios';
import { createTypicalDay } from './typical-day';

function createDroppingConnectivity(offlineAfterMs: number): Connectivity {
  const connectivity = createFakeSwitch(offlineAfterMs > 0);
  setTimeout(() => connectivity.setValue(false), offlineAfterMs);
  return connectivity;
}

/** Replaces those of the platform's dependencies that `scenario` simulates. */
export function createScenarioDependencies(
  scenario: Scenario,
  platform: Omit<AppDependencies, 'network' | 'liveDataSource'>
): AppDependencies {
  const {
    isLive,
    liveData,
    favouriteIds,
    offlineAfterMs,
    position,
    hasScreenReader,
    editDataset,
  } = scenario;
  const network = createNetwork(editDataset?.(dataset) ?? dataset);
  return {
    ...platform,
    network,
    liveDataSource: isLive
      ? createTflLiveDataSource(network, fetch)
      : createFakeLiveDataSource(network, {
          ...createTypicalDay(),
          ...liveData,
        }),
    ...(favouriteIds && { storage: createStorageWithFavourites(favouriteIds) }),
    ...(offlineAfterMs !== undefined && {
      connectivity: createDroppingConnectivity(offlineAfterMs),
    }),
    ...(position && { locationService: createFakeLocationService(position) }),
    ...(hasScreenReader && { screenReader: createFakeSwitch(true) }),
  };
}
