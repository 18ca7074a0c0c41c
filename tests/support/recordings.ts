import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export function getRecordingsDirectory() {
  const directory = process.env.TFL_RECORDINGS_DIRECTORY;
  if (!directory) throw new Error('TFL_RECORDINGS_DIRECTORY is not set');
  return directory;
}

/** Returns the relative paths of the recordings that start with `prefix`. */
export function listRecordings(prefix) {
  return readdirSync(getRecordingsDirectory(), { recursive: true })
    .filter((path) => path.startsWith(prefix) && path.endsWith('.json'))
    .sort();
}

export function readRecording(prefix) {
  return JSON.parse(
    readFileSync(
      join(getRecordingsDirectory(), listRecordings(prefix)[0]),
      'utf8'
    )
  );
}

/** Reads the time from the recordings' index. Where that has only a date, it returns midday. */
export function getRecordingTimeMs(prefix) {
  const fileName = listRecordings(prefix)[0].split('/').at(-1);
  const indexRow = readFileSync(
    join(getRecordingsDirectory(), 'SOURCES.md'),
    'utf8'
  )
    .split('\n')
    .find((row) => row.startsWith(`| ${fileName} `));
  const [, month, day = '-15', time = 'T12:00Z'] =
    /(\d{4}-\d\d)(-\d\d)?(T[\d:]+Z)?/.exec(indexRow.split('|')[4]);
  return Date.parse(month + day + time);
}
