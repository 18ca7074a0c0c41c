import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { Board } from '@/core/components/board';
import { Icon } from '@/core/components/icon';
import { Row } from '@/core/components/layout';
import { Touchable } from '@/core/components/touchable';
import { joinLabel } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import { AMBER } from '@/core/theme/palette';
import { useLiveData } from '@/features/live-data/presentation/live-data-context';
import {
  NETWORK_QUERIES,
  useFeedHealth,
  useFeedPolling,
  useFeedValues,
} from '@/features/live-data/presentation/use-feed';
import { BoardText } from '@/features/settings/presentation/board-text';

const text = strings.lineStatus;

export function StatusLiftCount(): ReactNode {
  const selection = { feed: useLiveData().lifts, queries: NETWORK_QUERIES };
  useFeedPolling(selection);
  const [report] = useFeedValues(selection);
  const { freshness } = useFeedHealth(selection);
  // An outage without a lift id still concerns at least one lift.
  const outCount = new Set(
    report?.outages.flatMap(({ liftIds, stationId }) =>
      liftIds.length > 0 ? liftIds : stationId
    )
  ).size;
  const isKnown =
    outCount > 0 || (freshness !== undefined && freshness.level !== 'stale');
  const title = isKnown ? text.liftsOut(outCount) : text.liftsUnknown;

  return (
    <Touchable
      label={joinLabel(title, text.seeAll)}
      onPress={() => router.push(routes.liftOutages)}
    >
      <Board>
        <Row wraps spreads>
          <Row>
            <Icon name="lift" colour={AMBER} />
            <BoardText>{title}</BoardText>
          </Row>
          <Row gap="xs">
            <AppText variant="caption">{text.seeAll}</AppText>
            <Icon name="forward" size="sm" />
          </Row>
        </Row>
      </Board>
    </Touchable>
  );
}
