import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { Column } from '@/core/components/layout';
import { SectionTitle } from '@/core/components/section';
import { SkeletonCards } from '@/core/components/skeleton';
import { Touchable } from '@/core/components/touchable';
import { usePullToRefresh } from '@/core/components/use-pull-to-refresh';
import { VirtualList } from '@/core/components/virtual-list';
import { joinLabel } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import { useClockValue } from '@/core/time/clock';
import { formatLondonTime } from '@/core/time/london-time';
import { PLANNED_DAY_COUNT } from '@/features/live-data/domain/live-data-source';
import { FeedGate } from '@/features/live-data/presentation/feed-gate';
import { useLiveData } from '@/features/live-data/presentation/live-data-context';
import {
  NETWORK_QUERIES,
  useFeedPolling,
  useFeedValues,
} from '@/features/live-data/presentation/use-feed';
import { LineTag } from '@/features/network/presentation/line-marks';
import { useNetwork } from '@/features/network/presentation/network-context';
import { formatLines } from '@/features/network/presentation/network-text';

import type { StatusReason } from '../../domain/line-summary';
import { groupWorksByDay } from '../../domain/planned-works';
import { ReasonCard } from '../reason-card';
import { formatPeriod } from '../status-text';

const text = strings.lineStatus;

function PlannedWork({ work }: { readonly work: StatusReason }): ReactNode {
  const { lineId, label, reason } = work.statuses[0];
  return (
    <Touchable
      label={joinLabel(
        formatLines(useNetwork(), [lineId]),
        label,
        reason,
        ...work.periods.map(formatPeriod)
      )}
      onPress={() => router.push(routes.toLine(lineId))}
    >
      <ReasonCard reason={work} leading={<LineTag lineId={lineId} />} />
    </Touchable>
  );
}

export function StatusPlanned(): ReactNode {
  const selection = {
    feed: useLiveData().plannedStatuses,
    queries: NETWORK_QUERIES,
  };
  useFeedPolling(selection);
  const [statuses = []] = useFeedValues(selection);
  const items = useClockValue((nowMs) =>
    groupWorksByDay(statuses, nowMs).flatMap((day) => [
      formatLondonTime(day.dayStartMs, 'longDay'),
      ...day.works,
    ])
  );

  return (
    <VirtualList
      data={items}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionTitle>{item}</SectionTitle>
        ) : (
          <PlannedWork work={item} />
        )
      }
      refreshControl={usePullToRefresh(() =>
        selection.feed.refreshNow(NETWORK_QUERIES)
      )}
      ListHeaderComponent={
        <Column gap="sm">
          <FeedGate
            {...selection}
            skeleton={<SkeletonCards cardCount={4} rowCount={4} />}
          >
            {items.length === 0 && (
              <EmptyState
                icon="calendar"
                tone="success"
                title={text.noPlannedTitle}
                body={text.noPlannedBody(PLANNED_DAY_COUNT)}
              />
            )}
          </FeedGate>
        </Column>
      }
    />
  );
}
