import { fromThrowable } from 'neverthrow';
import * as v from 'valibot';

export interface KeyValueStorage {
  readonly getItem: (key: string) => Promise<string | null>;
  readonly setItem: (key: string, value: string) => Promise<void>;
  readonly removeItem: (key: string) => Promise<void>;
}

/** Returns `undefined` if `text` is absent, is not JSON or does not match `schema`. */
export function parseStoredJson<Output>(
  schema: v.GenericSchema<unknown, Output>,
  text: string | null
): Output | undefined {
  if (text === null) return undefined;
  return fromThrowable(() => v.parse(schema, JSON.parse(text)))().unwrapOr(
    undefined
  );
}
