import type { Result } from 'neverthrow';

export type RequestError =
  | { readonly kind: 'network' }
  | { readonly kind: 'timeout' }
  | { readonly kind: 'invalidResponse' }
  | { readonly kind: 'rateLimited'; readonly retryAfterMs?: number }
  | { readonly kind: 'httpStatus'; readonly status: number };

export type RequestResult<Value> = Result<Value, RequestError>;
