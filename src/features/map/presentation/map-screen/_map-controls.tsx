import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { BlurPanel } from '@/core/components/blur-panel';
import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { Column, Row } from '@/core/components/layout';
import { Touchable } from '@/core/components/touchable';
import { strings } from '@/core/i18n/strings';
import { SPACE } from '@/core/theme/tokens';

import { type PinAppearance, PinDisc } from '../pins';

const text = strings.map;

const LEGEND_ITEMS: readonly (PinAppearance & { readonly label: string })[] = [
  { colour: 'green', icon: 'success', label: text.legendItems.green },
  { colour: 'green', icon: 'partial', label: text.legendItems.greenPartial },
  { colour: 'amber', icon: 'warning', label: text.legendItems.amber },
  { colour: 'red', icon: 'error', label: text.legendItems.red },
  { colour: 'grey', icon: 'stepFree', label: text.legendItems.stepFree },
  { colour: 'grey', icon: 'partial', label: text.legendItems.partial },
  { colour: 'grey', icon: 'stairs', label: text.legendItems.stairs },
  { colour: 'grey', icon: 'unknown', label: text.legendItems.unknown },
];

interface MapControlsProps {
  readonly isList: boolean;
  readonly onListChange: (isList: boolean) => void;
  readonly onLocate: () => void;
}

export function MapControls({
  isList,
  onListChange,
  onLocate,
}: MapControlsProps): ReactNode {
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  return (
    <Column gap="sm" style={[styles.controls, !isList && styles.aboveMapLogo]}>
      {isLegendOpen && !isList && (
        <BlurPanel style={styles.legend}>
          <ScrollView contentContainerStyle={styles.legendContent}>
            {LEGEND_ITEMS.map(({ label, ...appearance }) => (
              <Row key={label} gap="md">
                <PinDisc {...appearance} />
                <AppText variant="detail">{label}</AppText>
              </Row>
            ))}
          </ScrollView>
        </BlurPanel>
      )}
      <Row style={styles.buttons}>
        {!isList && (
          <BlurPanel style={styles.legendToggle}>
            <Touchable
              label={text.legend}
              aria-expanded={isLegendOpen}
              onPress={() => setIsLegendOpen(!isLegendOpen)}
              style={styles.legendButton}
            >
              <Row>
                <Icon name={isLegendOpen ? 'close' : 'info'} size="sm" />
                <AppText variant="detailStrong">{text.legend}</AppText>
              </Row>
            </Touchable>
          </BlurPanel>
        )}
        <BlurPanel>
          <IconButton
            icon={isList ? 'map' : 'list'}
            label={isList ? text.showMap : text.showList}
            background="transparent"
            onPress={() => onListChange(!isList)}
          />
        </BlurPanel>
        <BlurPanel>
          <IconButton
            icon="locate"
            label={text.myLocation}
            background="transparent"
            onPress={onLocate}
          />
        </BlurPanel>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexShrink: 1,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    pointerEvents: 'box-none',
  },
  // Google's terms require its logo to stay visible.
  aboveMapLogo: { paddingBottom: SPACE.xxl + SPACE.sm },
  buttons: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  legend: { flexShrink: 1 },
  legendContent: { padding: SPACE.lg, gap: SPACE.sm },
  legendToggle: { marginRight: 'auto', flexShrink: 1 },
  legendButton: { paddingHorizontal: SPACE.lg },
});
