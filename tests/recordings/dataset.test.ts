import {
  cpSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { getRecordingsDirectory } from '@tests/support/recordings';
import { createTemporaryDirectory } from '@tests/support/temporary-directory';

import { buildDataset } from '../../tools/dataset/build-dataset';

// The reference data is published beside the recordings.
const SOURCE_DIRECTORY = join(getRecordingsDirectory(), '../reference');

it('compiles the reference data to the bundled dataset, byte for byte', () => {
  const outputPath = join(createTemporaryDirectory(), 'dataset.json');

  buildDataset(SOURCE_DIRECTORY, outputPath);

  expect(
    readFileSync(outputPath).equals(
      readFileSync('src/features/network/data/dataset.generated.json')
    )
  ).toBe(true);
});

it('names the file, row and value of a bad join, and keeps the previous dataset', () => {
  const directory = createTemporaryDirectory();
  const [rampsPath, outputPath] = [
    'station-data/RampRoutes.csv',
    'dataset.json',
  ].map((path) => join(directory, path));
  mkdirSync(join(directory, 'station-data'));
  cpSync(
    join(SOURCE_DIRECTORY, 'station-data'),
    join(directory, 'station-data'),
    { recursive: true }
  );
  rmSync(rampsPath);
  writeFileSync(rampsPath, 'From,To\nHUBXYZ-Outside,HUBKGX-Outside\n');
  writeFileSync(outputPath, 'previous');

  expect(() => buildDataset(directory, outputPath)).toThrow(
    'Unknown From "HUBXYZ-Outside" in RampRoutes.csv row 2'
  );
  expect(readFileSync(outputPath, 'utf8')).toBe('previous');
});
