import * as v from 'valibot';

export const textCell = v.pipe(v.string(), v.trim());

export const requiredCell = v.pipe(textCell, v.nonEmpty());

export const numberCell = v.pipe(requiredCell, v.transform(Number), v.finite());

export const booleanCell = v.pipe(
  textCell,
  v.toLowerCase(),
  v.picklist(['true', 'false']),
  v.transform((value) => value === 'true')
);

/** A `|`-separated list. */
export const listCell = v.pipe(
  textCell,
  v.transform((value) =>
    value
      .split('|')
      .map((item) => item.trim())
      .filter(Boolean)
  )
);

/** Reads a blank cell as `undefined`, and any other cell with `schema`. */
export function allowBlank<Output>(
  schema: v.GenericSchema<string, Output>
): v.GenericSchema<string, Output | undefined> {
  return v.pipe(
    textCell,
    v.transform((value) => value || undefined),
    v.optional(schema)
  );
}
