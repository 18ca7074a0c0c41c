import { parseArgs } from 'node:util';

import { downloadSources } from './download-sources';
import { runCommand } from './run-command';

void runCommand(async () => {
  const { values } = parseArgs({
    options: {
      output: { type: 'string', default: 'dist/sources' },
      'base-url': { type: 'string', default: 'https://api.tfl.gov.uk' },
    },
  });
  const filePaths = await downloadSources(
    values['base-url'],
    values.output,
    process.env.TFL_APP_KEY
  );
  if (!process.env.TFL_APP_KEY)
    console.log('Skipped stop-structure: TFL_APP_KEY is not set');
  console.log(`Wrote ${filePaths.length} files to ${values.output}`);
});
