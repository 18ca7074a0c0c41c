import { type ReactNode, useCallback } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePolling } from '../polling/use-polling';
import { SPACE } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { useClock } from '../time/clock';
import { SECOND_MS } from '../time/durations';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

interface ScreenProps {
  /** Draws under the status bar. */
  readonly isFullBleed?: boolean;
  readonly children: ReactNode;
}

/** The frame of every screen. It clears the status bar and the keyboard, and advances the clock. */
export function Screen({ isFullBleed, children }: ScreenProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const clock = useClock();
  const advanceClock = useCallback(() => clock.setState(Date.now()), [clock]);
  usePolling(advanceClock, CLOCK_INTERVAL_MS);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          backgroundColor: palette.background,
          paddingTop: isFullBleed ? 0 : insets.top,
        },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** Controls or banners that stay between the header and the scrolling content. */
export function ScreenToolbar({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  return <View style={styles.toolbar}>{children}</View>;
}

export function ScrollContent(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.gaps]}
    />
  );
}

/** The padding of a screen's scrolling content. */
export const contentStyle = {
  paddingHorizontal: SPACE.lg,
  paddingBottom: SPACE.xl,
} as const;

const styles = StyleSheet.create({
  screen: { flex: 1 },
  gaps: { gap: SPACE.md },
  toolbar: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
});
