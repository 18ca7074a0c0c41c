import { formatLondonTime } from '@/core/time/london-time';
import { useLiveData } from '@/features/live-data/presentation/live-data-context';
import {
  NETWORK_QUERIES,
  useFeedHealth,
} from '@/features/live-data/presentation/use-feed';

/** Returns the London time of the last lift response, with its day once it is stale. */
export function useLiftCheckTime(): string | undefined {
  const { fetchedAtMs, freshness } = useFeedHealth({
    feed: useLiveData().lifts,
    queries: NETWORK_QUERIES,
  });
  return fetchedAtMs === undefined
    ? undefined
    : formatLondonTime(
        fetchedAtMs,
        freshness?.level === 'stale' ? 'dayAndTime' : 'time'
      );
}
