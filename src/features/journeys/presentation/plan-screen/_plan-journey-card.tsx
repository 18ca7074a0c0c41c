import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { deduplicate } from '@/core/collections/collections';
import { AppText } from '@/core/components/app-text';
import { IconLabel } from '@/core/components/badge';
import { Board } from '@/core/components/board';
import { Card } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { Row } from '@/core/components/layout';
import { Touchable } from '@/core/components/touchable';
import { joinLabel } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import { memoiseByValue } from '@/core/state/memoise-by-value';
import { SPACE } from '@/core/theme/tokens';
import type { JourneyRequest } from '@/features/live-data/domain/itinerary';
import { useNetwork } from '@/features/network/presentation/network-context';
import { BoardText } from '@/features/settings/presentation/board-text';

import type { Journey } from '../../domain/journey';
import {
  formatIssues,
  formatJourneyDuration,
  formatService,
  formatTimes,
  getClosureWarnings,
  getStepFreeWarnings,
  getVerdictIndicator,
} from '../journey-text';
import { LegTag } from '../leg-tag';
import { usePlanStore } from '../plan-store';

const text = strings.journeys;

interface PlanJourneyCardProps {
  readonly journey: Journey;
  readonly request: JourneyRequest;
  /** Replaces the times, which an estimate does not have. */
  readonly title?: string;
}

export const PlanJourneyCard = memoiseByValue(function PlanJourneyCard({
  journey,
  request,
  title,
}: PlanJourneyCardProps): ReactNode {
  const network = useNetwork();
  const store = usePlanStore();
  const verdict = getVerdictIndicator(journey);
  const warnings = deduplicate([
    ...(request.accessLevel
      ? [...formatIssues([journey]), ...getStepFreeWarnings(network, journey)]
      : getClosureWarnings(journey)),
    ...journey.legs
      .filter((leg) => leg.currentDisruptions.length > 0)
      .map((leg) => text.lineDisrupted(formatService(network, leg))),
  ]);

  function openJourney(): void {
    store.setState({ openJourney: { itinerary: journey, request } });
    router.push(routes.journey);
  }

  return (
    <Touchable
      label={joinLabel(
        title,
        formatTimes(journey),
        text.spokenDuration(journey.durationMinutes),
        ...journey.legs.map((leg) => formatService(network, leg)),
        verdict.label,
        ...warnings
      )}
      onPress={openJourney}
    >
      <Card style={styles.card}>
        <Row wraps spreads>
          <AppText variant="cardTitle">{title ?? formatTimes(journey)}</AppText>
          <Board style={styles.duration}>
            <BoardText>{formatJourneyDuration(journey)}</BoardText>
          </Board>
        </Row>
        <Row wraps gap="xs">
          {journey.legs.map((leg, index) => (
            <Fragment key={index}>
              {index > 0 && <Icon name="forward" size="sm" />}
              <LegTag leg={leg} />
            </Fragment>
          ))}
        </Row>
        <IconLabel {...verdict} />
        {warnings.map((warning) => (
          <IconLabel
            key={warning}
            tone="warning"
            icon="warning"
            label={warning}
          />
        ))}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  duration: { paddingVertical: SPACE.xxs, paddingHorizontal: SPACE.sm },
});
