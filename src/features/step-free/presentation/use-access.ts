import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getMapValue } from '@/core/collections/collections';
import { createRequiredContext } from '@/core/context/create-required-context';
import { useLiveData } from '@/features/live-data/presentation/live-data-context';
import {
  NETWORK_QUERIES,
  useFeedPolling,
} from '@/features/live-data/presentation/use-feed';
import { useNetwork } from '@/features/network/presentation/network-context';

import type { AccessContext } from '../domain/nearest-step-free';
import {
  createAccessContext,
  type StationAccess,
} from '../domain/station-access';
import type { AccessStore } from './access-store';

export const [AccessStoreContext, useAccessStore] =
  createRequiredContext<AccessStore>('AccessStoreContext');

export function useStationAccess(stationId: string): StationAccess {
  return useStore(useAccessStore(), (accesses) =>
    getMapValue(accesses, stationId)
  );
}

/** Re-renders when any station's access changes. */
export function useNetworkAccess(): ReadonlyMap<string, StationAccess> {
  return useStore(useAccessStore());
}

export function useAccessContext(): AccessContext {
  const network = useNetwork();
  const accesses = useNetworkAccess();
  return useMemo(
    () => createAccessContext(network, accesses),
    [network, accesses]
  );
}

/**
 * Keeps lifts and notices up to date. Every screen that shows access calls it.
 *
 * @returns A function that refreshes both at once.
 */
export function useAccessPolling(): () => Promise<unknown> {
  const { lifts, notices } = useLiveData();
  useFeedPolling({ feed: lifts, queries: NETWORK_QUERIES });
  useFeedPolling({ feed: notices, queries: NETWORK_QUERIES });
  return () =>
    Promise.all([
      lifts.refreshNow(NETWORK_QUERIES),
      notices.refreshNow(NETWORK_QUERIES),
    ]);
}
