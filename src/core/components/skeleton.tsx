import { type ReactNode, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { strings } from '../i18n/strings';
import { RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Card } from './card';
import { Row } from './layout';

const PULSE_DURATION_MS = 800;
// Finite, because a card that is off screen is not requested and stays a skeleton.
const PULSE_COUNT = 36;
const ROW_WIDTHS: readonly DimensionValue[] = ['55%', '40%', '62%'];

/** Pulsing placeholder rows. Reanimated stops the pulse under Reduce Motion. */
export function SkeletonRows({
  rowCount,
}: {
  readonly rowCount: number;
}): ReactNode {
  const barStyle = [styles.bar, { backgroundColor: usePalette().divider }];
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () =>
      opacity.set(
        withRepeat(
          withTiming(0.5, { duration: PULSE_DURATION_MS }),
          PULSE_COUNT,
          true
        )
      ),
    [opacity]
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={strings.common.loading}
      style={[styles.rows, animatedStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} spreads>
          <View
            style={[barStyle, { width: ROW_WIDTHS[index % ROW_WIDTHS.length] }]}
          />
          <View style={barStyle} />
        </Row>
      ))}
    </Animated.View>
  );
}

export function SkeletonCards({
  cardCount,
  rowCount,
}: {
  readonly cardCount: number;
  readonly rowCount: number;
}): ReactNode {
  return Array.from({ length: cardCount }, (_, index) => (
    <Card key={index}>
      <SkeletonRows rowCount={rowCount} />
    </Card>
  ));
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.md },
  bar: { width: '18%', height: 18, borderRadius: RADIUS.tag },
});
