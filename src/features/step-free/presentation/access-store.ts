import { deepEqual } from 'fast-equals';
import { createStore, type StoreApi } from 'zustand';

import type { Clock } from '@/core/time/clock';
import { MINUTE_MS } from '@/core/time/durations';
import { getFeedValue } from '@/features/live-data/data/feed';
import {
  type LiveData,
  WHOLE_NETWORK,
} from '@/features/live-data/data/live-data';
import type { Network } from '@/features/network/domain/network';

import { getNetworkAccess, type StationAccess } from '../domain/station-access';
import { isExpired, type LiveInputs } from '../domain/station-conditions';

/** The access of every station now. An unchanged station keeps its object identity. */
export type AccessStore = StoreApi<ReadonlyMap<string, StationAccess>>;

function getLiveInputs(liveData: LiveData): LiveInputs {
  const lifts = liveData.lifts.getState(WHOLE_NETWORK);
  return {
    liftReport: getFeedValue(lifts),
    isLiftReportCurrent:
      lifts.status === 'ready' && !isExpired(lifts.fetchedAtMs, Date.now()),
    notices: getFeedValue(liveData.notices.getState(WHOLE_NETWORK)),
  };
}

export function createAccessStore(
  network: Network,
  liveData: LiveData,
  clock: Clock
): AccessStore {
  const computeAccess = (): Map<string, StationAccess> =>
    getNetworkAccess(network, getLiveInputs(liveData), Date.now());
  const store: AccessStore =
    createStore<ReadonlyMap<string, StationAccess>>(computeAccess);

  function updateAccess(): void {
    const changedEntries = [...computeAccess()].filter(
      ([stationId, access]) =>
        !deepEqual(store.getState().get(stationId), access)
    );
    if (changedEntries.length > 0)
      store.setState(new Map([...store.getState(), ...changedEntries]), true);
  }

  liveData.lifts.store.subscribe(updateAccess);
  liveData.notices.store.subscribe(updateAccess);
  // Records expire and notices start or end without any response arriving.
  clock.subscribe((nowMs, previousMs) => {
    if (Math.floor(nowMs / MINUTE_MS) !== Math.floor(previousMs / MINUTE_MS))
      updateAccess();
  });
  return store;
}
