import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: palette.card }, style]}
    />
  );
}

export function Divider(): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.divider, { backgroundColor: palette.divider }]} />
  );
}

/** A card of rows with a divider between each pair. */
export function ListCard({
  header,
  children,
}: {
  readonly header?: ReactNode;
  readonly children: ReactNode;
}): ReactNode {
  return (
    <Card style={styles.listCard}>
      {header}
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, gap: SPACE.md, borderRadius: RADIUS.card },
  listCard: { paddingVertical: 0, gap: 0 },
  divider: { height: 1 },
});
