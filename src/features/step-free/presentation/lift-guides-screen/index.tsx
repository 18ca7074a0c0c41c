import { type ReactNode, useState } from 'react';

import { getElement } from '@/core/collections/collections';
import { EmptyState } from '@/core/components/empty-state';
import { Screen, ScrollContent } from '@/core/components/screen';
import { DetailHeader } from '@/core/components/screen-header';
import { SectionTitle } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { usePullToRefresh } from '@/core/components/use-pull-to-refresh';
import { strings } from '@/core/i18n/strings';
import { openPlan } from '@/core/navigation/open-plan';
import type { Platform } from '@/features/network/domain/station';
import type { PathEnds } from '@/features/network/domain/station-graph';
import {
  type StationProps,
  withStation,
} from '@/features/network/presentation/with-station';

import { groupPlatforms } from '../../domain/platform-groups';
import { getEntryEnds, getExitEnds } from '../../domain/route-access';
import { AccessFeedBanner } from '../access-feed-banner';
import { PlatformChips } from '../platform-chips';
import { useAccessPolling, useStationAccess } from '../use-access';
import { GuideList } from './_guide-list';

const text = strings.guides;

const GUIDE_KINDS = ['entry', 'exit', 'change'] as const;

export const LiftGuidesScreen = withStation(function LiftGuidesScreen({
  station,
}: StationProps): ReactNode {
  const refreshControl = usePullToRefresh(useAccessPolling());
  const groups = groupPlatforms(
    station,
    useStationAccess(station.id).conditions
  );
  const [kind, setKind] = useState<(typeof GUIDE_KINDS)[number]>(
    station.stepFreeRating === 'none' ? 'change' : 'entry'
  );
  const [fromPlatform, setFromPlatform] = useState(getElement(groups, 0)[0]);
  const hasRoutes = station.usualPaths.some((paths, from) =>
    paths.some((path, to) => path && from !== to)
  );
  const getChangeEnds = (platform: Platform): PathEnds => ({
    from: fromPlatform.nodeIndex,
    to: platform.nodeIndex,
  });

  return (
    <Screen>
      <DetailHeader title={station.name} subtitle={text.title} />
      <ScrollContent refreshControl={refreshControl}>
        <AccessFeedBanner />
        {hasRoutes ? (
          <>
            <SegmentedControl
              values={GUIDE_KINDS.filter(
                (value) => value !== 'change' || groups.length > 1
              )}
              labels={text.kinds}
              selectedValue={kind}
              onChange={setKind}
            />
            {kind === 'change' ? (
              <>
                <PlatformChips
                  title={text.changeFrom}
                  groups={groups}
                  choosesLine
                  selectedPlatform={fromPlatform}
                  onSelect={setFromPlatform}
                />
                <SectionTitle>{text.changeTo}</SectionTitle>
                <GuideList
                  station={station}
                  groups={groups.filter(
                    (group) => !group.includes(fromPlatform)
                  )}
                  getEnds={getChangeEnds}
                />
              </>
            ) : (
              <GuideList
                station={station}
                groups={groups}
                getEnds={kind === 'entry' ? getEntryEnds : getExitEnds}
              />
            )}
          </>
        ) : (
          <EmptyState
            icon="stairs"
            {...text.noRoutes}
            buttons={[
              {
                label: text.planStepFree,
                icon: 'plan',
                onPress: () => openPlan({ to: station.id, stepFree: 'true' }),
              },
            ]}
          />
        )}
      </ScrollContent>
    </Screen>
  );
});
