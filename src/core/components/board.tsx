import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DARK_PALETTE } from '../theme/palette';
import { RADIUS, SPACE } from '../theme/tokens';
import { PaletteContext, usePalette } from '../theme/use-palette';

/** A black departure board. Its content uses the dark palette in both themes. */
export function Board({ style, children, ...viewProps }: ViewProps): ReactNode {
  const { board } = usePalette();
  return (
    <View
      {...viewProps}
      style={[
        styles.board,
        { backgroundColor: board.background, borderColor: board.border },
        style,
      ]}
    >
      <PaletteContext value={DARK_PALETTE}>{children}</PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    padding: SPACE.md,
    gap: SPACE.md,
    borderRadius: RADIUS.board,
    borderWidth: 1,
  },
});
