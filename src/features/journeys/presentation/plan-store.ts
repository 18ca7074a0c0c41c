import { createStore, type StoreApi, useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';
import type { RequestError } from '@/core/errors/request-error';
import type {
  Itinerary,
  JourneyRequest,
} from '@/features/live-data/domain/itinerary';
import type { LiveDataSource } from '@/features/live-data/domain/live-data-source';

import type { PlanForm } from '../domain/plan-form';

export type JourneySearch =
  | { readonly status: 'idle' }
  | {
      readonly status: 'loading' | 'onDevice';
      readonly request: JourneyRequest;
    }
  | {
      readonly status: 'loaded';
      readonly request: JourneyRequest;
      readonly itineraries: readonly Itinerary[];
    }
  | {
      readonly status: 'failed';
      readonly request: JourneyRequest;
      readonly error: RequestError;
    };

export interface OpenJourney {
  readonly itinerary: Itinerary;
  readonly request: JourneyRequest;
}

interface PlanState {
  readonly form: PlanForm;
  readonly search: JourneySearch;
  /** The journey in Journey Detail. It stays in memory, so it needs no signal. */
  readonly openJourney?: OpenJourney;
}

/** Each action cancels the request that it supersedes. */
export interface PlanStore extends StoreApi<PlanState> {
  readonly updateForm: (changes: PlanForm) => void;
  readonly searchPlanner: (request: JourneyRequest) => Promise<void>;
  readonly searchOnDevice: (request: JourneyRequest) => void;
}

export function createPlanStore(
  getJourneys: LiveDataSource['getJourneys']
): PlanStore {
  const store = createStore<PlanState>(() => ({
    form: {},
    search: { status: 'idle' },
  }));
  let controller = new AbortController();

  function replaceSearch(search: JourneySearch): AbortSignal {
    controller.abort();
    controller = new AbortController();
    store.setState({ search });
    return controller.signal;
  }

  return {
    ...store,
    updateForm: (changes) => {
      replaceSearch({ status: 'idle' });
      store.setState(({ form }) => ({ form: { ...form, ...changes } }));
    },
    searchOnDevice: (request) => replaceSearch({ status: 'onDevice', request }),
    searchPlanner: async (request) => {
      const signal = replaceSearch({ status: 'loading', request });
      const result = await getJourneys(request, signal);
      if (signal.aborted) return;
      store.setState({
        search: result.isOk()
          ? { status: 'loaded', request, itineraries: result.value }
          : { status: 'failed', request, error: result.error },
      });
    },
  };
}

export const [PlanContext, usePlanStore] =
  createRequiredContext<PlanStore>('PlanContext');

export function usePlanState<Key extends keyof PlanState>(
  key: Key
): PlanState[Key] {
  return useStore(usePlanStore(), (state) => state[key]);
}
