import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { Touchable } from '@/core/components/touchable';
import { formatDistance, joinCaption, joinLabel } from '@/core/i18n/formatting';
import { routes } from '@/core/navigation/routes';
import { memoiseByValue } from '@/core/state/memoise-by-value';
import { useNetwork } from '@/features/network/presentation/network-context';
import { listLineNames } from '@/features/network/presentation/network-text';
import { getStationIndicator } from '@/features/step-free/presentation/indicators';
import { useStationAccess } from '@/features/step-free/presentation/use-access';

import type { ToiletResult } from '../../domain/toilet-search';
import { ToiletRow } from '../toilet-row';
import { describeToilets } from '../toilet-text';

export const ToiletCard = memoiseByValue(function ToiletCard({
  stationId,
  toilets,
  distanceMetres,
}: ToiletResult): ReactNode {
  const network = useNetwork();
  const station = network.getStation(stationId);
  const badge = getStationIndicator(
    station,
    useStationAccess(stationId).conditions
  );
  const distance =
    distanceMetres !== undefined && formatDistance(distanceMetres);
  const descriptions = describeToilets(toilets);
  return (
    <Touchable
      label={joinLabel(
        station.name,
        distance,
        badge.label,
        ...descriptions.flatMap(({ title, details }) => [title, details])
      )}
      onPress={() => router.push(routes.toStation(stationId))}
    >
      <View aria-hidden>
        <ListCard>
          <ListRow
            title={station.name}
            subtitle={joinCaption(
              distance,
              listLineNames(network, station.lineIds)
            )}
            badge={badge}
          />
          {descriptions.map((description, index) => (
            <ToiletRow key={index} {...description} />
          ))}
        </ListCard>
      </View>
    </Touchable>
  );
});
