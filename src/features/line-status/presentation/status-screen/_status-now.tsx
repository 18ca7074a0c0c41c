import type { ReactNode } from 'react';

import { Column } from '@/core/components/layout';
import { ScrollContent } from '@/core/components/screen';
import { SkeletonCards } from '@/core/components/skeleton';
import { usePullToRefresh } from '@/core/components/use-pull-to-refresh';
import { FeedGate } from '@/features/live-data/presentation/feed-gate';
import { useLiveData } from '@/features/live-data/presentation/live-data-context';
import { NETWORK_QUERIES } from '@/features/live-data/presentation/use-feed';

import type { LineSummary } from '../../domain/line-summary';
import { StatusLiftCount } from './_status-lift-count';
import { StatusLineBar } from './_status-line-bar';

export function StatusNow({
  summaries,
}: {
  readonly summaries: readonly LineSummary[];
}): ReactNode {
  const feed = useLiveData().lineStatuses;
  return (
    <ScrollContent
      refreshControl={usePullToRefresh(() => feed.refreshNow(NETWORK_QUERIES))}
    >
      <StatusLiftCount />
      <Column gap="sm">
        <FeedGate
          feed={feed}
          queries={NETWORK_QUERIES}
          skeleton={<SkeletonCards cardCount={10} rowCount={1} />}
        >
          {summaries.map(({ lineId, statuses }) => (
            <StatusLineBar key={lineId} lineId={lineId} status={statuses[0]} />
          ))}
        </FeedGate>
      </Column>
    </ScrollContent>
  );
}
