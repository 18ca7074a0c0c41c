import { err, fromAsyncThrowable, fromThrowable } from 'neverthrow';

import type { RequestError, RequestResult } from '../errors/request-error';
import { SECOND_MS } from '../time/durations';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

const parseJson = fromThrowable(
  (body: string): unknown => JSON.parse(body),
  (): RequestError => ({ kind: 'invalidResponse' })
);

/** The delay is in the Retry-After header, or in a message in the body. */
function getRetryAfterMs(response: Response, body: string): number | undefined {
  const seconds = Number(
    response.headers.get('Retry-After') ?? /(\d+) seconds?/.exec(body)?.[1]
  );
  return seconds > 0 ? seconds * SECOND_MS : undefined;
}

/** Sends a GET request without cookies, so that it carries no identifier. */
export async function fetchJson(
  fetch: Fetch,
  url: string,
  signal: AbortSignal
): Promise<RequestResult<unknown>> {
  const sendRequest = fromAsyncThrowable(
    async () => {
      const response = await fetch(url, { signal, credentials: 'omit' });
      return { response, body: await response.text() };
    },
    (): RequestError => ({ kind: 'network' })
  );

  return (await sendRequest()).andThen(
    ({ response, body }): RequestResult<unknown> => {
      if (response.status === 429)
        return err({
          kind: 'rateLimited',
          retryAfterMs: getRetryAfterMs(response, body),
        });
      return response.ok
        ? parseJson(body)
        : err({ kind: 'httpStatus', status: response.status });
    }
  );
}
