import { mkdirSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { unzipSync } from 'fflate';

import { LINE_DEFINITIONS } from './curated/lines';
import { DatasetError } from './dataset-error';
import { getRouteSequencePath } from './sources/route-sequences';
import { getStopPointsPath, STOP_POINT_MODES } from './sources/stop-points';

const DOWNLOAD_TIMEOUT_MS = 180_000;

async function downloadFile<Content>(
  url: string,
  parseBody: (body: Buffer) => Content
): Promise<Content> {
  try {
    const response = await fetch(url, {
      headers: { 'User-Agent': 'Liftline' },
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return parseBody(Buffer.from(await response.arrayBuffer()));
  } catch (cause) {
    throw new DatasetError(`Cannot download ${url}: ${String(cause)}`, {
      cause,
    });
  }
}

function minifyJson(body: Buffer): string {
  return JSON.stringify(JSON.parse(body.toString()));
}

/**
 * Downloads TfL's station data, route sequences and stop points. It writes no
 * file unless every download succeeds.
 *
 * @returns The paths written.
 */
export async function downloadSources(
  baseUrl: string,
  outputDirectory: string
): Promise<string[]> {
  const files = new Map<string, string | Uint8Array>();

  const archive = await downloadFile(
    `${baseUrl}/stationdata/tfl-stationdata-detailed.zip`,
    (body) =>
      unzipSync(body, { filter: (entry) => entry.name.endsWith('.csv') })
  );
  for (const [entryName, content] of Object.entries(archive)) {
    files.set(
      join(outputDirectory, 'station-data', basename(entryName)),
      content
    );
  }
  for (const { id } of LINE_DEFINITIONS) {
    files.set(
      getRouteSequencePath(outputDirectory, id),
      await downloadFile(`${baseUrl}/Line/${id}/Route/Sequence/all`, minifyJson)
    );
  }
  for (const mode of STOP_POINT_MODES) {
    files.set(
      getStopPointsPath(outputDirectory, mode),
      gzipSync(
        await downloadFile(`${baseUrl}/StopPoint/Mode/${mode}`, minifyJson)
      )
    );
  }

  for (const [filePath, content] of files) {
    mkdirSync(dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  return [...files.keys()];
}
