import { useMemo } from 'react';

import { useLiveData } from '@/features/live-data/presentation/live-data-context';
import {
  type FeedHealth,
  useFeedHealth,
  useFeedValues,
} from '@/features/live-data/presentation/use-feed';
import type { Station } from '@/features/network/domain/station';
import { useNetwork } from '@/features/network/presentation/network-context';

import {
  type ArrivalGroup,
  groupArrivalsByPlatform,
} from '../domain/arrival-groups';

/** Merges the responses of a station's stops. The caller polls them. */
export function useArrivalGroups(
  station: Station
): FeedHealth & { readonly groups: readonly ArrivalGroup[] } {
  const network = useNetwork();
  const selection = {
    feed: useLiveData().arrivals,
    queries: station.arrivalSources,
  };
  const reports = useFeedValues(selection);
  const groups = useMemo(
    () =>
      groupArrivalsByPlatform(
        network,
        station,
        reports.flatMap((report) => report.arrivals)
      ),
    [network, station, reports]
  );
  return { ...useFeedHealth(selection), groups };
}
