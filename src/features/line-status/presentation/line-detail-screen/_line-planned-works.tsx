import { type ReactNode, useState } from 'react';

import { ListCard } from '@/core/components/card';
import { IconCircle } from '@/core/components/icon-circle';
import { ListRow } from '@/core/components/list-row';
import { strings } from '@/core/i18n/strings';
import { useClockValue } from '@/core/time/clock';
import { PLANNED_DAY_COUNT } from '@/features/live-data/domain/live-data-source';
import { useLiveData } from '@/features/live-data/presentation/live-data-context';
import {
  NETWORK_QUERIES,
  useFeedPolling,
  useFeedValues,
} from '@/features/live-data/presentation/use-feed';

import { getUpcomingWorks } from '../../domain/planned-works';
import { ReasonCard } from '../reason-card';

const text = strings.lineStatus;

export function LinePlannedWorks({
  lineId,
}: {
  readonly lineId: string;
}): ReactNode {
  const selection = {
    feed: useLiveData().plannedStatuses,
    queries: NETWORK_QUERIES,
  };
  useFeedPolling(selection);
  const [statuses] = useFeedValues(selection);
  const [isExpanded, setIsExpanded] = useState(false);
  const works = useClockValue((nowMs) =>
    getUpcomingWorks(
      statuses?.filter((status) => status.lineId === lineId) ?? [],
      nowMs
    )
  );
  const hasWorks = works.length > 0;

  return (
    <>
      <ListCard>
        <ListRow
          title={text.plannedWorks}
          subtitle={
            statuses
              ? text.plannedCount(works.length, PLANNED_DAY_COUNT)
              : strings.liveData.notUpdated
          }
          leading={
            <IconCircle
              icon="calendar"
              tone={hasWorks ? 'warning' : 'neutral'}
            />
          }
          trailingIcon={isExpanded ? 'collapse' : 'expand'}
          aria-expanded={isExpanded}
          onPress={hasWorks ? () => setIsExpanded(!isExpanded) : undefined}
        />
      </ListCard>
      {isExpanded &&
        works.map((work, index) => <ReasonCard key={index} reason={work} />)}
    </>
  );
}
