import { type ReactNode, useState } from 'react';

import { ListCard } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { Screen, ScreenToolbar } from '@/core/components/screen';
import { DetailHeader } from '@/core/components/screen-header';
import { SearchInput } from '@/core/components/search-input';
import { VirtualList } from '@/core/components/virtual-list';
import { strings } from '@/core/i18n/strings';
import { useNetwork } from '@/features/network/presentation/network-context';
import { useSearchIndex } from '@/features/search/presentation/search-index-context';

import { filterInterchanges } from '../domain/interchanges';
import { InterchangeRow } from './interchange-row';

const text = strings.interchanges;

export function InterchangesScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const interchanges = filterInterchanges(
    useNetwork().interchanges,
    useSearchIndex(),
    query
  );
  return (
    <Screen>
      <DetailHeader
        title={text.title}
        subtitle={text.summary(interchanges.length)}
      />
      <ScreenToolbar>
        <SearchInput
          label={text.filterLabel}
          value={query}
          onChangeText={setQuery}
        />
      </ScreenToolbar>
      <VirtualList
        data={interchanges}
        resetKey={query}
        keyExtractor={(interchange) => interchange.id}
        renderItem={({ item }) => (
          <ListCard>
            <InterchangeRow interchange={item} />
          </ListCard>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="noResults"
            {...text.empty}
            buttons={[
              {
                label: strings.common.clearFilters,
                onPress: () => setQuery(''),
              },
            ]}
          />
        }
      />
    </Screen>
  );
}
