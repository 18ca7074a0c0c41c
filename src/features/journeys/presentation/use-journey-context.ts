import { useMemo } from 'react';

import { useClockValue } from '@/core/time/clock';
import { MINUTE_MS } from '@/core/time/durations';
import type { NetworkFeed } from '@/features/live-data/data/live-data';
import { useLiveData } from '@/features/live-data/presentation/live-data-context';
import {
  NETWORK_QUERIES,
  useFeedSelector,
  useFeedValues,
} from '@/features/live-data/presentation/use-feed';
import { useDetailedLineStatuses } from '@/features/live-data/presentation/use-line-statuses';
import { useNetwork } from '@/features/network/presentation/network-context';
import {
  createConditionsReader,
  isExpired,
} from '@/features/step-free/domain/station-conditions';

import type { JourneyContext } from '../domain/journey';

// The time only selects the statuses in force, so a coarse value avoids needless checks.
const CLOCK_STEP_MS = 10 * MINUTE_MS;

function useExpiringValue<Value>(feed: NetworkFeed<Value>): {
  readonly value?: Value;
  readonly isCurrent: boolean;
} {
  const selection = { feed, queries: NETWORK_QUERIES };
  return {
    value: useFeedValues(selection)[0],
    isCurrent: useFeedSelector(
      selection,
      ([state], nowMs) =>
        state?.status === 'ready' && !isExpired(state.fetchedAtMs, nowMs)
    ),
  };
}

/** The result changes whenever lifts, notices or line statuses do, so journeys are checked again. */
export function useJourneyContext(): JourneyContext {
  const network = useNetwork();
  const liveData = useLiveData();
  const { value: liftReport, isCurrent: isLiftReportCurrent } =
    useExpiringValue(liveData.lifts);
  const { value: notices, isCurrent: areNoticesChecked } = useExpiringValue(
    liveData.notices
  );
  const lineStatuses = useDetailedLineStatuses();
  const nowMs = useClockValue((timeMs) => timeMs - (timeMs % CLOCK_STEP_MS));

  return useMemo(
    () => ({
      network,
      readConditions: createConditionsReader(network, {
        liftReport,
        isLiftReportCurrent,
        notices,
      }),
      areNoticesChecked,
      lineStatuses: lineStatuses ?? [],
      nowMs,
    }),
    [
      network,
      liftReport,
      isLiftReportCurrent,
      notices,
      areNoticesChecked,
      lineStatuses,
      nowMs,
    ]
  );
}
