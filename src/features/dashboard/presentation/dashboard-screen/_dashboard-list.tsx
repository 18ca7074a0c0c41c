import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, type ViewToken } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';

import { contentStyle, ScreenToolbar } from '@/core/components/screen';
import { Footnote } from '@/core/components/section';
import { usePullToRefresh } from '@/core/components/use-pull-to-refresh';
import { playHaptic } from '@/core/feedback/haptics';
import { strings } from '@/core/i18n/strings';
import type { Favourite } from '@/features/favourites/domain/favourites';
import {
  useFavourites,
  useFavouritesStore,
} from '@/features/favourites/presentation/favourites-store';
import { FeedBanner } from '@/features/live-data/presentation/feed-banner';
import { useLiveData } from '@/features/live-data/presentation/live-data-context';
import {
  NETWORK_QUERIES,
  useFeedPolling,
} from '@/features/live-data/presentation/use-feed';
import { useNetwork } from '@/features/network/presentation/network-context';
import { AccessFeedBanner } from '@/features/step-free/presentation/access-feed-banner';
import { useAccessPolling } from '@/features/step-free/presentation/use-access';

import { DashboardItem } from './_dashboard-item';

// A card that only flies past during a scroll is not requested.
const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 1,
  minimumViewTime: 200,
};
const INITIAL_VISIBLE_COUNT = 3;
// Leaves short pans to the scroll view and to the swipe gesture.
const DRAG_ACTIVATION_DISTANCE = 20;

function renderItem({
  item,
  drag,
  isActive,
}: RenderItemParams<Favourite>): ReactNode {
  return (
    <DashboardItem favourite={item} isDragging={isActive} onDragStart={drag} />
  );
}

export function DashboardList(): ReactNode {
  const network = useNetwork();
  const { arrivals, lineStatuses } = useLiveData();
  const store = useFavouritesStore();
  const favourites = useFavourites();
  const [visibleIds, setVisibleIds] = useState<readonly string[]>();
  const [isDragging, setIsDragging] = useState(false);
  const visibleSources = useMemo(
    () =>
      favourites
        .filter(
          ({ id, position }) =>
            visibleIds?.includes(id) ?? position < INITIAL_VISIBLE_COUNT
        )
        .flatMap(
          ({ refId }) => network.findStation(refId)?.arrivalSources ?? []
        ),
    [favourites, visibleIds, network]
  );
  const updateVisibleIds = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setVisibleIds(viewableItems.map(({ key }) => key)),
    []
  );

  useFeedPolling({ feed: arrivals, queries: visibleSources });
  useFeedPolling({ feed: lineStatuses, queries: NETWORK_QUERIES });
  const refreshAccess = useAccessPolling();
  const refreshControl = usePullToRefresh(
    () =>
      Promise.all([
        arrivals.refreshNow(visibleSources),
        lineStatuses.refreshNow(NETWORK_QUERIES),
        refreshAccess(),
      ]),
    { isEnabled: !isDragging }
  );

  return (
    <>
      <ScreenToolbar>
        <AccessFeedBanner
          fallback={
            <FeedBanner feed={lineStatuses} queries={NETWORK_QUERIES} />
          }
        />
      </ScreenToolbar>
      <DraggableFlatList
        data={[...favourites]}
        keyExtractor={(favourite) => favourite.id}
        renderItem={renderItem}
        initialNumToRender={INITIAL_VISIBLE_COUNT * 2}
        windowSize={5}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        onDragBegin={() => {
          setIsDragging(true);
          playHaptic('reorder');
        }}
        onDragEnd={({ from, to }) => {
          setIsDragging(false);
          store.moveFavourite(from, to);
        }}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={updateVisibleIds}
        refreshControl={refreshControl}
        ListFooterComponent={<Footnote>{strings.dashboard.hint}</Footnote>}
        containerStyle={styles.list}
        style={styles.list}
        contentContainerStyle={contentStyle}
      />
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
