import type { RequestResult } from '@/core/errors/request-error';
import type { ArrivalSource } from '@/features/network/domain/station';

import type { ArrivalReport } from './arrival';
import type { Itinerary, JourneyRequest } from './itinerary';
import type { LiftReport } from './lift-state';
import type { LineStatus } from './line-status';
import type { StationNotice } from './station-notice';

export const PLANNED_DAY_COUNT = 14;

export type LineStatusQuery =
  | { readonly kind: 'current' }
  | { readonly kind: 'planned'; readonly fromMs: number; readonly toMs: number }
  /** One line's current statuses, with their sections. */
  | { readonly kind: 'detail'; readonly lineId: string };

type Response<Value> = Promise<RequestResult<Value>>;

/** Each call is one request. Timeouts, retries, caching and polling are above this interface. */
export interface LiveDataSource {
  readonly getArrivals: (
    source: ArrivalSource,
    signal: AbortSignal
  ) => Response<ArrivalReport>;
  readonly getLineStatuses: (
    query: LineStatusQuery,
    signal: AbortSignal
  ) => Response<LineStatus[]>;
  readonly getLiftStates: (signal: AbortSignal) => Response<LiftReport>;
  readonly getStationNotices: (
    signal: AbortSignal
  ) => Response<StationNotice[]>;
  /** Resolves with an empty list if the planner finds no journey. */
  readonly getJourneys: (
    request: JourneyRequest,
    signal: AbortSignal
  ) => Response<Itinerary[]>;
}
