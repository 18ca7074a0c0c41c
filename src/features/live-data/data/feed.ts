import { deepEqual } from 'fast-equals';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { sortBy } from '@/core/collections/collections';
import type { RequestError, RequestResult } from '@/core/errors/request-error';
import { SECOND_MS } from '@/core/time/durations';

import { getAgeMs, getFreshness } from '../domain/freshness';
import type { FeedCache, Fetched } from './feed-cache';
import type { RequestRunner } from './request-runner';
import type { TokenBucket } from './token-bucket';

// Limits the requests that a flapping connection causes.
const MIN_RECONNECT_INTERVAL_MS = 20 * SECOND_MS;

export type FeedState<Value> =
  | { readonly status: 'loading' }
  | { readonly status: 'failed'; readonly error: RequestError }
  /** `error` is set if the latest refresh failed. */
  | ({
      readonly status: 'ready';
      readonly error?: RequestError;
    } & Fetched<Value>);

export interface ConnectionState {
  readonly isOnline: boolean;
  readonly reconnectCount: number;
}

/** One kind of live data, with a state for each query. */
export interface Feed<Query, Value> {
  readonly store: StoreApi<ReadonlyMap<string, FeedState<Value>>>;
  readonly getState: (query: Query) => FeedState<Value>;
  /** Refreshes the queries whose interval has passed, longest-waiting first. */
  readonly refreshDue: (queries: readonly Query[]) => void;
  /** Refreshes regardless of the interval, but within the throttle and the back-off. */
  readonly refreshNow: (queries: readonly Query[]) => Promise<unknown>;
}

export interface FeedOptions<Query, Value> {
  readonly runner: RequestRunner;
  readonly connection: StoreApi<ConnectionState>;
  readonly isAppActive: () => boolean;
  readonly cache: FeedCache<Value>;
  readonly refreshIntervalMs: number;
  readonly getKey: (query: Query) => string;
  readonly sendRequest: (
    query: Query,
    signal: AbortSignal
  ) => Promise<RequestResult<Value>>;
  readonly throttle?: TokenBucket;
  /** Returns true if `value` needs no refresh, however old it is. */
  readonly isUpToDate?: (query: Query, value: Value) => boolean;
  /** Returns true if the server produced `value` before `currentValue`. */
  readonly isOlder?: (value: Value, currentValue: Value) => boolean;
}

interface Attempt {
  readonly startedAtMs: number;
  readonly reconnectCount: number;
}

const LOADING_STATE = { status: 'loading' } as const;

export function createFeed<Query, Value>(
  options: FeedOptions<Query, Value>
): Feed<Query, Value> {
  const { runner, connection, cache, getKey } = options;
  const store = createStore<ReadonlyMap<string, FeedState<Value>>>(
    () => new Map()
  );
  const latestAttempts = new Map<string, Attempt>();

  const getState = (query: Query): FeedState<Value> =>
    store.getState().get(getKey(query)) ?? LOADING_STATE;

  /** Stores `state` as the newest entry, and evicts the oldest beyond the limit. */
  function setState(query: Query, state: FeedState<Value>): void {
    const key = getKey(query);
    const otherEntries = [...store.getState()].filter(
      ([otherKey]) => otherKey !== key
    );
    store.setState(
      new Map(
        [...otherEntries, [key, state] as const].slice(-cache.maxEntryCount)
      ),
      true
    );
  }

  async function restoreFromCache(query: Query): Promise<void> {
    if (store.getState().has(getKey(query))) return;
    setState(query, LOADING_STATE);
    const entry = await cache.readEntry(getKey(query));
    const state = getState(query);
    if (entry && state.status !== 'ready') {
      setState(query, {
        ...state,
        status: 'ready',
        value: entry.value,
        fetchedAtMs: entry.fetchedAtMs,
      });
    }
  }

  function applyValue(query: Query, value: Value): void {
    const state = getState(query);
    const current = state.status === 'ready' ? state : undefined;
    // Only a fresh value outranks a response, so that one wrong timestamp cannot block updates.
    if (
      current &&
      getFreshness(current.fetchedAtMs, Date.now()).level === 'fresh' &&
      options.isOlder?.(value, current.value)
    )
      return;
    const entry = {
      value: current && deepEqual(current.value, value) ? current.value : value,
      fetchedAtMs: Date.now(),
    };
    setState(query, { status: 'ready', ...entry });
    cache.writeEntry(getKey(query), entry);
  }

  function applyError(query: Query, error: RequestError): void {
    const state = getState(query);
    setState(
      query,
      state.status === 'ready'
        ? { ...state, error }
        : { status: 'failed', error }
    );
  }

  function acquirePermit(): boolean {
    return (
      connection.getState().isOnline &&
      options.isAppActive() &&
      !runner.isBackingOff() &&
      (options.throttle?.takeToken() ?? true)
    );
  }

  async function refreshQuery(query: Query): Promise<void> {
    if (!acquirePermit()) {
      if (runner.isBackingOff() && !('error' in getState(query)))
        applyError(query, { kind: 'rateLimited' });
      return;
    }
    const attempt = {
      startedAtMs: Date.now(),
      reconnectCount: connection.getState().reconnectCount,
    };
    latestAttempts.set(getKey(query), attempt);
    const isLatestAttempt = (): boolean =>
      latestAttempts.get(getKey(query)) === attempt;
    const result = await runner.runRequest({
      sendRequest: (signal) => options.sendRequest(query, signal),
      canRetry: () => isLatestAttempt() && acquirePermit(),
    });
    if (!isLatestAttempt()) return;
    result.match(
      (value) => applyValue(query, value),
      (error) => applyError(query, error)
    );
  }

  function isDue(query: Query): boolean {
    const state = getState(query);
    if (state.status === 'ready' && options.isUpToDate?.(query, state.value))
      return false;
    const attempt = latestAttempts.get(getKey(query));
    if (!attempt) return true;
    const hasReconnected =
      attempt.reconnectCount !== connection.getState().reconnectCount;
    return (
      getAgeMs(attempt.startedAtMs, Date.now()) >=
      (hasReconnected ? MIN_RECONNECT_INTERVAL_MS : options.refreshIntervalMs)
    );
  }

  return {
    store,
    getState,
    refreshDue: (queries) => {
      for (const query of queries) void restoreFromCache(query);
      const dueQueries = sortBy(
        queries.filter(isDue),
        (query) => latestAttempts.get(getKey(query))?.startedAtMs ?? 0
      );
      for (const query of dueQueries) void refreshQuery(query);
    },
    refreshNow: (queries) => {
      for (const query of queries) {
        if (getState(query).status === 'failed') setState(query, LOADING_STATE);
        latestAttempts.delete(getKey(query));
      }
      return Promise.all(queries.map(refreshQuery));
    },
  };
}

export function getFeedValue<Value>(
  state: FeedState<Value>
): Value | undefined {
  return state.status === 'ready' ? state.value : undefined;
}
