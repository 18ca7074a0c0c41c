import { MINUTE_MS } from '@/core/time/durations';

const AGEING_AFTER_MS = 2 * MINUTE_MS;
const STALE_AFTER_MS = 10 * MINUTE_MS;

export type Freshness =
  | { readonly level: 'fresh' }
  | { readonly level: 'ageing' | 'stale'; readonly ageMinutes: number };

/** The age is absolute, so that data is not fresh after the device's clock is set back. */
export function getAgeMs(fetchedAtMs: number, nowMs: number): number {
  return Math.abs(nowMs - fetchedAtMs);
}

export function getFreshness(fetchedAtMs: number, nowMs: number): Freshness {
  const ageMs = getAgeMs(fetchedAtMs, nowMs);
  if (ageMs <= AGEING_AFTER_MS) return { level: 'fresh' };
  return {
    level: ageMs > STALE_AFTER_MS ? 'stale' : 'ageing',
    ageMinutes: Math.floor(ageMs / MINUTE_MS),
  };
}
