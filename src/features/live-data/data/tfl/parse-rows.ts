import { err, ok } from 'neverthrow';
import type * as v from 'valibot';

import type { RequestResult } from '@/core/errors/request-error';
import { parseValidItems } from '@/core/validation/parse-valid-items';

/** Drops malformed rows. A body that is not a list, or has only malformed rows, is an error. */
export function parseRows<Row>(
  rowSchema: v.GenericSchema<unknown, Row>,
  body: unknown
): RequestResult<Row[]> {
  if (!Array.isArray(body)) return err({ kind: 'invalidResponse' });
  const rows = parseValidItems(rowSchema, body);
  return rows.length === 0 && body.length > 0
    ? err({ kind: 'invalidResponse' })
    : ok(rows);
}
