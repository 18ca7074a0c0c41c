import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Column } from './layout';

export const TIMELINE_MARKER_SIZE = 40;

const TRACK_WIDTH = 6;

interface TimelineItemProps extends ViewProps {
  readonly marker: ReactNode;
  readonly isLast?: boolean;
  /** Draws the line to the next item solid instead of dotted. */
  readonly solidLine?: {
    readonly colour: string;
    readonly outlineColour: string;
  };
}

/** One item of a vertical sequence, joined to the next by a line. */
export function TimelineItem({
  marker,
  isLast,
  solidLine,
  children,
  ...viewProps
}: TimelineItemProps): ReactNode {
  const palette = usePalette();
  return (
    <View {...viewProps} style={styles.item}>
      <View style={styles.rail}>
        {marker}
        {!isLast && solidLine && (
          <View
            style={[
              styles.track,
              styles.solid,
              {
                backgroundColor: solidLine.colour,
                borderColor: solidLine.outlineColour,
              },
            ]}
          />
        )}
        {!isLast && !solidLine && (
          <View style={styles.track}>
            <Svg
              width={TRACK_WIDTH}
              height="100%"
              style={StyleSheet.absoluteFill}
            >
              <Line
                x1="50%"
                x2="50%"
                y1={4}
                y2="100%"
                stroke={palette.secondaryText}
                strokeOpacity={0.5}
                strokeWidth={3}
                strokeDasharray="0.1 7"
                strokeLinecap="round"
              />
            </Svg>
          </View>
        )}
      </View>
      <Column fills gap="xxs" style={!isLast && styles.content}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACE.md },
  rail: { width: TIMELINE_MARKER_SIZE, alignItems: 'center' },
  track: {
    flex: 1,
    width: TRACK_WIDTH,
    minHeight: SPACE.lg,
    marginVertical: SPACE.xxs,
  },
  solid: { borderRadius: RADIUS.pill, borderWidth: 1 },
  content: { paddingBottom: SPACE.lg },
});
