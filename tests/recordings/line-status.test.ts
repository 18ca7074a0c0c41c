import { network } from '@tests/support/network';
import { listRecordings, readRecording } from '@tests/support/recordings';

import { countAffectedSegments } from '@/features/line-status/domain/line-strip';
import { getLineSummary } from '@/features/line-status/domain/line-summary';
import { formatSection } from '@/features/line-status/presentation/status-text';
import { getSeverity } from '@/features/live-data/domain/severity';

import { replayRecording } from './replay';

const loadStatuses = (prefix) =>
  replayRecording(prefix, 'getLineStatuses', { kind: 'current' });

it.each(
  listRecordings('line-status/').filter(
    (path) => !path.includes('meta-severity')
  )
)('keeps every status of a known line in %s', async (path) => {
  const rows = readRecording(path)
    .filter(({ id }) => network.findLine(id))
    .flatMap((line) => line.lineStatuses);

  expect((await loadStatuses(path)).map((status) => status.severity)).toEqual(
    rows.map((row) => row.statusSeverity)
  );
});

it('knows every severity code that TfL defines for the Underground', () => {
  const codes = readRecording('line-status/meta-severity')
    .filter((row) => row.modeName === 'tube')
    .map((row) => row.severityLevel);

  expect(
    codes.filter((code) => getSeverity(code).level !== 'unknown')
  ).toHaveLength(21);
});

it('shades only the suspended branch of the Northern line', async () => {
  const { statuses } = getLineSummary(
    'northern',
    await loadStatuses('line-status/detail-tube-northern-branch'),
    Date.now()
  );

  expect(
    network
      .getLine('northern')
      .branches.map((branch) => countAffectedSegments(branch, statuses))
  ).toEqual([2, 0, 0]);
  expect(formatSection(network, statuses[0])).toBe('Colindale to Edgware');
});
