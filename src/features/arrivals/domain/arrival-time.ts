import { MINUTE_MS } from '@/core/time/durations';
import { formatLondonTime } from '@/core/time/london-time';
import type { Arrival } from '@/features/live-data/domain/arrival';
import type { Freshness } from '@/features/live-data/domain/freshness';

export type ArrivalTime =
  | { readonly kind: 'due' | 'cancelled' }
  | { readonly kind: 'countdown'; readonly minutes: number }
  | { readonly kind: 'clock'; readonly time: string };

/** Old data shows clock times, because a train whose time has passed has left and is not due. */
export function getArrivalTime(
  arrival: Arrival,
  nowMs: number,
  freshness: Freshness['level']
): ArrivalTime {
  if (arrival.status === 'cancelled') return { kind: 'cancelled' };
  const remainingMs = Date.parse(arrival.expected) - nowMs;
  if (freshness === 'stale' || (freshness === 'ageing' && remainingMs < 0)) {
    return { kind: 'clock', time: formatLondonTime(arrival.expected, 'time') };
  }
  return remainingMs < MINUTE_MS
    ? { kind: 'due' }
    : { kind: 'countdown', minutes: Math.floor(remainingMs / MINUTE_MS) };
}
