import { err } from 'neverthrow';

import type { RequestError, RequestResult } from '@/core/errors/request-error';
import { MINUTE_MS, SECOND_MS } from '@/core/time/durations';
import { raceWithTimeout } from '@/core/time/race-with-timeout';

export const REQUEST_TIMEOUT_MS = 12 * SECOND_MS;
export const RETRY_DELAY_MS = 3 * SECOND_MS;

const INITIAL_BACK_OFF_MS = 15 * SECOND_MS;
const MAX_BACK_OFF_MS = 4 * MINUTE_MS;

interface RequestOptions<Value> {
  readonly sendRequest: (signal: AbortSignal) => Promise<RequestResult<Value>>;
  readonly signal?: AbortSignal;
  /** Called after the retry delay. Returning false skips the retry. */
  readonly canRetry?: () => boolean;
}

/** Applies the timeout, the single retry and the rate-limit back-off to every request. */
export interface RequestRunner {
  readonly runRequest: <Value>(
    options: RequestOptions<Value>
  ) => Promise<RequestResult<Value>>;
  readonly isBackingOff: () => boolean;
}

function isRetryable(error: RequestError): boolean {
  // HTTP 300 means an ambiguous journey endpoint, which a retry cannot change.
  return (
    error.kind !== 'rateLimited' &&
    !(error.kind === 'httpStatus' && error.status === 300)
  );
}

function attemptRequest<Value>({
  sendRequest,
  signal,
}: RequestOptions<Value>): Promise<RequestResult<Value>> {
  const controller = new AbortController();
  signal?.addEventListener('abort', () => controller.abort());
  return raceWithTimeout(
    sendRequest(controller.signal),
    REQUEST_TIMEOUT_MS,
    () => {
      controller.abort();
      return err({ kind: 'timeout' });
    }
  );
}

export function createRequestRunner(): RequestRunner {
  let backOffUntilMs = 0;
  let nextBackOffMs = INITIAL_BACK_OFF_MS;

  function isBackingOff(): boolean {
    const remainingMs = backOffUntilMs - Date.now();
    return remainingMs > 0 && remainingMs <= MAX_BACK_OFF_MS;
  }

  function updateBackOff(result: RequestResult<unknown>): void {
    // Responses to requests that were sent before the back-off began do not change it.
    if (isBackingOff()) return;
    if (result.isOk()) {
      nextBackOffMs = INITIAL_BACK_OFF_MS;
    } else if (result.error.kind === 'rateLimited') {
      backOffUntilMs =
        Date.now() +
        Math.min(
          Math.max(result.error.retryAfterMs ?? 0, nextBackOffMs),
          MAX_BACK_OFF_MS
        );
      nextBackOffMs *= 2;
    }
  }

  async function runRequest<Value>(
    options: RequestOptions<Value>
  ): Promise<RequestResult<Value>> {
    const { signal, canRetry = () => true } = options;
    let result = await attemptRequest(options);
    if (result.isErr() && isRetryable(result.error)) {
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      if (!signal?.aborted && !isBackingOff() && canRetry())
        result = await attemptRequest(options);
    }
    updateBackOff(result);
    return result;
  }

  return { runRequest, isBackingOff };
}
