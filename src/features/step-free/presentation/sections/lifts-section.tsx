import type { ReactNode } from 'react';

import { sortBy } from '@/core/collections/collections';
import { ExpandableListCard } from '@/core/components/expandable-list-card';
import { IconCircle } from '@/core/components/icon-circle';
import { ListRow } from '@/core/components/list-row';
import { Footnote, Section } from '@/core/components/section';
import { joinCaption } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import type { StationProps } from '@/features/network/presentation/with-station';

import { getLiftStatus } from '../../domain/station-access';
import { LIFT_INDICATORS } from '../indicators';
import { useStationAccess } from '../use-access';
import { useLiftCheckTime } from '../use-lift-check-time';

const text = strings.access.lifts;

const MIN_VISIBLE_LIFT_COUNT = 4;

function LiftsFootnote(): ReactNode {
  const checkTime = useLiftCheckTime();
  return checkTime && <Footnote>{text.checkedAt(checkTime)}</Footnote>;
}

export function LiftsSection({ station }: StationProps): ReactNode {
  const { conditions } = useStationAccess(station.id);
  if (station.lifts.length === 0) return null;
  const { outLiftIds } = conditions;
  const lifts = sortBy(station.lifts, (lift) =>
    [outLiftIds.includes(lift.id), lift.isStreetToPlatform, true].indexOf(true)
  );

  return (
    <Section title={text.title(outLiftIds.length, lifts.length)}>
      <ExpandableListCard
        name={text.name}
        visibleRowCount={Math.max(MIN_VISIBLE_LIFT_COUNT, outLiftIds.length)}
      >
        {lifts.map((lift) => {
          const indicator = LIFT_INDICATORS[getLiftStatus(conditions, lift.id)];
          return (
            <ListRow
              key={lift.id}
              title={lift.name}
              subtitle={joinCaption(
                lift.description,
                lift.otherName && text.alsoCalled(lift.otherName)
              )}
              badge={indicator}
              leading={<IconCircle icon="lift" tone={indicator.tone} />}
            />
          );
        })}
      </ExpandableListCard>
      <LiftsFootnote />
    </Section>
  );
}
