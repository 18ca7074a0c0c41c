import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isDefined } from '@/core/collections/collections';
import type { RequestError } from '@/core/errors/request-error';
import { usePolling } from '@/core/polling/use-polling';
import { useDeepSelector } from '@/core/state/use-deep-selector';
import { useClockValue } from '@/core/time/clock';
import { SECOND_MS } from '@/core/time/durations';

import { type Feed, type FeedState, getFeedValue } from '../data/feed';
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

/** Derives a value from the queries' states and the time, and re-renders only when that value changes. */
export function useFeedSelector<Query, Value, Selected>(
  { feed, queries }: FeedSelection<Query, Value>,
  selectValue: (states: readonly FeedState<Value>[], nowMs: number) => Selected
): Selected {
  const selectCurrentValue = (): Selected =>
    selectValue(queries.map(feed.getState), Date.now());
  useDeepSelector(feed.store, selectCurrentValue);
  return useClockValue(selectCurrentValue);
}

export interface FeedHealth {
  readonly isOnline: boolean;
  /** True if a query has neither a value nor an error yet. */
  readonly isLoading: boolean;
  readonly error?: RequestError;
  /** Of the oldest value. Absent if nothing has loaded. */
  readonly freshness?: Freshness;
}

export function useFeedHealth<Query, Value>(
  selection: FeedSelection<Query, Value>
): FeedHealth {
  const isOnline = useIsOnline();
  return useFeedSelector(selection, (states, nowMs) => {
    const fetchTimesMs = states.flatMap((state) =>
      state.status === 'ready' ? state.fetchedAtMs : []
    );
    return {
      isOnline,
      isLoading: states.some((state) => state.status === 'loading'),
      error: states
        .map((state) => (state.status === 'loading' ? undefined : state.error))
        .find(isDefined),
      freshness:
        fetchTimesMs.length > 0
          ? getFreshness(Math.min(...fetchTimesMs), nowMs)
          : undefined,
    };
  });
}
