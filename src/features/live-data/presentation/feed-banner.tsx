import type { ReactNode } from 'react';

import { Banner, type BannerProps } from '@/core/components/banner';
import { strings } from '@/core/i18n/strings';

import type { Freshness } from '../domain/freshness';
import { type FeedHealth, type FeedSelection, useFeedHealth } from './use-feed';

const text = strings.liveData;

export function formatFreshness(freshness: Freshness): string {
  return freshness.level === 'fresh'
    ? text.updatedJustNow
    : text.updatedAgo(freshness.ageMinutes);
}

function getBanner(
  { isOnline, error, freshness }: FeedHealth,
  retry: () => void
): BannerProps | undefined {
  const age = freshness && formatFreshness(freshness);
  const staleWarning =
    freshness?.level === 'stale' ? text.mayBeOutOfDate : undefined;
  const tone = staleWarning ? 'warning' : 'neutral';
  if (!isOnline)
    return {
      tone: 'warning',
      icon: 'offline',
      title: text.offline,
      aside: age,
      body: staleWarning,
    };
  if (error?.kind === 'rateLimited')
    return {
      tone,
      icon: 'hourglass',
      title: text.rateLimited,
      aside: age,
      body: staleWarning,
    };
  if (error)
    return {
      tone,
      icon: 'refresh',
      title: text.refreshFailed,
      aside: age,
      body: staleWarning,
      onPress: retry,
    };
  if (staleWarning)
    return { tone, icon: 'warning', title: staleWarning, aside: age };
  return age && freshness.level === 'ageing'
    ? { tone, icon: 'clock', title: age }
    : undefined;
}

interface FeedBannerProps<Query, Value> extends FeedSelection<Query, Value> {
  /** Rendered while this feed is healthy, so that a screen with several feeds shows one banner. */
  readonly fallback?: ReactNode;
}

/** Says why the data on screen may not be current. */
export function FeedBanner<Query, Value>({
  fallback,
  ...selection
}: FeedBannerProps<Query, Value>): ReactNode {
  const banner = getBanner(useFeedHealth(selection), () =>
    selection.feed.refreshNow(selection.queries)
  );
  return banner ? <Banner {...banner} /> : fallback;
}

/** Renders "Updated just now" or the age, as text. */
export function FreshnessText<Query, Value>(
  selection: FeedSelection<Query, Value>
): ReactNode {
  const { freshness } = useFeedHealth(selection);
  return freshness ? formatFreshness(freshness) : text.notUpdated;
}
