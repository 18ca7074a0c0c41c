import type { ReactNode } from 'react';

import { ExpandableListCard } from '@/core/components/expandable-list-card';
import { Section } from '@/core/components/section';
import { strings } from '@/core/i18n/strings';
import { useNetwork } from '@/features/network/presentation/network-context';
import type { StationProps } from '@/features/network/presentation/with-station';

import { InterchangeRow } from './interchange-row';

const text = strings.interchanges;

export function InterchangesSection({ station }: StationProps): ReactNode {
  const interchanges = useNetwork().interchanges.filter(
    ({ stationAId, stationBId }) =>
      stationAId === station.id || stationBId === station.id
  );
  if (interchanges.length === 0) return null;
  return (
    <Section title={text.stationSection} footnote={text.stationSectionNote}>
      <ExpandableListCard name={text.pairs} visibleRowCount={2}>
        {interchanges.map((interchange) => (
          <InterchangeRow
            key={interchange.id}
            interchange={interchange}
            currentStationId={station.id}
          />
        ))}
      </ExpandableListCard>
    </Section>
  );
}
