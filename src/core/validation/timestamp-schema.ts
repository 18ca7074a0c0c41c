import * as v from 'valibot';

/** An ISO timestamp. Fractional seconds are dropped, because engines differ beyond three digits. */
export const timestampSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/\.\d+/, '')),
  v.check((text) => !Number.isNaN(Date.parse(text)))
);
