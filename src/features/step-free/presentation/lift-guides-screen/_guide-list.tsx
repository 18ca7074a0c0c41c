import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { groupBy } from '@/core/collections/collections';
import { ListCard } from '@/core/components/card';
import { joinCaption } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import { getPlatformLineIds } from '@/features/network/domain/platforms';
import type { Platform } from '@/features/network/domain/station';
import type { PathEnds } from '@/features/network/domain/station-graph';
import type { StationProps } from '@/features/network/presentation/with-station';

import { getRouteId } from '../../domain/guides/route-id';
import type { PlatformGroup } from '../../domain/platform-groups';
import { getAccessPath, getRouteAccess } from '../../domain/route-access';
import { getRouteIndicator } from '../indicators';
import { PlatformRow } from '../platform-row';
import { useStationAccess } from '../use-access';

interface GuideListProps extends StationProps {
  readonly groups: readonly PlatformGroup[];
  readonly getEnds: (platform: Platform) => PathEnds;
}

/** One card for each set of lines, with a row for each direction. */
export function GuideList({
  station,
  groups,
  getEnds,
}: GuideListProps): ReactNode {
  const { conditions } = useStationAccess(station.id);
  return [
    ...groupBy(groups, ([platform]) => getPlatformLineIds(platform).join()),
  ].map(([key, lineGroups]) => (
    <ListCard key={key}>
      {lineGroups.map((group) => {
        const ends = getEnds(group[0]);
        const access = getRouteAccess(station, conditions, ends);
        const path = getAccessPath(access);
        return (
          <PlatformRow
            key={group[0].id}
            group={group}
            badge={getRouteIndicator(access)}
            detail={
              path &&
              joinCaption(
                strings.guides.liftCount(path.liftIds.length),
                strings.common.aboutMinutes(path.minutes)
              )
            }
            onPress={
              access.status === 'none'
                ? undefined
                : () =>
                    router.push(
                      routes.toLiftGuide(station.id, getRouteId(station, ends))
                    )
            }
          />
        );
      })}
    </ListCard>
  ));
}
