import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { IconLabel } from '@/core/components/badge';
import { Board } from '@/core/components/board';
import { Column, Row } from '@/core/components/layout';
import { SkeletonRows } from '@/core/components/skeleton';
import { joinCaption } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { formatFreshness } from '@/features/live-data/presentation/feed-banner';
import { useNetwork } from '@/features/network/presentation/network-context';
import { listLineNames } from '@/features/network/presentation/network-text';
import type { StationProps } from '@/features/network/presentation/with-station';
import { BoardText } from '@/features/settings/presentation/board-text';

import { ArrivalRow } from './arrival-row';
import { useArrivalGroups } from './use-arrival-groups';

const text = strings.arrivals;

const ARRIVALS_PER_PLATFORM = 3;

/** The next trains from every platform of a station, on one board. */
export function CompactBoard({ station }: StationProps): ReactNode {
  const network = useNetwork();
  const { groups, freshness, error, isOnline, isLoading } =
    useArrivalGroups(station);

  if (groups.length === 0) {
    const message =
      freshness?.level === 'fresh' && !error
        ? text.emptyTitle
        : text.unavailable;
    return (
      <Board>
        {isLoading && isOnline ? (
          <SkeletonRows rowCount={ARRIVALS_PER_PLATFORM} />
        ) : (
          <BoardText>{message}</BoardText>
        )}
      </Board>
    );
  }

  return (
    <Board>
      {freshness && freshness.level !== 'fresh' && (
        <IconLabel
          tone={freshness.level === 'stale' ? 'warning' : 'neutral'}
          icon="clock"
          label={joinCaption(
            freshness.level === 'stale' && strings.liveData.mayBeOutOfDate,
            formatFreshness(freshness)
          )}
        />
      )}
      {error && isOnline && (
        <IconLabel tone="neutral" icon="warning" label={text.incomplete} />
      )}
      {groups.map((group) => (
        <Column key={group.key} gap="xxs">
          <Row wraps spreads gap="xxs">
            <AppText variant="caption">
              {joinCaption(
                listLineNames(network, group.lineIds),
                group.heading
              )}
            </AppText>
            <AppText variant="caption">
              {text.platform(group.platformNumber)}
            </AppText>
          </Row>
          {group.arrivals.slice(0, ARRIVALS_PER_PLATFORM).map((arrival) => (
            <ArrivalRow
              key={arrival.id}
              arrival={arrival}
              freshness={freshness?.level}
              isCompact
            />
          ))}
        </Column>
      ))}
    </Board>
  );
}
