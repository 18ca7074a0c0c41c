import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { SkeletonCards } from '@/core/components/skeleton';
import { strings } from '@/core/i18n/strings';
import {
  isDisruption,
  type LineStatus,
} from '@/features/live-data/domain/line-status';
import { getSeverity } from '@/features/live-data/domain/severity';
import { FeedGate } from '@/features/live-data/presentation/feed-gate';
import { useLiveData } from '@/features/live-data/presentation/live-data-context';
import { NETWORK_QUERIES } from '@/features/live-data/presentation/use-feed';

import { groupByReason, type StatusReason } from '../../domain/line-summary';
import { ReasonCard } from '../reason-card';

const text = strings.lineStatus;

function getNote({ statuses }: StatusReason): string | undefined {
  if (getSeverity(statuses[0].severity).level === 'good') return text.noIssues;
  return statuses.some((status) => isDisruption(status) && !status.section)
    ? text.noSectionBody
    : undefined;
}

export function LineReasons({
  statuses,
}: {
  readonly statuses: readonly LineStatus[];
}): ReactNode {
  return (
    <FeedGate
      feed={useLiveData().lineStatuses}
      queries={NETWORK_QUERIES}
      skeleton={<SkeletonCards cardCount={1} rowCount={2} />}
    >
      {statuses.length === 0 && (
        <Banner
          tone="neutral"
          icon="unknown"
          title={text.unknown}
          body={text.unknownBody}
        />
      )}
      {groupByReason(statuses).map((reason, index) => (
        <ReasonCard key={index} reason={reason} note={getNote(reason)} />
      ))}
    </FeedGate>
  );
}
