import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ExpandableListCard } from '@/core/components/expandable-list-card';
import { IconCircle } from '@/core/components/icon-circle';
import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { joinCaption } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import type { InterchangeTime } from '@/features/network/domain/dataset';
import { getLineGroups } from '@/features/network/domain/platforms';
import { useNetwork } from '@/features/network/presentation/network-context';
import { listLineNames } from '@/features/network/presentation/network-text';
import type { StationProps } from '@/features/network/presentation/with-station';

import { getLineChanges } from '../domain/line-change';

const text = strings.interchanges.change;

function formatTimes({ minutes, stepFreeMinutes }: InterchangeTime): string {
  const standardTime =
    minutes === undefined
      ? text.timeUnknown
      : strings.common.aboutMinutes(minutes);
  if (stepFreeMinutes === undefined)
    return joinCaption(standardTime, text.noStepFree);
  return joinCaption(
    standardTime,
    stepFreeMinutes !== minutes && text.stepFreeTime(stepFreeMinutes)
  );
}

export function LineChangesSection({ station }: StationProps): ReactNode {
  const network = useNetwork();
  if (station.lineIds.length === 1) return null;
  const changeRows = getLineChanges(network, station).map(
    ({ fromLineIds, toLineIds, time }) => ({
      title: strings.guides.routeTitle(
        listLineNames(network, fromLineIds),
        listLineNames(network, toLineIds)
      ),
      subtitle: formatTimes(time),
      href: routes.toLineChange(station.id, time.fromLineId, time.toLineId),
    })
  );
  const sharedPlatformRows = getLineGroups(station).flatMap(({ lineIds }) =>
    lineIds[1]
      ? {
          title: listLineNames(network, lineIds),
          subtitle: text.samePlatforms,
          href: routes.toLineChange(station.id, lineIds[0], lineIds[1]),
        }
      : []
  );

  return (
    <Section title={text.sectionTitle}>
      <ExpandableListCard name={text.name} visibleRowCount={3}>
        {[...changeRows, ...sharedPlatformRows].map(({ href, ...row }) => (
          <ListRow
            key={href}
            {...row}
            leading={<IconCircle icon="change" />}
            onPress={() => router.push(href)}
          />
        ))}
      </ExpandableListCard>
    </Section>
  );
}
