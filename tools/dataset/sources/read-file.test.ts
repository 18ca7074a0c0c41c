import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTemporaryDirectory } from '@tests/support/temporary-directory';
import * as v from 'valibot';

import { allowBlank, booleanCell, numberCell, requiredCell } from './cells';
import { readCsvFile } from './read-file';

function readCsvText(text) {
  const filePath = join(createTemporaryDirectory(), 'Platforms.csv');
  writeFileSync(filePath, text);
  return readCsvFile(
    filePath,
    v.object({
      Id: requiredCell,
      IsOpen: booleanCell,
      Gap: allowBlank(numberCell),
    })
  );
}

it.each([
  ['plain text', 'Id,IsOpen,Gap\nA,TRUE,85\n'],
  ['a byte order mark and CRLF', '\uFEFFId,IsOpen,Gap\r\nA,TRUE,85\r\n'],
  ['padding and mixed case', 'Id , IsOpen,Gap\n"A ",true , 85\n'],
  ['empty rows', 'Id,IsOpen,Gap\n\nA,TRUE,85\n,,\n'],
])('reads %s', (_name, text) => {
  expect(readCsvText(text)).toMatchObject([{ Id: 'A', IsOpen: true, Gap: 85 }]);
});

it('reads a blank number as unknown', () => {
  expect(readCsvText('Id,IsOpen,Gap\nA,TRUE,\n')[0].Gap).toBeUndefined();
});

it.each([
  [
    'Id,IsOpen,Gap\nA,TRUE,1\nB,Maybe,1\n',
    'Invalid IsOpen "Maybe" in Platforms.csv row 3',
  ],
  ['Id,IsOpen,Gap\nA,TRUE,wide\n', 'Invalid Gap "wide" in Platforms.csv row 2'],
  ['Id,Gap\nA,1\n', 'Missing IsOpen in Platforms.csv row 2'],
  ['Id;IsOpen;Gap\nA;TRUE;1\n', 'which has the fields ["Id;IsOpen;Gap"]'],
  ['Id,IsOpen,Gap\n', 'No rows in Platforms.csv'],
])('rejects %j', (text, expectedMessage) => {
  expect(() => readCsvText(text)).toThrow(expectedMessage);
});
