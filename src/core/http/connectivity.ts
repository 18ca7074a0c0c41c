export interface Connectivity {
  /** Reports the current state and every change. Returns an unsubscribe function. */
  readonly subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
