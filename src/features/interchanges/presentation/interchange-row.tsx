import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconLabel } from '@/core/components/badge';
import { IconCircle } from '@/core/components/icon-circle';
import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { formatDistance, joinLabel } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import { SPACE } from '@/core/theme/tokens';
import type { Interchange } from '@/features/network/domain/dataset';
import type { Network } from '@/features/network/domain/network';
import { useNetwork } from '@/features/network/presentation/network-context';

import { isTight } from '../domain/interchanges';

const text = strings.interchanges;

// Below this, the coordinates are too coarse to give a direction.
const MIN_HEADING_METRES = 40;

function formatLimits({
  nameA,
  nameB,
  limitMinutes,
  returnLimitMinutes,
}: Interchange): string[] {
  if (limitMinutes === returnLimitMinutes || nameA === nameB)
    return [
      `${text.limit(Math.min(limitMinutes, returnLimitMinutes))} ${text.bothWays}`,
    ];
  return [
    `${text.limit(limitMinutes)} ${text.towards(nameB)}`,
    `${text.limit(returnLimitMinutes)} ${text.towards(nameA)}`,
  ];
}

function formatRoute(network: Network, { route }: Interchange): string {
  if (!route) return text.routeUnknown;
  const { exitEntranceId, entryEntranceId, compassPoint, distanceMetres } =
    route;
  const sentences = [
    exitEntranceId &&
      strings.guides.steps.exit(network.getEntrance(exitEntranceId)),
    distanceMetres < MIN_HEADING_METRES
      ? text.nextDoor
      : text.heading(compassPoint, formatDistance(distanceMetres)),
    entryEntranceId &&
      strings.guides.steps.enter(network.getEntrance(entryEntranceId)),
  ];
  return `${sentences.filter(Boolean).join('. ')}.`;
}

interface InterchangeRowProps {
  readonly interchange: Interchange;
  /** The station on screen, which the row does not link to. */
  readonly currentStationId?: string;
}

export const InterchangeRow = memo(function InterchangeRow({
  interchange,
  currentStationId,
}: InterchangeRowProps): ReactNode {
  const { nameA, nameB, walkMinutes, isWalkEstimated, stationAId, stationBId } =
    interchange;
  const title = text.pair(nameA, nameB);
  const walk =
    walkMinutes === undefined
      ? text.walkUnknown
      : text.walk(walkMinutes, isWalkEstimated);
  const limits = formatLimits(interchange);
  const route = formatRoute(useNetwork(), interchange);
  const badge = isTight(interchange)
    ? ({ tone: 'warning', icon: 'hourglass', label: text.tight } as const)
    : undefined;
  const linkedStationId = [stationAId, stationBId].find(
    (stationId) => stationId && stationId !== currentStationId
  );

  return (
    <ListRow
      title={title}
      subtitle={walk}
      badge={badge}
      leading={<IconCircle icon="walk" tone={badge?.tone} />}
      label={joinLabel(title, badge?.label, walk, ...limits, route)}
      onPress={
        linkedStationId
          ? () => router.push(routes.toStation(linkedStationId))
          : undefined
      }
    >
      <Column gap="xs" style={styles.details}>
        {limits.map((limit) => (
          <IconLabel key={limit} tone="info" icon="clock" label={limit} />
        ))}
        <IconLabel tone="neutral" icon="plan" label={route} />
      </Column>
    </ListRow>
  );
});

const styles = StyleSheet.create({ details: { paddingTop: SPACE.xs } });
