import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../theme/tokens';

interface LayoutProps extends ViewProps {
  readonly gap?: keyof typeof SPACE;
  /** Takes the remaining space of the parent. */
  readonly fills?: boolean;
}

export function Column({
  gap,
  fills,
  style,
  ...viewProps
}: LayoutProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[gap && { gap: SPACE[gap] }, fills && styles.fill, style]}
    />
  );
}

interface RowProps extends LayoutProps {
  readonly wraps?: boolean;
  /** Pushes the children to both ends. */
  readonly spreads?: boolean;
}

export function Row({
  gap = 'sm',
  wraps,
  spreads,
  style,
  ...layoutProps
}: RowProps): ReactNode {
  return (
    <Column
      {...layoutProps}
      gap={gap}
      style={[
        styles.row,
        wraps && styles.wrap,
        spreads && styles.spread,
        style,
      ]}
    />
  );
}

/** A row that wraps like text, with no gap between its lines. */
export function Flow({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  return <View style={styles.flow}>{children}</View>;
}

const styles = StyleSheet.create({
  flow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
