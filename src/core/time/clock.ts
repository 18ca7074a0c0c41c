import { createStore, type StoreApi } from 'zustand';

import { createRequiredContext } from '../context/create-required-context';
import { useDeepSelector } from '../state/use-deep-selector';

export type Clock = StoreApi<number>;

/** Holds the epoch time. The focused `Screen` advances it. */
export function createClock(): Clock {
  return createStore(() => Date.now());
}

export const [ClockContext, useClock] =
  createRequiredContext<Clock>('ClockContext');

/** Derives a value from the time, and re-renders only when that value changes. */
export function useClockValue<Value>(
  deriveValue: (nowMs: number) => Value
): Value {
  return useDeepSelector(useClock(), deriveValue);
}
