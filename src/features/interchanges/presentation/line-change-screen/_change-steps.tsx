import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { strings } from '@/core/i18n/strings';
import type { PathEnds } from '@/features/network/domain/station-graph';
import type { StationProps } from '@/features/network/presentation/with-station';
import { useSetting } from '@/features/settings/presentation/settings-store';
import { getLiftGuide } from '@/features/step-free/domain/guides/lift-guide';
import { GuideBanners } from '@/features/step-free/presentation/guide-banners';
import { GuideStepList } from '@/features/step-free/presentation/guide-step-list';
import { RouteNotes } from '@/features/step-free/presentation/route-notes';
import { AccessAlerts } from '@/features/step-free/presentation/sections/messages-section';
import { useAccessContext } from '@/features/step-free/presentation/use-access';

import { findWalkingRoute } from '../../domain/line-change';

const text = strings.interchanges.change;

const CHANGE_MODES = ['fastest', 'noStairs', 'stepFree'] as const;

interface ChangeProps extends StationProps {
  readonly ends: PathEnds;
}

function StepFreeSteps({ station, ends }: ChangeProps): ReactNode {
  const context = useAccessContext();
  const guide = getLiftGuide(context, station, ends);
  const route = guide.currentRoute;
  return (
    <>
      <GuideBanners station={station} guide={guide} />
      {route && (
        <GuideStepList
          steps={route.steps}
          conditions={context.getConditions(station)}
          showsMinutes
        />
      )}
      {route && <RouteNotes station={station} ends={ends} route={route} />}
    </>
  );
}

function WalkingSteps({
  station,
  ends,
  allowsStairs,
}: ChangeProps & { readonly allowsStairs: boolean }): ReactNode {
  const context = useAccessContext();
  const route = findWalkingRoute(context, station, { ...ends, allowsStairs });
  return (
    <>
      <AccessAlerts station={station} />
      {route ? (
        <Section
          title={strings.common.aboutMinutes(route.minutes)}
          footnote={allowsStairs ? undefined : text.noStairsNote}
        >
          <GuideStepList
            steps={route.steps}
            conditions={context.getConditions(station)}
            showsMinutes
          />
        </Section>
      ) : (
        <EmptyState icon="unknown" {...text.noRoute} />
      )}
    </>
  );
}

export function ChangeSteps({ station, ends }: ChangeProps): ReactNode {
  const [mode, setMode] = useState<(typeof CHANGE_MODES)[number]>(
    useSetting('stepFreeDefault') ? 'stepFree' : 'fastest'
  );
  if (ends.from === ends.to)
    return <EmptyState icon="check" tone="success" {...text.samePlatform} />;
  return (
    <>
      <SegmentedControl
        values={CHANGE_MODES}
        labels={text.modes}
        selectedValue={mode}
        onChange={setMode}
      />
      {mode === 'stepFree' ? (
        <StepFreeSteps station={station} ends={ends} />
      ) : (
        <WalkingSteps
          station={station}
          ends={ends}
          allowsStairs={mode === 'fastest'}
        />
      )}
    </>
  );
}
