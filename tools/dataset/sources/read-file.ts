import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { parse } from 'csv-parse/sync';
import * as v from 'valibot';

import { DatasetError, type Located } from '../dataset-error';

function parseFile<Content>(
  filePath: string,
  parseContent: (bytes: Buffer) => Content
): Content {
  try {
    const bytes = readFileSync(filePath);
    return parseContent(filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes);
  } catch (cause) {
    throw new DatasetError(
      `Cannot read ${basename(filePath)}: ${String(cause)}`,
      { cause }
    );
  }
}

export function validateRecord<Output extends object>(
  schema: v.GenericSchema<unknown, Output>,
  record: unknown,
  location: string
): Located<Output> {
  const result = v.safeParse(schema, record, { abortEarly: true });
  if (result.success) return { ...result.output, location };
  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? 'content';
  const pathItem = issue.path?.at(-1);
  throw new DatasetError(
    issue.input === undefined
      ? `Missing ${field} in ${location}, which has the fields ${JSON.stringify(Object.keys(pathItem?.input ?? {}))}`
      : `Invalid ${field} ${JSON.stringify(pathItem?.value ?? issue.received)} in ${location}`
  );
}

export function readJsonFile<Output extends object>(
  filePath: string,
  schema: v.GenericSchema<unknown, Output>
): Located<Output> {
  const content = parseFile(filePath, (bytes): unknown =>
    JSON.parse(bytes.toString())
  );
  return validateRecord(schema, content, basename(filePath));
}

/** Reads a CSV file with a header. Row numbers are line numbers, so the header is row 1. */
export function readCsvFile<Output extends object>(
  filePath: string,
  rowSchema: v.GenericSchema<unknown, Output>
): Located<Output>[] {
  const rows = parseFile(filePath, (bytes) =>
    parse<{ record: unknown; info: { lines: number } }>(bytes, {
      bom: true,
      columns: (header: string[]) => header.map((column) => column.trim()),
      info: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      trim: true,
    })
  );
  if (rows.length === 0)
    throw new DatasetError(`No rows in ${basename(filePath)}`);
  return rows.map(({ record, info }) =>
    validateRecord(rowSchema, record, `${basename(filePath)} row ${info.lines}`)
  );
}
