import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Flow, Row } from '@/core/components/layout';
import { joinCaption } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { memoiseByValue } from '@/core/state/memoise-by-value';
import { usePalette } from '@/core/theme/use-palette';
import { useClockValue } from '@/core/time/clock';
import { formatLondonTime } from '@/core/time/london-time';
import type { Arrival } from '@/features/live-data/domain/arrival';
import type { Freshness } from '@/features/live-data/domain/freshness';
import { formatLineNames } from '@/features/network/domain/names';
import { LineBar } from '@/features/network/presentation/line-marks';
import { useNetwork } from '@/features/network/presentation/network-context';
import { BoardText } from '@/features/settings/presentation/board-text';

import { getArrivalTime } from '../domain/arrival-time';
import {
  formatArrivalLabel,
  formatArrivalTime,
  formatDestination,
} from './arrival-text';

interface ArrivalRowProps {
  readonly arrival: Arrival;
  readonly freshness?: Freshness['level'];
  /** Marks the line with a tick of colour instead of a second line of text. */
  readonly isCompact?: boolean;
}

/** One train on a board. It counts down between refreshes. */
export const ArrivalRow = memoiseByValue(function ArrivalRow({
  arrival,
  freshness = 'fresh',
  isCompact,
}: ArrivalRowProps): ReactNode {
  const palette = usePalette();
  const line = useNetwork().getLine(arrival.lineId);
  const time = useClockValue((nowMs) =>
    getArrivalTime(arrival, nowMs, freshness)
  );
  const isCancelled = arrival.status === 'cancelled';
  const caption = joinCaption(
    !isCompact && line.name,
    arrival.via &&
      arrival.status !== 'terminating' &&
      strings.arrivals.via(arrival.via),
    arrival.status === 'delayed' && strings.arrivals.delayed,
    isCancelled && formatLondonTime(arrival.expected, 'time')
  );

  return (
    <Row
      accessible
      aria-label={formatArrivalLabel(arrival, formatLineNames([line]), time)}
    >
      {isCompact && <LineBar lineId={line.id} shape="tick" />}
      <View style={styles.content}>
        <Flow>
          <BoardText>{formatDestination(arrival)}</BoardText>
          <BoardText
            colour={isCancelled ? palette.tones.error.foreground : undefined}
            style={styles.time}
          >
            {formatArrivalTime(time)}
          </BoardText>
        </Flow>
        {!!caption && (
          <Row>
            {!isCompact && <LineBar lineId={line.id} shape="dash" />}
            <AppText variant="caption" isSecondary>
              {caption}
            </AppText>
          </Row>
        )}
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1 },
  time: { marginLeft: 'auto' },
});
