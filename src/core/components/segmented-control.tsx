import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { AppText } from './app-text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  readonly values: readonly Value[];
  readonly labels: Readonly<Record<Value, string>>;
  readonly selectedValue: Value;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  values,
  labels,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      style={[styles.track, { backgroundColor: palette.divider }]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const selectedColour = palette.isDark
          ? palette.background
          : palette.card;
        return (
          <Touchable
            key={value}
            role="radio"
            label={labels[value]}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[
              styles.segment,
              {
                borderColor: palette.divider,
                backgroundColor: isSelected ? selectedColour : palette.divider,
              },
            ]}
          >
            <AppText
              variant="detailStrong"
              isSecondary={!isSelected}
              style={styles.label}
            >
              {labels[value]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.button,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 80,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 3,
  },
  label: { textAlign: 'center' },
});
