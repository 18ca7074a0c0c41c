/** Invalid input. The message names the file, row and value. */
export class DatasetError extends Error {}

/** A record with the file and row that it was read from. */
export type Located<Value> = Value & { readonly location: string };

interface Reference {
  readonly field: string;
  readonly value: string;
  readonly location: string;
}

/**
 * Follows a foreign key.
 *
 * @throws DatasetError if `table` has no entry for the value.
 */
export function resolveReference<Target>(
  table: ReadonlyMap<string, Target>,
  { field, value, location }: Reference
): Target {
  const target = table.get(value);
  if (target === undefined)
    throw new DatasetError(`Unknown ${field} "${value}" in ${location}`);
  return target;
}

/**
 * Indexes `rows` by primary key.
 *
 * @throws DatasetError if a key repeats.
 */
export function indexRows<Row extends Located<object>>(
  rows: readonly Row[],
  getKey: (row: Row) => string
): Map<string, Row> {
  const rowsByKey = new Map<string, Row>();
  for (const row of rows) {
    const key = getKey(row);
    if (rowsByKey.has(key))
      throw new DatasetError(`Duplicate id "${key}" in ${row.location}`);
    rowsByKey.set(key, row);
  }
  return rowsByKey;
}
