import * as v from 'valibot';

import { isDefined } from '@/core/collections/collections';

import { downloadJson } from './download-file';
import { validateRecord } from './sources/read-file';

// The sS parameters include platforms and their lines, and omit empty areas.
const STOP_STRUCTURE_PATH =
  '/jp_public/api10/XML_STOPSTRUCTURE_REQUEST?outputFormat=rapidJSON&coordOutputFormat=WGS84[dd.ddddd]&sSInclSP=1&sSInclSL=1&sSFEA=1';

const stopPointsSchema = v.object({
  stopPoints: v.array(
    v.object({
      naptanId: v.string(),
      stopType: v.optional(v.string()),
      hubNaptanCode: v.optional(v.string()),
      icsCode: v.optional(v.string()),
    })
  ),
});

const populatedStructureSchema = v.object({
  stop: v.object({ areas: v.pipe(v.array(v.unknown()), v.nonEmpty()) }),
});

/** Returns the JSON text of each Underground station's structure, by stop id. */
export async function downloadStopStructures(
  baseUrl: string,
  appKey: string,
  tubeStopPointsResponse: unknown
): Promise<Map<string, string>> {
  const { stopPoints } = validateRecord(
    stopPointsSchema,
    tubeStopPointsResponse,
    `${baseUrl}/StopPoint/Mode/tube`
  );
  const stations = stopPoints.filter(
    ({ stopType }) => stopType === 'NaptanMetroStation'
  );
  const structures = new Map<string, string>();
  for (const { naptanId, hubNaptanCode, icsCode } of stations) {
    // TfL returns an interchange's areas for only one of its ids.
    for (const id of [naptanId, hubNaptanCode, icsCode].filter(isDefined)) {
      const structure = await downloadJson(
        `${baseUrl}${STOP_STRUCTURE_PATH}&sSStopNr=${id}`,
        appKey
      );
      structures.set(naptanId, JSON.stringify(structure));
      if (v.is(populatedStructureSchema, structure)) break;
    }
  }
  return structures;
}
