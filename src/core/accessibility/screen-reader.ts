import { AccessibilityInfo } from 'react-native';

import { createRequiredContext } from '../context/create-required-context';

export interface ScreenReader {
  /** Reports the current state and every change. Returns an unsubscribe function. */
  readonly subscribe: (listener: (isEnabled: boolean) => void) => () => void;
}

export const deviceScreenReader: ScreenReader = {
  subscribe: (listener) => {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      listener
    );
    return () => subscription.remove();
  },
};

export const [ScreenReaderContext, useIsScreenReaderEnabled] =
  createRequiredContext<boolean>('ScreenReaderContext');
