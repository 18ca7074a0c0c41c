import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Badge } from '@/core/components/badge';
import { Board } from '@/core/components/board';
import { ExpandButton } from '@/core/components/expand-button';
import { Row } from '@/core/components/layout';
import { joinLabel } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { memoiseByValue } from '@/core/state/memoise-by-value';
import { INK, LIGHT_PALETTE } from '@/core/theme/palette';
import { RADIUS, SPACE } from '@/core/theme/tokens';
import type { Freshness } from '@/features/live-data/domain/freshness';
import { useNetwork } from '@/features/network/presentation/network-context';
import { getPlatformIndicator } from '@/features/step-free/presentation/indicators';
import { useStationAccess } from '@/features/step-free/presentation/use-access';

import type { ArrivalGroup } from '../../domain/arrival-groups';
import { ArrivalRow } from '../arrival-row';

const VISIBLE_ARRIVAL_COUNT = 5;

interface PlatformBoardProps {
  readonly stationId: string;
  readonly group: ArrivalGroup;
  readonly freshness?: Freshness['level'];
}

export const PlatformBoard = memoiseByValue(function PlatformBoard({
  stationId,
  group,
  freshness,
}: PlatformBoardProps): ReactNode {
  const network = useNetwork();
  const { conditions } = useStationAccess(stationId);
  const [isExpanded, setIsExpanded] = useState(false);
  const { platformId, platformNumber, heading, arrivals } = group;
  const badge = platformId
    ? getPlatformIndicator(
        network.getStation(stationId),
        conditions,
        network.getPlatform(platformId)
      )
    : undefined;
  const platformName = strings.arrivals.platform(platformNumber);

  return (
    <Board style={styles.board}>
      <Row
        wraps
        spreads
        accessible
        role="heading"
        aria-label={joinLabel(platformName, heading, badge?.label)}
      >
        <Row gap="md" style={styles.title}>
          <View style={styles.plate}>
            <AppText variant="cardTitle" colour={INK}>
              {platformNumber || '?'}
            </AppText>
          </View>
          <View style={styles.title}>
            <AppText variant="bodyStrong">{heading || platformName}</AppText>
            {!!heading && (
              <AppText variant="caption" isSecondary>
                {platformName}
              </AppText>
            )}
          </View>
        </Row>
        {badge && <Badge {...badge} />}
      </Row>
      {arrivals
        .slice(0, isExpanded ? undefined : VISIBLE_ARRIVAL_COUNT)
        .map((arrival) => (
          <ArrivalRow
            key={arrival.id}
            arrival={arrival}
            freshness={freshness}
          />
        ))}
      {arrivals.length > VISIBLE_ARRIVAL_COUNT && (
        <ExpandButton
          label={
            isExpanded
              ? strings.common.showFewer(strings.arrivals.trains)
              : strings.common.showAll(arrivals.length, strings.arrivals.trains)
          }
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </Board>
  );
});

const styles = StyleSheet.create({
  board: { borderRadius: RADIUS.card, gap: SPACE.sm },
  title: { flexShrink: 1 },
  plate: {
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tag,
    backgroundColor: LIGHT_PALETTE.background,
  },
});
