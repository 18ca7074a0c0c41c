import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon, type IconName } from '@/core/components/icon';
import { PIN_COLOUR_PAIRS, WHITE } from '@/core/theme/palette';
import { MIN_TOUCH_TARGET, RADIUS, SPACE } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-palette';
import type { PinColour } from '@/features/step-free/domain/station-access';

// The pin is the circle, so it takes glyphs without an outline of their own.
const PLAIN_GLYPHS: Partial<Record<IconName, IconName>> = {
  success: 'check',
  error: 'close',
};

export interface PinAppearance {
  readonly colour: PinColour;
  readonly icon: IconName;
}

export function PinDisc({
  colour,
  icon,
  isSelected,
}: PinAppearance & { readonly isSelected?: boolean }): ReactNode {
  const { foreground, background } = PIN_COLOUR_PAIRS[colour];
  return (
    <View
      testID={`pin-${colour}`}
      style={[
        styles.centred,
        styles.pin,
        isSelected && styles.selectedPin,
        { backgroundColor: background },
      ]}
    >
      <Icon
        name={PLAIN_GLYPHS[icon] ?? icon}
        size={isSelected ? 'lg' : 'sm'}
        colour={foreground}
        isBold
      />
    </View>
  );
}

export const NAMED_PIN_SIZE = { width: 150, height: MIN_TOUCH_TARGET + 10 };

interface StationPinProps extends PinAppearance {
  readonly isSelected?: boolean;
  /** Shown below the disc, which makes the pin `NAMED_PIN_SIZE`. */
  readonly name?: string;
}

export function StationPin({ name, ...discProps }: StationPinProps): ReactNode {
  const palette = usePalette();
  return (
    <View collapsable={false} style={name ? styles.namedPin : styles.target}>
      <View style={[styles.centred, styles.target]}>
        <PinDisc {...discProps} />
      </View>
      {!!name && (
        <AppText
          variant="tab"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.name, { backgroundColor: palette.card }]}
        >
          {name}
        </AppText>
      )}
    </View>
  );
}

export function ClusterPin({
  count,
  hasOutage,
}: {
  readonly count: number;
  readonly hasOutage: boolean;
}): ReactNode {
  const palette = usePalette();
  const { amber } = PIN_COLOUR_PAIRS;
  return (
    <View collapsable={false} style={[styles.centred, styles.target]}>
      <View
        style={[
          styles.centred,
          styles.cluster,
          {
            backgroundColor: palette.card,
            borderColor: hasOutage ? amber.background : palette.text,
          },
        ]}
      >
        <AppText variant="pin" allowFontScaling={false}>
          {count}
        </AppText>
      </View>
      {hasOutage && (
        <View
          style={[
            styles.centred,
            styles.flag,
            { backgroundColor: amber.background },
          ]}
        >
          <AppText
            variant="pin"
            colour={amber.foreground}
            allowFontScaling={false}
          >
            !
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  target: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  namedPin: { ...NAMED_PIN_SIZE, alignItems: 'center' },
  name: {
    position: 'absolute',
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.tag,
  },
  pin: { width: 28, height: 28, borderWidth: 2, borderColor: WHITE },
  selectedPin: { width: 44, height: 44, borderWidth: 3 },
  cluster: { width: 34, height: 34, borderWidth: 3 },
  flag: { position: 'absolute', top: 1, right: 1, width: 17, height: 17 },
});
