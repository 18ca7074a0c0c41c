import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { createTemporaryDirectory } from '@tests/support/temporary-directory';
import { strToU8, zipSync } from 'fflate';

import { downloadSources } from './download-sources';

const ARCHIVE = zipSync({ 'detailed/Stations.csv': strToU8('UniqueId\nA\n') });

/** Runs the download against a loopback server. `getBody` returns `undefined` for HTTP 404. */
async function downloadFromLoopback(outputDirectory, getBody, appKey) {
  const server = createServer((request, response) => {
    const body = request.url.endsWith('.zip') ? ARCHIVE : getBody(request.url);
    response.writeHead(body ? 200 : 404, { Connection: 'close' }).end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return downloadSources(
    `http://127.0.0.1:${server.address().port}`,
    outputDirectory,
    appKey
  ).finally(() => server.close());
}

it('writes the station data, 19 route sequences and 4 stop point files', async () => {
  const outputDirectory = createTemporaryDirectory();

  const filePaths = await downloadFromLoopback(outputDirectory, () => '{}');

  expect(filePaths).toHaveLength(1 + 19 + 4);
  expect(
    readFileSync(join(outputDirectory, 'station-data/Stations.csv'), 'utf8')
  ).toBe('UniqueId\nA\n');
});

it.each([
  ['HTTP 404', undefined],
  ['a page that is not JSON', '<html>'],
])('names the URL and writes nothing after %s', async (_name, badBody) => {
  const outputDirectory = createTemporaryDirectory();

  const download = downloadFromLoopback(outputDirectory, (url) =>
    url === '/StopPoint/Mode/dlr' ? badBody : '{}'
  );

  await expect(download).rejects.toThrow('/StopPoint/Mode/dlr');
  expect(readdirSync(outputDirectory)).toEqual([]);
});

describe('with a subscription key', () => {
  const STOP_POINTS = JSON.stringify({
    stopPoints: [
      {
        naptanId: 'STOP',
        stopType: 'NaptanMetroStation',
        hubNaptanCode: 'HUB',
        icsCode: '1',
      },
    ],
  });
  const STRUCTURE = '{"stop":{"areas":[{}]}}';

  it('writes the stop structure of the first id that has areas', async () => {
    const outputDirectory = createTemporaryDirectory();

    await downloadFromLoopback(
      outputDirectory,
      (url) =>
        url.endsWith('sSStopNr=HUB&app_key=test-key') ? STRUCTURE : STOP_POINTS,
      'test-key'
    );

    expect(
      gunzipSync(
        readFileSync(join(outputDirectory, 'stop-structure/STOP.json.gz'))
      ).toString()
    ).toBe(STRUCTURE);
  });

  it('omits the key from an error', async () => {
    const download = downloadFromLoopback(
      createTemporaryDirectory(),
      (url) => (url.includes('sSStopNr') ? undefined : STOP_POINTS),
      'test-key'
    );

    await expect(download).rejects.toThrow(/sSStopNr=STOP: Error: HTTP 404$/);
  });
});
