import { type ReactNode, useMemo, useState } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { Column } from '@/core/components/layout';
import { Screen } from '@/core/components/screen';
import { BackButton, HeaderBar } from '@/core/components/screen-header';
import { SearchInput } from '@/core/components/search-input';
import { SectionTitle } from '@/core/components/section';
import { VirtualList } from '@/core/components/virtual-list';
import { strings } from '@/core/i18n/strings';
import { useFavourites } from '@/features/favourites/presentation/favourites-store';
import type { Station } from '@/features/network/domain/station';
import { useNetwork } from '@/features/network/presentation/network-context';
import { StationRow } from '@/features/step-free/presentation/station-row';
import { useAccessPolling } from '@/features/step-free/presentation/use-access';

import { findStationsByQuery } from '../domain/station-search';
import { useSearchIndex } from './search-index-context';

interface StationSearchProps {
  readonly label: string;
  /** Shown above the saved stations while nothing is typed. */
  readonly shortcuts?: ReactNode;
  readonly onSelect: (station: Station) => void;
}

/** The whole screen of Search and of the station picker. */
export function StationSearch({
  label,
  shortcuts,
  onSelect,
}: StationSearchProps): ReactNode {
  useAccessPolling();
  const network = useNetwork();
  const index = useSearchIndex();
  const [query, setQuery] = useState('');
  const results = useMemo(
    () => findStationsByQuery(index, query),
    [index, query]
  );
  const savedStations = useFavourites().flatMap(
    ({ refId }) => network.findStation(refId) ?? []
  );
  const isBlank = query.trim() === '';

  return (
    <Screen>
      <HeaderBar>
        <BackButton />
        <Column fills>
          <SearchInput
            autoFocus
            label={label}
            value={query}
            onChangeText={setQuery}
          />
        </Column>
      </HeaderBar>
      <VirtualList
        data={isBlank ? savedStations : results}
        resetKey={query}
        keyExtractor={(station) => station.id}
        renderItem={({ item }) => (
          <StationRow station={item} onSelect={onSelect} />
        )}
        ListHeaderComponent={
          isBlank ? (
            <Column gap="sm">
              {shortcuts}
              {savedStations.length > 0 && (
                <SectionTitle>{strings.search.saved}</SectionTitle>
              )}
            </Column>
          ) : null
        }
        ListEmptyComponent={
          isBlank ? (
            <EmptyState icon="search" {...strings.search.intro} />
          ) : (
            <EmptyState icon="noResults" {...strings.search.noResults} />
          )
        }
      />
    </Screen>
  );
}
