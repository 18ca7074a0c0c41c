import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RequestResult } from '@/core/errors/request-error';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/core/time/durations';
import type { Network } from '@/features/network/domain/network';
import type { ArrivalSource } from '@/features/network/domain/station';

import {
  type ArrivalReport,
  arrivalReportSchema,
  isOlderReport,
} from '../domain/arrival';
import { type LiftReport, liftReportSchema } from '../domain/lift-state';
import {
  getStatusSignature,
  type LineStatus,
  lineStatusSchema,
} from '../domain/line-status';
import {
  type LiveDataSource,
  PLANNED_DAY_COUNT,
} from '../domain/live-data-source';
import {
  type StationNotice,
  stationNoticeSchema,
} from '../domain/station-notice';
import { type ConnectionState, createFeed, type Feed } from './feed';
import { createFeedCache, type FeedCache } from './feed-cache';
import { createRequestRunner } from './request-runner';
import { createTokenBucket } from './token-bucket';

export const MAX_ARRIVAL_ENTRY_COUNT = 60;

// At most 32 requests a minute, which leaves room under 45 for the other feeds.
const ARRIVALS_THROTTLE = { capacity: 10, tokensPerMinute: 22 };

/** The only query of a feed that covers the whole network. */
export const WHOLE_NETWORK = 'network';

export type NetworkFeed<Value> = Feed<typeof WHOLE_NETWORK, Value>;

export interface LineDetailQuery {
  readonly lineId: string;
  /** The signature of the line's current statuses. */
  readonly signature: string;
}

export interface LiveData {
  readonly connection: StoreApi<ConnectionState>;
  readonly setOnline: (isOnline: boolean) => void;
  readonly arrivals: Feed<ArrivalSource, ArrivalReport>;
  readonly lifts: NetworkFeed<LiftReport>;
  readonly notices: NetworkFeed<StationNotice[]>;
  readonly lineStatuses: NetworkFeed<LineStatus[]>;
  readonly plannedStatuses: NetworkFeed<LineStatus[]>;
  readonly lineDetails: Feed<LineDetailQuery, LineStatus[]>;
  readonly getJourneys: LiveDataSource['getJourneys'];
}

interface LiveDataDependencies {
  readonly network: Network;
  readonly source: LiveDataSource;
  readonly storage: KeyValueStorage;
  readonly isAppActive: () => boolean;
}

export function createLiveData({
  network,
  source,
  storage,
  isAppActive,
}: LiveDataDependencies): LiveData {
  const runner = createRequestRunner();
  const connection = createStore<ConnectionState>(() => ({
    isOnline: true,
    reconnectCount: 0,
  }));
  const sharedOptions = {
    runner,
    connection,
    isAppActive,
    refreshIntervalMs: MINUTE_MS,
  };
  const statusesSchema = v.array(lineStatusSchema);

  function createCache<Value>(
    name: string,
    schema: v.GenericSchema<unknown, Value>,
    maxEntryCount = 1
  ): FeedCache<Value> {
    return createFeedCache({
      storage,
      name,
      datasetVersion: network.sourceDate,
      schema,
      maxEntryCount,
    });
  }

  function createNetworkFeed<Value>(
    cache: FeedCache<Value>,
    sendRequest: (signal: AbortSignal) => Promise<RequestResult<Value>>
  ): NetworkFeed<Value> {
    return createFeed({
      ...sharedOptions,
      cache,
      getKey: () => WHOLE_NETWORK,
      sendRequest: (_query, signal) => sendRequest(signal),
    });
  }

  return {
    connection,
    setOnline: (isOnline) =>
      connection.setState((state) => ({
        isOnline,
        reconnectCount:
          state.reconnectCount + (isOnline && !state.isOnline ? 1 : 0),
      })),
    arrivals: createFeed<ArrivalSource, ArrivalReport>({
      ...sharedOptions,
      cache: createCache(
        'arrivals',
        arrivalReportSchema,
        MAX_ARRIVAL_ENTRY_COUNT
      ),
      refreshIntervalMs: 30 * SECOND_MS,
      throttle: createTokenBucket(ARRIVALS_THROTTLE),
      getKey: ({ stopId, lineId }) => (lineId ? `${stopId}-${lineId}` : stopId),
      sendRequest: (query, signal) => source.getArrivals(query, signal),
      isOlder: isOlderReport,
    }),
    lifts: createNetworkFeed(createCache('lifts', liftReportSchema), (signal) =>
      source.getLiftStates(signal)
    ),
    notices: createNetworkFeed(
      createCache('notices', v.array(stationNoticeSchema)),
      (signal) => source.getStationNotices(signal)
    ),
    lineStatuses: createNetworkFeed(
      createCache('statuses', statusesSchema),
      (signal) => source.getLineStatuses({ kind: 'current' }, signal)
    ),
    plannedStatuses: createNetworkFeed(
      createCache('planned', statusesSchema),
      (signal) =>
        source.getLineStatuses(
          {
            kind: 'planned',
            fromMs: Date.now(),
            toMs: Date.now() + PLANNED_DAY_COUNT * DAY_MS,
          },
          signal
        )
    ),
    lineDetails: createFeed<LineDetailQuery, LineStatus[]>({
      ...sharedOptions,
      cache: createCache('details', statusesSchema, network.lines.length),
      getKey: ({ lineId }) => lineId,
      sendRequest: ({ lineId }, signal) =>
        source.getLineStatuses({ kind: 'detail', lineId }, signal),
      isUpToDate: ({ signature }, statuses) =>
        getStatusSignature(statuses) === signature,
    }),
    getJourneys: (request, signal) =>
      runner.runRequest({
        signal,
        sendRequest: (attemptSignal) =>
          source.getJourneys(request, attemptSignal),
      }),
  };
}
