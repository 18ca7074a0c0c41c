import { useMemo } from 'react';

import { groupBy } from '@/core/collections/collections';

import type { LineDetailQuery } from '../data/live-data';
import {
  applyDetails,
  getStatusSignature,
  isDisruption,
  type LineStatus,
} from '../domain/line-status';
import { useLiveData } from './live-data-context';
import { NETWORK_QUERIES, useFeedPolling, useFeedValues } from './use-feed';

/** Polls and returns the current statuses, or `undefined` until they have loaded. */
export function useLineStatuses(): readonly LineStatus[] | undefined {
  const selection = {
    feed: useLiveData().lineStatuses,
    queries: NETWORK_QUERIES,
  };
  useFeedPolling(selection);
  return useFeedValues(selection)[0];
}

function getDetailQueries(statuses: readonly LineStatus[]): LineDetailQuery[] {
  return [...groupBy(statuses, (status) => status.lineId)]
    .filter(([, lineStatuses]) =>
      lineStatuses.some((status) => isDisruption(status) && !status.section)
    )
    .map(([lineId, lineStatuses]) => ({
      lineId,
      signature: getStatusSignature(lineStatuses),
    }));
}

/** Also loads the affected sections, once for each change of a disrupted line's status. */
export function useDetailedLineStatuses(): readonly LineStatus[] | undefined {
  const statuses = useLineStatuses();
  const queries = useMemo(() => getDetailQueries(statuses ?? []), [statuses]);
  const selection = { feed: useLiveData().lineDetails, queries };
  useFeedPolling(selection);
  const details = useFeedValues(selection);
  return useMemo(
    () => statuses && applyDetails(statuses, details.flat()),
    [statuses, details]
  );
}
