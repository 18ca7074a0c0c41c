import { renameSync, writeFileSync } from 'node:fs';

import type { Dataset } from '@/features/network/domain/dataset';

import { compileDataset } from './compile/dataset';

/** Writes one record a line, so that a diff shows which records changed. */
function serialiseDataset(dataset: Dataset): string {
  const fields = Object.entries(dataset).map(([key, value]) => {
    const json = Array.isArray(value)
      ? `[\n${value.map((record) => JSON.stringify(record)).join(',\n')}\n]`
      : JSON.stringify(value);
    return `"${key}":${json}`;
  });
  return `{\n${fields.join(',\n')}\n}\n`;
}

/** Replaces `outputPath` in one step, and only if all of the input is valid. */
export function buildDataset(
  sourceDirectory: string,
  outputPath: string
): Dataset {
  const dataset = compileDataset(sourceDirectory);
  const temporaryPath = `${outputPath}.tmp`;
  writeFileSync(temporaryPath, serialiseDataset(dataset));
  renameSync(temporaryPath, outputPath);
  return dataset;
}
