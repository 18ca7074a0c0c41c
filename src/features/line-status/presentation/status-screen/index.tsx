import { type ReactNode, useState } from 'react';

import { Screen, ScreenToolbar } from '@/core/components/screen';
import { TabHeader } from '@/core/components/screen-header';
import { SegmentedControl } from '@/core/components/segmented-control';
import { strings } from '@/core/i18n/strings';
import { useClockValue } from '@/core/time/clock';
import { isDisruption } from '@/features/live-data/domain/line-status';
import { useDetailedLineStatuses } from '@/features/live-data/presentation/use-line-statuses';
import { useNetwork } from '@/features/network/presentation/network-context';

import { getLineSummaries } from '../../domain/line-summary';
import { StatusNow } from './_status-now';
import { StatusPlanned } from './_status-planned';

const text = strings.lineStatus;

const VIEWS = ['now', 'planned'] as const;

export function StatusScreen(): ReactNode {
  const { lines } = useNetwork();
  const [view, setView] = useState<(typeof VIEWS)[number]>('now');
  const statuses = useDetailedLineStatuses();
  const summaries = useClockValue((nowMs) =>
    getLineSummaries(lines, statuses ?? [], nowMs)
  );
  const disruptedCount = summaries.filter((summary) =>
    summary.statuses.some(isDisruption)
  ).length;

  return (
    <Screen>
      <TabHeader
        title={strings.common.tabs.status}
        subtitle={
          statuses?.length
            ? text.disruptedCount(disruptedCount, lines.length)
            : strings.liveData.notUpdated
        }
      />
      <ScreenToolbar>
        <SegmentedControl
          values={VIEWS}
          labels={text.views}
          selectedValue={view}
          onChange={setView}
        />
      </ScreenToolbar>
      {view === 'now' ? <StatusNow summaries={summaries} /> : <StatusPlanned />}
    </Screen>
  );
}
