import type { ReactNode } from 'react';

import { FeedBanner } from '@/features/live-data/presentation/feed-banner';
import { useLiveData } from '@/features/live-data/presentation/live-data-context';
import { NETWORK_QUERIES } from '@/features/live-data/presentation/use-feed';

export function AccessFeedBanner({
  fallback,
}: {
  readonly fallback?: ReactNode;
}): ReactNode {
  const { lifts, notices } = useLiveData();
  return (
    <FeedBanner
      feed={lifts}
      queries={NETWORK_QUERIES}
      fallback={
        <FeedBanner
          feed={notices}
          queries={NETWORK_QUERIES}
          fallback={fallback}
        />
      }
    />
  );
}
