import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard } from '@/core/components/card';
import { IconCircle } from '@/core/components/icon-circle';
import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import type { StationProps } from '@/features/network/presentation/with-station';

import { findHardestService, getBoarding } from '../../domain/boarding';
import { getRouteId } from '../../domain/guides/route-id';
import { getRouteRestrictions } from '../../domain/guides/route-restrictions';
import {
  groupPlatforms,
  type PlatformGroup,
} from '../../domain/platform-groups';
import { getEntryEnds } from '../../domain/route-access';
import {
  countReachablePlatforms,
  getStreetAccess,
  type StreetAccess,
} from '../../domain/station-access';
import { formatRating } from '../access-summary';
import { formatBoarding } from '../boarding-text';
import { ACCESS_INDICATORS, getPlatformIndicator } from '../indicators';
import { PlatformList, type PlatformRowContent } from '../platform-list';
import { useStationAccess } from '../use-access';

const text = strings.access;

const UNCOUNTABLE_REASONS: Partial<Record<StreetAccess, string>> = {
  unchecked: text.reachableUnchecked,
  unknown: text.reachableUnknown,
};

export function AccessSection({ station }: StationProps): ReactNode {
  const { conditions } = useStationAccess(station.id);
  const streetAccess = getStreetAccess(station, conditions);
  const { icon, tone } = ACCESS_INDICATORS[streetAccess];

  function getRowContent(group: PlatformGroup): PlatformRowContent {
    const [platform] = group;
    const badge = getPlatformIndicator(station, conditions, platform);
    const ends = getEntryEnds(platform);
    const path = station.usualPaths[ends.from]?.[ends.to];
    if (!path) return { badge, restrictions: platform.restrictions };
    const service = findHardestService(group, conditions);
    return {
      badge,
      detail:
        service && formatBoarding(service, getBoarding(service, conditions)),
      restrictions: getRouteRestrictions(station, ends, path),
      onPress: () =>
        router.push(routes.toLiftGuide(station.id, getRouteId(station, ends))),
    };
  }

  return (
    <Section title={text.sectionTitle}>
      <ListCard>
        <ListRow
          title={formatRating(station, conditions)}
          subtitle={
            UNCOUNTABLE_REASONS[streetAccess] ??
            text.reachableNow(
              countReachablePlatforms(station, conditions),
              station.platforms.length
            )
          }
          leading={<IconCircle icon={icon} tone={tone} />}
        />
      </ListCard>
      <PlatformList
        groups={groupPlatforms(station, conditions)}
        getRowContent={getRowContent}
      />
    </Section>
  );
}
