import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isDefined } from '@/core/collections/collections';
import type { RequestError } from '@/core/errors/request-error';
import { usePolling } from '@/core/polling/use-polling';
import { useDeepSelector } from '@/core/state/use-deep-selector';
import { useClockValue } from '@/core/time/clock';
import { SECOND_MS } from '@/core/time/durations';

import { type Feed, getFeedValue } from '../data/feed';
import { WHOLE_NETWORK } from '../data/live-data';
import { type Freshness, getFreshness } from '../domain/freshness';
import { useIsOnline } from './live-data-context';

export const NETWORK_QUERIES = [WHOLE_NETWORK] as const;

/** A feed and the queries of it that a screen shows. `queries` must keep its identity. */
export interface FeedSelection<Query, Value> {
  readonly feed: Feed<Query, Value>;
  readonly queries: readonly Query[];
}

/** Keeps the queries up to date. It checks each second, and the feed decides what is due. */
export function useFeedPolling<Query, Value>({
  feed,
  queries,
}: FeedSelection<Query, Value>): void {
  usePolling(
    useCallback(() => feed.refreshDue(queries), [feed, queries]),
    SECOND_MS
  );
}

/** Returns the values that have loaded. A refresh with equal data causes no render. */
export function useFeedValues<Query, Value>({
  feed,
  queries,
}: FeedSelection<Query, Value>): Value[] {
  return useStore(
    feed.store,
    useShallow(() =>
      queries
        .map((query) => getFeedValue(feed.getState(query)))
        .filter(isDefined)
    )
  );
}

export interface FeedHealth {
  readonly isOnline: boolean;
  /** True if a query has neither a value nor an error yet. */
  readonly isLoading: boolean;
  readonly error?: RequestError;
  /** Of the oldest value. Absent if nothing has loaded. */
  readonly fetchedAtMs?: number;
  readonly freshness?: Freshness;
}

export function useFeedHealth<Query, Value>({
  feed,
  queries,
}: FeedSelection<Query, Value>): FeedHealth {
  const isOnline = useIsOnline();
  const { fetchedAtMs, ...progress } = useDeepSelector(feed.store, () => {
    const states = queries.map(feed.getState);
    const fetchTimesMs = states.flatMap((state) =>
      state.status === 'ready' ? state.fetchedAtMs : []
    );
    return {
      isLoading: states.some((state) => state.status === 'loading'),
      error: states
        .map((state) => (state.status === 'loading' ? undefined : state.error))
        .find(isDefined),
      fetchedAtMs:
        fetchTimesMs.length > 0 ? Math.min(...fetchTimesMs) : undefined,
    };
  });
  const freshness = useClockValue((nowMs) =>
    fetchedAtMs === undefined ? undefined : getFreshness(fetchedAtMs, nowMs)
  );
  return { isOnline, ...progress, fetchedAtMs, freshness };
}
