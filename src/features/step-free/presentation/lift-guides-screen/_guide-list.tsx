import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { joinCaption } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import type { Platform } from '@/features/network/domain/station';
import type { PathEnds } from '@/features/network/domain/station-graph';
import type { StationProps } from '@/features/network/presentation/with-station';

import { getRouteId } from '../../domain/guides/route-id';
import type { PlatformGroup } from '../../domain/platform-groups';
import { getAccessPath, getRouteAccess } from '../../domain/route-access';
import { getRouteIndicator } from '../indicators';
import { PlatformList, type PlatformRowContent } from '../platform-list';
import { useStationAccess } from '../use-access';

interface GuideListProps extends StationProps {
  readonly groups: readonly PlatformGroup[];
  readonly getEnds: (platform: Platform) => PathEnds;
}

export function GuideList({
  station,
  groups,
  getEnds,
}: GuideListProps): ReactNode {
  const { conditions } = useStationAccess(station.id);

  function getRowContent([platform]: PlatformGroup): PlatformRowContent {
    const ends = getEnds(platform);
    const access = getRouteAccess(station, conditions, ends);
    const badge = getRouteIndicator(access);
    if (access.status === 'none') return { badge };
    const path = getAccessPath(access);
    return {
      badge,
      detail:
        path &&
        joinCaption(
          strings.guides.liftCount(path.liftIds.length),
          strings.common.aboutMinutes(path.minutes)
        ),
      onPress: () =>
        router.push(routes.toLiftGuide(station.id, getRouteId(station, ends))),
    };
  }

  return <PlatformList groups={groups} getRowContent={getRowContent} />;
}
