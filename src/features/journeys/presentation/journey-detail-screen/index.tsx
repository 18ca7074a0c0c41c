import { Redirect } from 'expo-router';
import { Fragment, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/core/components/card';
import { Screen, ScrollContent } from '@/core/components/screen';
import { DetailHeader } from '@/core/components/screen-header';
import { usePullToRefresh } from '@/core/components/use-pull-to-refresh';
import { joinCaption } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import { AccessFeedBanner } from '@/features/step-free/presentation/access-feed-banner';
import { useAccessPolling } from '@/features/step-free/presentation/use-access';

import { checkJourney } from '../../domain/check-journey';
import { JourneyNotes } from '../journey-notes';
import { formatJourneyDuration, formatTimes } from '../journey-text';
import { type OpenJourney, usePlanState } from '../plan-store';
import { useJourneyContext } from '../use-journey-context';
import { JourneyLegItem } from './_journey-leg-item';
import { JourneyTransferItem } from './_journey-transfer-item';
import { JourneyVerdict } from './_journey-verdict';

function JourneyDetail({ itinerary, request }: OpenJourney): ReactNode {
  const context = useJourneyContext();
  const journey = useMemo(
    () => checkJourney(context, itinerary, request),
    [context, itinerary, request]
  );
  const { getStation } = context.network;

  return (
    <Screen>
      <DetailHeader
        title={strings.journeys.detail.between(
          getStation(request.fromStationId).name,
          getStation(request.toStationId).name
        )}
        subtitle={joinCaption(
          formatTimes(journey),
          formatJourneyDuration(journey)
        )}
        hidesSearch
      />
      <ScrollContent refreshControl={usePullToRefresh(useAccessPolling())}>
        <AccessFeedBanner />
        <JourneyVerdict
          journey={journey}
          isStepFree={request.accessLevel !== undefined}
        />
        <Card style={styles.timeline}>
          {journey.legs.map((leg, index) => {
            const isLastLeg = index === journey.legs.length - 1;
            return (
              <Fragment key={index}>
                {leg.transferBefore && (
                  <JourneyTransferItem transfer={leg.transferBefore} />
                )}
                <JourneyLegItem
                  leg={leg}
                  isLast={isLastLeg && !leg.transferAfter}
                />
                {leg.transferAfter && (
                  <JourneyTransferItem
                    transfer={leg.transferAfter}
                    isLast={isLastLeg}
                  />
                )}
              </Fragment>
            );
          })}
        </Card>
        <JourneyNotes request={request} isEstimate={!journey.times} />
      </ScrollContent>
    </Screen>
  );
}

export function JourneyDetailScreen(): ReactNode {
  const openJourney = usePlanState('openJourney');
  return openJourney ? (
    <JourneyDetail {...openJourney} />
  ) : (
    <Redirect href={routes.toTab('plan')} />
  );
}

const styles = StyleSheet.create({ timeline: { gap: 0 } });
