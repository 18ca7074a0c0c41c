import type { ReactNode } from 'react';

import { getMapValue } from '@/core/collections/collections';
import { EmptyState } from '@/core/components/empty-state';
import { Column } from '@/core/components/layout';
import { Screen } from '@/core/components/screen';
import { DetailHeader } from '@/core/components/screen-header';
import { SectionTitle } from '@/core/components/section';
import { SkeletonCards } from '@/core/components/skeleton';
import { usePullToRefresh } from '@/core/components/use-pull-to-refresh';
import { VirtualList } from '@/core/components/virtual-list';
import { strings } from '@/core/i18n/strings';
import { findFavourite } from '@/features/favourites/domain/favourites';
import { useFavourites } from '@/features/favourites/presentation/favourites-store';
import { FreshnessText } from '@/features/live-data/presentation/feed-banner';
import { FeedGate } from '@/features/live-data/presentation/feed-gate';
import { useLiveData } from '@/features/live-data/presentation/live-data-context';
import { NETWORK_QUERIES } from '@/features/live-data/presentation/use-feed';
import type { Station } from '@/features/network/domain/station';
import { useNetwork } from '@/features/network/presentation/network-context';

import { isDisrupted } from '../../domain/station-access';
import { useAccessPolling, useNetworkAccess } from '../use-access';
import { OutageCard } from './_outage-card';

const text = strings.access.outages;

/** A section title or a station. */
type OutageItem = string | Station;

function createSection(
  title: string,
  stations: readonly Station[]
): OutageItem[] {
  return stations.length > 0 ? [title, ...stations] : [];
}

export function LiftOutagesScreen(): ReactNode {
  const refresh = useAccessPolling();
  const selection = { feed: useLiveData().lifts, queries: NETWORK_QUERIES };
  const accesses = useNetworkAccess();
  const favourites = useFavourites();
  const stations = useNetwork().stations.filter(({ id }) =>
    isDisrupted(getMapValue(accesses, id).pinStatus)
  );
  const savedStations = stations.filter(({ id }) =>
    findFavourite(favourites, { kind: 'station', refId: id })
  );
  const otherStations = stations.filter(
    (station) => !savedStations.includes(station)
  );

  return (
    <Screen>
      <DetailHeader
        title={text.title}
        subtitle={<FreshnessText {...selection} />}
      />
      <VirtualList
        data={[
          ...createSection(text.saved, savedStations),
          ...createSection(
            savedStations.length > 0
              ? text.others
              : text.stationCount(stations.length),
            otherStations
          ),
        ]}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionTitle>{item}</SectionTitle>
          ) : (
            <OutageCard station={item} />
          )
        }
        refreshControl={usePullToRefresh(refresh)}
        ListHeaderComponent={
          <Column gap="md">
            <FeedGate
              {...selection}
              skeleton={<SkeletonCards cardCount={4} rowCount={3} />}
            >
              {stations.length === 0 && (
                <EmptyState
                  icon="lift"
                  tone="success"
                  title={text.emptyTitle}
                  body={text.emptyBody}
                  buttons={[
                    {
                      label: strings.common.refresh,
                      icon: 'refresh',
                      onPress: refresh,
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
}
