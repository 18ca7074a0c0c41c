import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { Screen, ScrollContent } from '@/core/components/screen';
import { DetailHeader } from '@/core/components/screen-header';
import { NotFoundScreen } from '@/core/errors/not-found-screen';
import { strings } from '@/core/i18n/strings';
import { servesLine } from '@/features/network/domain/platforms';
import type { Platform } from '@/features/network/domain/station';
import { useNetwork } from '@/features/network/presentation/network-context';
import {
  type StationProps,
  withStation,
} from '@/features/network/presentation/with-station';
import {
  groupPlatforms,
  type PlatformGroup,
} from '@/features/step-free/domain/platform-groups';
import { AccessFeedBanner } from '@/features/step-free/presentation/access-feed-banner';
import { PlatformChips } from '@/features/step-free/presentation/platform-chips';
import {
  useAccessPolling,
  useStationAccess,
} from '@/features/step-free/presentation/use-access';

import { ChangeSteps } from './_change-steps';

interface ChangeEnd {
  readonly lineId: string;
  readonly platform: Platform;
}

function findInitialEnd(
  groups: readonly PlatformGroup[],
  lineId: string
): ChangeEnd | undefined {
  const platform = groups
    .flat()
    .find((candidate) => servesLine(candidate, lineId));
  return platform && { lineId, platform };
}

export const LineChangeScreen = withStation(function LineChangeScreen({
  station,
}: StationProps): ReactNode {
  useAccessPolling();
  const network = useNetwork();
  const params = useLocalSearchParams<{
    fromLineId: string;
    toLineId: string;
  }>();
  const groups = groupPlatforms(
    station,
    useStationAccess(station.id).conditions
  );
  const [from, setFrom] = useState(findInitialEnd(groups, params.fromLineId));
  const [to, setTo] = useState(findInitialEnd(groups, params.toLineId));
  if (!from || !to) return <NotFoundScreen />;

  const reverseChange = (): void => {
    setFrom(to);
    setTo(from);
  };
  const pickers = [
    { title: strings.guides.changeFrom, end: from, setEnd: setFrom },
    { title: strings.guides.changeTo, end: to, setEnd: setTo },
  ];

  return (
    <Screen>
      <DetailHeader
        title={strings.guides.routeTitle(
          network.getLine(from.lineId).name,
          network.getLine(to.lineId).name
        )}
        subtitle={station.name}
        hidesSearch
        actions={
          <IconButton
            icon="change"
            label={strings.interchanges.change.reverse}
            onPress={reverseChange}
          />
        }
      />
      <ScrollContent>
        <AccessFeedBanner />
        {pickers.map(({ title, end, setEnd }) => (
          <PlatformChips
            key={title}
            title={`${title} ${network.getLine(end.lineId).name}`}
            groups={groups.filter(([platform]) =>
              servesLine(platform, end.lineId)
            )}
            selectedPlatform={end.platform}
            onSelect={(platform) => setEnd({ ...end, platform })}
          />
        ))}
        <ChangeSteps
          station={station}
          ends={{ from: from.platform.nodeIndex, to: to.platform.nodeIndex }}
        />
      </ScrollContent>
    </Screen>
  );
});
