import type { ReactNode } from 'react';

import { deduplicateBy } from '@/core/collections/collections';
import { ListCard } from '@/core/components/card';
import { IconCircle } from '@/core/components/icon-circle';
import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { strings } from '@/core/i18n/strings';
import { useNetwork } from '@/features/network/presentation/network-context';
import type { StationProps } from '@/features/network/presentation/with-station';
import { getEntranceAccess } from '@/features/step-free/domain/entrance-access';
import { ACCESS_INDICATORS } from '@/features/step-free/presentation/indicators';
import { useStationAccess } from '@/features/step-free/presentation/use-access';

const text = strings.station;

export function StationEntrances({ station }: StationProps): ReactNode {
  const entrances = station.entranceIds.map(useNetwork().getEntrance);
  const { conditions } = useStationAccess(station.id);
  const hasSharedStreet =
    deduplicateBy(entrances, (entrance) => entrance.name).length <
    entrances.length;
  return (
    <Section
      title={text.entrances}
      footnote={hasSharedStreet ? text.sharedStreetNote : undefined}
    >
      <ListCard>
        {entrances.map((entrance) => {
          const badge =
            ACCESS_INDICATORS[getEntranceAccess(station, conditions, entrance)];
          return (
            <ListRow
              key={entrance.id}
              title={text.entranceName(entrance)}
              badge={badge}
              leading={<IconCircle icon="entrance" tone={badge.tone} />}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
