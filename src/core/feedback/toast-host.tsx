import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useIsScreenReaderEnabled } from '../accessibility/screen-reader';
import { AppText } from '../components/app-text';
import { Touchable } from '../components/touchable';
import { AMBER, DARK_PALETTE } from '../theme/palette';
import { RADIUS, SPACE } from '../theme/tokens';
import { SECOND_MS } from '../time/durations';
import { useToastStore } from './toast-store';

const DURATION_MS = 6 * SECOND_MS;
const SCREEN_READER_DURATION_MS = 20 * SECOND_MS;

export function ToastHost({
  bottomOffset,
}: {
  readonly bottomOffset: number;
}): ReactNode {
  const store = useToastStore();
  const toast = useStore(store, (state) => state.toast);
  const durationMs = useIsScreenReaderEnabled()
    ? SCREEN_READER_DURATION_MS
    : DURATION_MS;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => store.setState({ toast: undefined }),
      durationMs
    );
    return () => clearTimeout(timer);
  }, [store, toast, durationMs]);

  if (!toast) return null;
  const { message, action } = toast;

  return (
    <Animated.View
      entering={FadeInDown}
      style={[styles.toast, { bottom: bottomOffset + SPACE.md }]}
    >
      <AppText
        variant="detail"
        colour={DARK_PALETTE.text}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            store.setState({ toast: undefined });
            action.onPress();
          }}
        >
          <AppText variant="detailStrong" colour={AMBER}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: DARK_PALETTE.divider,
    boxShadow: DARK_PALETTE.shadow,
  },
  message: { flex: 1, padding: SPACE.lg },
  action: { paddingHorizontal: SPACE.lg },
});
