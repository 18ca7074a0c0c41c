import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toggleItem } from '@/core/collections/collections';
import { AppText } from '@/core/components/app-text';
import { BlurPanel } from '@/core/components/blur-panel';
import { Chip, ChipRow } from '@/core/components/chip';
import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Touchable } from '@/core/components/touchable';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import { SPACE } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-palette';
import { ICONS_BY_MODE } from '@/features/network/presentation/mode-icons';

import { MAP_FILTERS, type MapFilter } from '../../domain/map-filters';

const FILTER_LABELS = { ...strings.map.filters, ...strings.station.modes };
const FILTER_ICONS = {
  liftsOut: 'lift',
  stepFree: 'stepFree',
  toilets: 'toilet',
  ...ICONS_BY_MODE,
} as const;

interface MapHeaderProps {
  readonly filters: readonly MapFilter[];
  readonly onFiltersChange: (filters: readonly MapFilter[]) => void;
  /** Banners below the filters. */
  readonly children: ReactNode;
}

export function MapHeader({
  filters,
  onFiltersChange,
  children,
}: MapHeaderProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Column
      gap="xs"
      style={[styles.header, { paddingTop: insets.top + SPACE.sm }]}
    >
      <BlurPanel>
        <Touchable
          label={strings.common.searchStations}
          onPress={() => router.push(routes.search)}
          style={styles.search}
        >
          <Row>
            <Icon name="search" colour={palette.secondaryText} />
            <AppText isSecondary>{strings.common.searchStations}</AppText>
          </Row>
        </Touchable>
      </BlurPanel>
      <ChipRow>
        {MAP_FILTERS.map((filter) => (
          <Chip
            key={filter}
            role="checkbox"
            text={FILTER_LABELS[filter]}
            icon={FILTER_ICONS[filter]}
            isSelected={filters.includes(filter)}
            isFloating
            onPress={() => onFiltersChange(toggleItem(filters, filter))}
          />
        ))}
      </ChipRow>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.lg, pointerEvents: 'box-none' },
  search: { paddingHorizontal: SPACE.lg },
});
