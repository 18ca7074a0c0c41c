import { mkdirSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { unzipSync } from 'fflate';

import { LINE_DEFINITIONS } from './curated/lines';
import { downloadFile, downloadJson } from './download-file';
import { downloadStopStructures } from './download-stop-structures';
import { getRouteSequencePath } from './sources/route-sequences';
import { getStopPointsPath, STOP_POINT_MODES } from './sources/stop-points';
import { getStopStructurePath } from './sources/stop-structure';

/**
 * Downloads TfL's station data, route sequences and stop points. It writes no
 * file unless every download succeeds.
 *
 * @param appKey - A TfL subscription key. With it, stop structures are downloaded too.
 * @returns The paths written.
 */
export async function downloadSources(
  baseUrl: string,
  outputDirectory: string,
  appKey?: string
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
      JSON.stringify(
        await downloadJson(`${baseUrl}/Line/${id}/Route/Sequence/all`)
      )
    );
  }
  const stopPointsByMode = new Map<string, unknown>();
  for (const mode of STOP_POINT_MODES) {
    const response = await downloadJson(`${baseUrl}/StopPoint/Mode/${mode}`);
    stopPointsByMode.set(mode, response);
    files.set(
      getStopPointsPath(outputDirectory, mode),
      gzipSync(JSON.stringify(response))
    );
  }
  if (appKey) {
    const structures = await downloadStopStructures(
      baseUrl,
      appKey,
      stopPointsByMode.get('tube')
    );
    for (const [stopId, json] of structures)
      files.set(getStopStructurePath(outputDirectory, stopId), gzipSync(json));
  }

  for (const [filePath, content] of files) {
    mkdirSync(dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  return [...files.keys()];
}
