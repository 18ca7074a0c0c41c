import type { ReactNode } from 'react';

import { Screen, ScrollContent } from '@/core/components/screen';
import { DetailHeader } from '@/core/components/screen-header';
import { usePullToRefresh } from '@/core/components/use-pull-to-refresh';
import { SaveToggle } from '@/features/favourites/presentation/save-toggle';
import { InterchangesSection } from '@/features/interchanges/presentation/interchanges-section';
import { LineChangesSection } from '@/features/interchanges/presentation/line-changes-section';
import {
  type StationProps,
  withStation,
} from '@/features/network/presentation/with-station';
import { AccessFeedBanner } from '@/features/step-free/presentation/access-feed-banner';
import { AccessSection } from '@/features/step-free/presentation/sections/access-section';
import { LiftsSection } from '@/features/step-free/presentation/sections/lifts-section';
import {
  AccessAlerts,
  NoticesSection,
} from '@/features/step-free/presentation/sections/messages-section';
import { useAccessPolling } from '@/features/step-free/presentation/use-access';
import { ToiletsSection } from '@/features/toilets/presentation/toilets-section';

import { StationEntrances } from './_station-entrances';
import { StationFacilities } from './_station-facilities';
import { StationHeading } from './_station-heading';

export const StationDetailScreen = withStation(function StationDetailScreen({
  station,
}: StationProps): ReactNode {
  return (
    <Screen>
      <DetailHeader
        actions={
          <SaveToggle kind="station" refId={station.id} name={station.name} />
        }
      />
      <ScrollContent refreshControl={usePullToRefresh(useAccessPolling())}>
        <StationHeading station={station} />
        <AccessFeedBanner />
        <AccessAlerts station={station} />
        <AccessSection station={station} />
        <LiftsSection station={station} />
        <NoticesSection station={station} />
        <StationEntrances station={station} />
        <LineChangesSection station={station} />
        <ToiletsSection station={station} />
        <StationFacilities station={station} />
        <InterchangesSection station={station} />
      </ScrollContent>
    </Screen>
  );
});
