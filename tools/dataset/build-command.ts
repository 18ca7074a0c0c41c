import { parseArgs } from 'node:util';

import { sumBy } from '@/core/collections/collections';

import { buildDataset } from './build-dataset';
import { getCoverage } from './coverage';
import { DatasetError } from './dataset-error';
import { runCommand } from './run-command';

void runCommand(() => {
  const { values } = parseArgs({
    options: {
      source: { type: 'string' },
      output: {
        type: 'string',
        default: 'src/features/network/data/dataset.generated.json',
      },
    },
  });
  if (!values.source)
    throw new DatasetError(
      'Usage: npm run dataset:build -- --source <directory> [--output <file>]'
    );

  const dataset = buildDataset(values.source, values.output);
  const { stations, lines, sourceDate } = dataset;
  const platformCount = sumBy(stations, (station) => station.platforms.length);
  const liftCount = sumBy(stations, (station) => station.lifts.length);
  console.log(
    `${stations.length} stations, ${lines.length} lines, ${platformCount} platforms, ${liftCount} lifts; source date ${sourceDate}`
  );
  console.table(getCoverage(dataset));
});
