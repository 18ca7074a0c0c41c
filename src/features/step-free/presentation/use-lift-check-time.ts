import { formatLondonTime } from '@/core/time/london-time';
import { getFreshness } from '@/features/live-data/domain/freshness';
import { useLiveData } from '@/features/live-data/presentation/live-data-context';
import {
  NETWORK_QUERIES,
  useFeedSelector,
} from '@/features/live-data/presentation/use-feed';

/** Returns the London time of the last lift response, with its day once it is stale. */
export function useLiftCheckTime(): string | undefined {
  return useFeedSelector(
    { feed: useLiveData().lifts, queries: NETWORK_QUERIES },
    ([state], nowMs) => {
      if (state?.status !== 'ready') return undefined;
      return formatLondonTime(
        state.fetchedAtMs,
        getFreshness(state.fetchedAtMs, nowMs).level === 'stale'
          ? 'dayAndTime'
          : 'time'
      );
    }
  );
}
