import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen, ScrollContent } from '@/core/components/screen';
import { DetailHeader } from '@/core/components/screen-header';
import { usePullToRefresh } from '@/core/components/use-pull-to-refresh';
import { NotFoundScreen } from '@/core/errors/not-found-screen';
import { capitalise, joinCaption } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { formatPlatformNumbers } from '@/features/network/domain/names';
import { useNetwork } from '@/features/network/presentation/network-context';
import {
  type StationProps,
  withStation,
} from '@/features/network/presentation/with-station';

import { getEndName } from '../../domain/guides/lift-guide';
import { parseRouteId } from '../../domain/guides/route-id';
import { getEndPlatforms } from '../../domain/route-access';
import { AccessFeedBanner } from '../access-feed-banner';
import { useAccessPolling } from '../use-access';
import { GuideRoutes } from './_guide-routes';

export const LiftGuideScreen = withStation(function LiftGuideScreen({
  station,
}: StationProps): ReactNode {
  const network = useNetwork();
  const refreshControl = usePullToRefresh(useAccessPolling());
  const ends = parseRouteId(
    station,
    useLocalSearchParams<{ routeId: string }>().routeId
  );
  if (!ends) return <NotFoundScreen />;

  return (
    <Screen>
      <DetailHeader
        title={strings.guides.routeTitle(
          getEndName(network, station, ends.from),
          getEndName(network, station, ends.to)
        )}
        subtitle={joinCaption(
          station.name,
          capitalise(formatPlatformNumbers(getEndPlatforms(station, ends)))
        )}
        hidesSearch
      />
      <ScrollContent refreshControl={refreshControl}>
        <AccessFeedBanner />
        <GuideRoutes station={station} ends={ends} />
      </ScrollContent>
    </Screen>
  );
});
