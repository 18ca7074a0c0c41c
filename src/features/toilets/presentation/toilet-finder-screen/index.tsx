import { type ReactNode, useEffect, useState } from 'react';

import { toggleItem } from '@/core/collections/collections';
import { ButtonGroup } from '@/core/components/button';
import { Chip, ChipRow } from '@/core/components/chip';
import { EmptyState } from '@/core/components/empty-state';
import { Column } from '@/core/components/layout';
import { Screen, ScreenToolbar } from '@/core/components/screen';
import { DetailHeader } from '@/core/components/screen-header';
import { VirtualList } from '@/core/components/virtual-list';
import { strings } from '@/core/i18n/strings';
import { useLocationService } from '@/core/location/location-service';
import { useNetwork } from '@/features/network/presentation/network-context';
import { PositionBanner } from '@/features/network/presentation/position-banner';
import { usePosition } from '@/features/network/presentation/use-position';
import { AccessFeedBanner } from '@/features/step-free/presentation/access-feed-banner';
import { useAccessPolling } from '@/features/step-free/presentation/use-access';

import {
  findToilets,
  TOILET_FILTERS,
  type ToiletFilter,
} from '../../domain/toilet-search';
import { ToiletCard } from './_toilet-card';

const text = strings.toilets;

const FILTER_ICONS = {
  accessible: 'stepFree',
  insideGates: 'gate',
  babyChange: 'baby',
} as const;

export function ToiletFinderScreen(): ReactNode {
  useAccessPolling();
  const locationService = useLocationService();
  const { state, requestPosition } = usePosition();
  const [filters, setFilters] = useState<ToiletFilter[]>([]);
  const position = state.status === 'located' ? state.position : undefined;
  const results = findToilets(useNetwork(), filters, position);

  useEffect(() => {
    void locationService.hasPermission().then((hasPermission) => {
      if (hasPermission) void requestPosition();
    });
  }, [locationService, requestPosition]);

  return (
    <Screen>
      <DetailHeader
        title={text.title}
        subtitle={text.summary(results.length, position !== undefined)}
      />
      <ScreenToolbar>
        <ChipRow>
          {TOILET_FILTERS.map((filter) => (
            <Chip
              key={filter}
              role="checkbox"
              text={text.filters[filter]}
              icon={FILTER_ICONS[filter]}
              isSelected={filters.includes(filter)}
              onPress={() => setFilters(toggleItem(filters, filter))}
            />
          ))}
        </ChipRow>
      </ScreenToolbar>
      <VirtualList
        data={results}
        resetKey={filters.join()}
        keyExtractor={(result) => result.stationId}
        renderItem={({ item }) => <ToiletCard {...item} />}
        ListHeaderComponent={
          <Column gap="sm">
            <AccessFeedBanner />
            <PositionBanner
              state={state}
              fallbackTitle={text.sortedAlphabetically}
            />
            {!position && (
              <ButtonGroup
                buttons={[
                  {
                    label: text.sortByDistance,
                    icon: 'locate',
                    isSecondary: true,
                    isDisabled: state.status === 'locating',
                    onPress: requestPosition,
                  },
                ]}
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="filter"
            {...text.empty}
            buttons={[
              {
                label: strings.common.clearFilters,
                onPress: () => setFilters([]),
              },
            ]}
          />
        }
      />
    </Screen>
  );
}
