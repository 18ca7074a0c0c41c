import * as v from 'valibot';

/** Parses each item separately and drops the invalid ones. */
export function parseValidItems<Output>(
  schema: v.GenericSchema<unknown, Output>,
  items: readonly unknown[]
): Output[] {
  return items.flatMap((item) => {
    const result = v.safeParse(schema, item, { abortEarly: true });
    return result.success ? [result.output] : [];
  });
}
