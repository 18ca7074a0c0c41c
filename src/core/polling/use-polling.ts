import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function isAppActive(): boolean {
  return (
    AppState.currentState !== 'background' &&
    AppState.currentState !== 'inactive'
  );
}

/**
 * Calls `poll` at once and then every `intervalMs`, only while the screen is
 * focused and the app is active. A new `poll` function restarts the interval.
 */
export function usePolling(poll: () => void, intervalMs: number): void {
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(subscribeToAppState, isAppActive);

  useEffect(() => {
    if (!isFocused || !isActive) return undefined;
    poll();
    const timer = setInterval(poll, intervalMs);
    return () => clearInterval(timer);
  }, [poll, intervalMs, isFocused, isActive]);
}
