import type { ReactNode } from 'react';

import { IconLabel } from '@/core/components/badge';
import { Card } from '@/core/components/card';
import { Section } from '@/core/components/section';
import { capitalise } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { formatPlatformNumbers } from '@/features/network/domain/names';
import type { PathEnds } from '@/features/network/domain/station-graph';
import type { StationProps } from '@/features/network/presentation/with-station';

import { findHardestService, getBoarding } from '../domain/boarding';
import type { LiftRoute } from '../domain/guides/lift-guide';
import { getEndPlatforms } from '../domain/route-access';
import { formatBoarding } from './boarding-text';
import { RestrictionList } from './restriction-list';
import { useStationAccess } from './use-access';

interface RouteNotesProps extends StationProps {
  readonly ends: PathEnds;
  readonly route: LiftRoute;
}

/** The restrictions of a route, and the boarding at its platforms. */
export function RouteNotes({
  station,
  ends,
  route,
}: RouteNotesProps): ReactNode {
  const { conditions } = useStationAccess(station.id);
  return (
    <Section title={strings.guides.goodToKnow}>
      <Card>
        <RestrictionList restrictions={route.restrictions} />
        {getEndPlatforms(station, ends).map((platform) => {
          const service = findHardestService([platform], conditions);
          const boarding =
            service &&
            formatBoarding(service, getBoarding(service, conditions));
          return (
            <IconLabel
              key={platform.id}
              tone="neutral"
              icon="train"
              label={`${capitalise(formatPlatformNumbers([platform]))}: ${boarding}`}
            />
          );
        })}
        <IconLabel
          tone="neutral"
          icon="clock"
          label={strings.common.aboutMinutes(route.minutes)}
        />
      </Card>
    </Section>
  );
}
