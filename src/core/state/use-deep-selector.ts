import { deepEqual } from 'fast-equals';
import type { StoreApi } from 'zustand';
import { useStoreWithEqualityFn } from 'zustand/traditional';

/** Subscribes to a derived value, which keeps its identity while it stays deeply equal. */
export function useDeepSelector<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value
): Value {
  return useStoreWithEqualityFn(store, selectValue, deepEqual);
}
