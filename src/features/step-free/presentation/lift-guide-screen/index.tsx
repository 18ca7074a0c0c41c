import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen, ScrollContent } from '@/core/components/screen';
import { usePullToRefresh } from '@/core/components/use-pull-to-refresh';
import { NotFoundScreen } from '@/core/errors/not-found-screen';
import {
  type StationProps,
  withStation,
} from '@/features/network/presentation/with-station';

import { parseRouteId } from '../../domain/guides/route-id';
import { AccessFeedBanner } from '../access-feed-banner';
import { useAccessPolling } from '../use-access';
import { GuideHeader } from './_guide-header';
import { GuideRoutes } from './_guide-routes';

export const LiftGuideScreen = withStation(function LiftGuideScreen({
  station,
}: StationProps): ReactNode {
  const refreshControl = usePullToRefresh(useAccessPolling());
  const ends = parseRouteId(
    station,
    useLocalSearchParams<{ routeId: string }>().routeId
  );
  if (!ends) return <NotFoundScreen />;

  return (
    <Screen>
      <GuideHeader station={station} ends={ends} />
      <ScrollContent refreshControl={refreshControl}>
        <AccessFeedBanner />
        <GuideRoutes station={station} ends={ends} />
      </ScrollContent>
    </Screen>
  );
});
