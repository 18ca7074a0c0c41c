import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { ListCard } from '@/core/components/card';
import { IconCircle } from '@/core/components/icon-circle';
import { ListRow } from '@/core/components/list-row';
import { strings } from '@/core/i18n/strings';
import type { Station } from '@/features/network/domain/station';
import { PositionBanner } from '@/features/network/presentation/position-banner';
import { usePosition } from '@/features/network/presentation/use-position';
import { StationSearch } from '@/features/search/presentation/station-search';
import { useAccessContext } from '@/features/step-free/presentation/use-access';

import { findNearestEndpoint } from '../domain/endpoints';
import { usePlanStore } from './plan-store';
import { useAccessLevel } from './use-plan';

const text = strings.journeys;

export function StationPickerScreen(): ReactNode {
  const endpoint = useLocalSearchParams().field === 'to' ? 'to' : 'from';
  const navigation = useNavigation();
  const store = usePlanStore();
  const context = useAccessContext();
  const accessLevel = useAccessLevel();
  const { state, requestPosition } = usePosition();

  const selectStation = useCallback(
    (station: Station) => {
      store.updateForm({ [endpoint]: station.id });
      router.back();
    },
    [store, endpoint]
  );

  async function selectNearestStation(): Promise<void> {
    const result = await requestPosition();
    const station =
      result.status === 'located' &&
      findNearestEndpoint(context, result.position, accessLevel);
    if (station && navigation.isFocused()) selectStation(station);
  }

  return (
    <StationSearch
      label={strings.search.pickerLabels[endpoint]}
      onSelect={selectStation}
      shortcuts={
        <>
          <ListCard>
            <ListRow
              title={text.currentLocation}
              subtitle={
                accessLevel ? text.nearestStepFreeStation : text.nearestStation
              }
              leading={<IconCircle icon="locate" tone="info" />}
              disabled={state.status === 'locating'}
              onPress={selectNearestStation}
            />
          </ListCard>
          <PositionBanner state={state} fallbackTitle={text.searchInstead} />
        </>
      }
    />
  );
}
