import { MINUTE_MS } from '@/core/time/durations';

export interface TokenBucket {
  /** Returns false if no token is available. */
  readonly takeToken: () => boolean;
}

/** Allows at most `capacity + tokensPerMinute` tokens in any minute. */
export function createTokenBucket({
  capacity,
  tokensPerMinute,
}: {
  readonly capacity: number;
  readonly tokensPerMinute: number;
}): TokenBucket {
  let tokenCount = capacity;
  let refilledAtMs = Date.now();

  return {
    takeToken: () => {
      const elapsedMinutes = Math.max(0, Date.now() - refilledAtMs) / MINUTE_MS;
      tokenCount = Math.min(
        capacity,
        tokenCount + elapsedMinutes * tokensPerMinute
      );
      refilledAtMs = Date.now();
      if (tokenCount < 1) return false;
      tokenCount -= 1;
      return true;
    },
  };
}
