import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/layout';
import { getReadableColour } from '@/core/theme/contrast';
import { WHITE } from '@/core/theme/palette';
import { RADIUS, SPACE } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-palette';

import { getOutlineColour } from './line-colour';
import { useNetwork } from './network-context';

const BAR_SHAPES = {
  dash: { bar: { width: 22, height: 7 }, centre: { width: 16, height: 2 } },
  tick: { bar: { width: 6, height: 18 }, centre: { width: 2, height: 12 } },
  stripe: { bar: { width: 8, height: 34 }, centre: { width: 2, height: 26 } },
  edge: {
    bar: { width: 12, borderRadius: 0 },
    centre: { width: 3, flexGrow: 1 },
  },
} as const;

interface LineBarProps {
  readonly lineId: string;
  readonly shape: keyof typeof BAR_SHAPES;
}

/** A line's colour. Overground lines have a hollow centre. */
export function LineBar({ lineId, shape }: LineBarProps): ReactNode {
  const palette = usePalette();
  const line = useNetwork().getLine(lineId);
  return (
    <View
      style={[
        styles.bar,
        BAR_SHAPES[shape].bar,
        {
          backgroundColor: line.colour,
          borderColor: getOutlineColour(line, palette),
        },
      ]}
    >
      {line.mode === 'overground' && (
        <View style={[styles.centre, BAR_SHAPES[shape].centre]} />
      )}
    </View>
  );
}

interface LineBarsProps extends Partial<Pick<LineBarProps, 'shape'>> {
  readonly lineIds: readonly string[];
}

export function LineBars({
  lineIds,
  shape = 'dash',
}: LineBarsProps): ReactNode {
  return (
    <Row wraps gap={shape === 'dash' ? 'xs' : 'xxs'}>
      {lineIds.map((lineId) => (
        <LineBar key={lineId} lineId={lineId} shape={shape} />
      ))}
    </Row>
  );
}

/** A line's name on its colour. */
export function LineTag({ lineId }: { readonly lineId: string }): ReactNode {
  const palette = usePalette();
  const line = useNetwork().getLine(lineId);
  return (
    <View
      style={[
        styles.tag,
        {
          backgroundColor: line.colour,
          borderColor: getOutlineColour(line, palette),
        },
      ]}
    >
      <AppText variant="captionStrong" colour={getReadableColour(line.colour)}>
        {line.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  centre: { backgroundColor: WHITE, borderRadius: RADIUS.pill },
  tag: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tag,
    borderWidth: 1,
  },
});
