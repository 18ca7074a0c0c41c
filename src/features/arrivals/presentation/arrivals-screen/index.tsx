import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Board } from '@/core/components/board';
import { EmptyState } from '@/core/components/empty-state';
import { Column } from '@/core/components/layout';
import { Screen } from '@/core/components/screen';
import { DetailHeader } from '@/core/components/screen-header';
import { SkeletonRows } from '@/core/components/skeleton';
import { usePullToRefresh } from '@/core/components/use-pull-to-refresh';
import { VirtualList } from '@/core/components/virtual-list';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import { FeedGate } from '@/features/live-data/presentation/feed-gate';
import { useLiveData } from '@/features/live-data/presentation/live-data-context';
import { useFeedPolling } from '@/features/live-data/presentation/use-feed';
import {
  type StationProps,
  withStation,
} from '@/features/network/presentation/with-station';
import { useAccessPolling } from '@/features/step-free/presentation/use-access';

import { useArrivalGroups } from '../use-arrival-groups';
import { PlatformBoard } from './_platform-board';

const text = strings.arrivals;

const SKELETON_BOARD_COUNT = 3;

export const ArrivalsScreen = withStation(function ArrivalsScreen({
  station,
}: StationProps): ReactNode {
  const selection = {
    feed: useLiveData().arrivals,
    queries: station.arrivalSources,
  };
  useFeedPolling(selection);
  useAccessPolling();
  const { groups, freshness, isLoading, isOnline, error } =
    useArrivalGroups(station);
  const skeleton = station.platforms
    .slice(0, SKELETON_BOARD_COUNT)
    .map(({ id }) => (
      <Board key={id}>
        <SkeletonRows rowCount={5} />
      </Board>
    ));

  return (
    <Screen>
      <DetailHeader title={station.name} subtitle={text.title} />
      <VirtualList
        data={groups}
        keyExtractor={(group) => group.key}
        renderItem={({ item }) => (
          <PlatformBoard
            stationId={station.id}
            group={item}
            freshness={freshness?.level}
          />
        )}
        refreshControl={usePullToRefresh(() =>
          selection.feed.refreshNow(selection.queries)
        )}
        ListHeaderComponent={
          <Column gap="sm">
            <FeedGate {...selection} skeleton={skeleton}>
              {groups.length === 0 && isLoading && isOnline && skeleton}
              {groups.length === 0 && !isLoading && !error && (
                <EmptyState
                  icon="night"
                  title={text.emptyTitle}
                  body={text.emptyBody}
                  buttons={[
                    {
                      label: text.checkStatus,
                      icon: 'status',
                      onPress: () => router.navigate(routes.toTab('status')),
                    },
                  ]}
                />
              )}
            </FeedGate>
          </Column>
        }
      />
    </Screen>
  );
});
