import type { ReactNode } from 'react';

import { DetailHeader } from '@/core/components/screen-header';
import { capitalise, joinCaption } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { formatPlatformNumbers } from '@/features/network/domain/names';
import { findPlatformAtNode } from '@/features/network/domain/platforms';
import type { PathEnds } from '@/features/network/domain/station-graph';
import { useNetwork } from '@/features/network/presentation/network-context';
import type { StationProps } from '@/features/network/presentation/with-station';

import { getEndName } from '../../domain/guides/lift-guide';
import { getEndPlatforms } from '../../domain/route-access';

export function GuideHeader({
  station,
  ends,
}: StationProps & { readonly ends: PathEnds }): ReactNode {
  const network = useNetwork();
  // The names of several lines do not fit in a title, so a shared platform goes by its number.
  const getShortEndName = (nodeIndex: number): string => {
    const platform = findPlatformAtNode(station, nodeIndex);
    return platform && platform.services.length > 1
      ? formatPlatformNumbers([platform])
      : getEndName(network, station, nodeIndex);
  };
  const platforms = getEndPlatforms(station, ends);
  return (
    <DetailHeader
      title={strings.guides.routeTitle(
        getShortEndName(ends.from),
        getShortEndName(ends.to)
      )}
      subtitle={joinCaption(
        station.name,
        platforms.every(({ services }) => services.length === 1) &&
          capitalise(formatPlatformNumbers(platforms))
      )}
      hidesSearch
    />
  );
}
