import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { strings } from '@/core/i18n/strings';

import { FeedBanner } from './feed-banner';
import { type FeedSelection, useFeedHealth } from './use-feed';

const text = strings.liveData;

interface FeedGateProps<Query, Value> extends FeedSelection<Query, Value> {
  readonly skeleton: ReactNode;
  readonly children?: ReactNode;
}

/** Shows the loading, offline or error state until there is data, and then the banner and `children`. */
export function FeedGate<Query, Value>({
  skeleton,
  children,
  ...selection
}: FeedGateProps<Query, Value>): ReactNode {
  const { isOnline, error, freshness } = useFeedHealth(selection);
  if (freshness) {
    return (
      <>
        <FeedBanner {...selection} />
        {children}
      </>
    );
  }
  if (!isOnline)
    return (
      <EmptyState
        icon="offline"
        tone="warning"
        title={text.offline}
        body={text.offlineBody}
      />
    );
  if (!error) return skeleton;
  if (error.kind === 'rateLimited')
    return (
      <EmptyState
        icon="hourglass"
        title={text.rateLimited}
        body={text.rateLimitedBody}
      />
    );
  return (
    <EmptyState
      icon="warning"
      tone="warning"
      title={text.loadFailed}
      body={text.errors[error.kind]}
      buttons={[
        {
          label: strings.common.retry,
          icon: 'refresh',
          onPress: () => selection.feed.refreshNow(selection.queries),
        },
      ]}
    />
  );
}
