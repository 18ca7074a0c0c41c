import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard } from '@/core/components/card';
import { IconCircle } from '@/core/components/icon-circle';
import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import { useNetwork } from '@/features/network/presentation/network-context';
import type { StationProps } from '@/features/network/presentation/with-station';

import { ToiletRow } from './toilet-row';
import { describeToilets } from './toilet-text';

const text = strings.toilets;

export function ToiletsSection({ station }: StationProps): ReactNode {
  const descriptions = describeToilets(
    station.toiletIds.map(useNetwork().getToilet)
  );
  return (
    <Section title={text.sectionTitle}>
      <ListCard>
        {descriptions.map((description, index) => (
          <ToiletRow key={index} {...description} />
        ))}
        {descriptions.length === 0 && (
          <ListRow
            title={text.none}
            subtitle={text.findNearby}
            leading={<IconCircle icon="toilet" />}
            onPress={() => router.push(routes.toilets)}
          />
        )}
      </ListCard>
    </Section>
  );
}
