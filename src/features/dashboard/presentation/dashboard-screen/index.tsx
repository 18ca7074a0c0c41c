import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { Screen, ScrollContent } from '@/core/components/screen';
import { TabHeader } from '@/core/components/screen-header';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import { useFavourites } from '@/features/favourites/presentation/favourites-store';
import { FreshnessText } from '@/features/live-data/presentation/feed-banner';
import { useLiveData } from '@/features/live-data/presentation/live-data-context';
import { NETWORK_QUERIES } from '@/features/live-data/presentation/use-feed';

import { DashboardList } from './_dashboard-list';

export function DashboardScreen(): ReactNode {
  const { lifts } = useLiveData();
  const hasFavourites = useFavourites().length > 0;
  return (
    <Screen>
      <TabHeader
        title={strings.common.tabs.dashboard}
        subtitle={
          hasFavourites ? (
            <FreshnessText feed={lifts} queries={NETWORK_QUERIES} />
          ) : (
            strings.more.about.tagline
          )
        }
      />
      {hasFavourites ? (
        <DashboardList />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="star"
            tone="warning"
            title={strings.dashboard.emptyTitle}
            body={strings.dashboard.emptyBody}
            buttons={[
              {
                label: strings.common.search,
                icon: 'search',
                onPress: () => router.push(routes.search),
              },
              {
                label: strings.common.tabs.status,
                icon: 'status',
                onPress: () => router.navigate(routes.toTab('status')),
              },
            ]}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
