import { type ReactNode, useState } from 'react';

import { SectionTitle } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { strings } from '@/core/i18n/strings';
import type { PathEnds } from '@/features/network/domain/station-graph';
import type { StationProps } from '@/features/network/presentation/with-station';

import { getLevelDiagram } from '../../domain/guides/level-diagram';
import { getLiftGuide } from '../../domain/guides/lift-guide';
import { GuideBanners } from '../guide-banners';
import { GuideStepList } from '../guide-step-list';
import { RouteNotes } from '../route-notes';
import { useAccessContext } from '../use-access';
import { GuideDiagram } from './_guide-diagram';

const text = strings.guides;

const ROUTE_CHOICES = ['current', 'usual'] as const;

export function GuideRoutes({
  station,
  ends,
}: StationProps & { readonly ends: PathEnds }): ReactNode {
  const context = useAccessContext();
  const [choice, setChoice] =
    useState<(typeof ROUTE_CHOICES)[number]>('current');
  const conditions = context.getConditions(station);
  const guide = getLiftGuide(context, station, ends);
  const { currentRoute, blockedRoute } = guide;
  const route =
    choice === 'usual'
      ? (blockedRoute ?? currentRoute)
      : (currentRoute ?? blockedRoute);
  if (!route) return <GuideBanners station={station} guide={guide} />;

  const avoidedEdges = (blockedRoute?.path ?? []).filter(
    ({ liftId = '' }) =>
      conditions.outLiftIds.includes(liftId) && !route.liftIds.includes(liftId)
  );
  const diagram = getLevelDiagram(station.graph, route.path, avoidedEdges);
  return (
    <>
      <GuideBanners station={station} guide={guide} />
      {currentRoute && blockedRoute && (
        <SegmentedControl
          values={ROUTE_CHOICES}
          labels={{
            current: text.alternative(currentRoute.liftIds.length),
            usual: text.usualRoute,
          }}
          selectedValue={choice}
          onChange={setChoice}
        />
      )}
      {route === blockedRoute && (
        <SectionTitle>{text.blockedRoute}</SectionTitle>
      )}
      {diagram && (
        <GuideDiagram diagram={diagram} outLiftIds={conditions.outLiftIds} />
      )}
      <GuideStepList steps={route.steps} conditions={conditions} />
      {route === currentRoute && (
        <RouteNotes station={station} ends={ends} route={route} />
      )}
    </>
  );
}
