import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { Card } from '@/core/components/card';
import { Row } from '@/core/components/layout';
import { Touchable } from '@/core/components/touchable';
import { joinLabel } from '@/core/i18n/formatting';
import { routes } from '@/core/navigation/routes';
import { LineBars } from '@/features/network/presentation/line-marks';
import { useNetwork } from '@/features/network/presentation/network-context';
import type { StationProps } from '@/features/network/presentation/with-station';

import {
  getDistinctMessages,
  isAccessAlert,
} from '../../domain/station-conditions';
import { getAccessSummary } from '../access-summary';
import { useStationAccess } from '../use-access';

export const OutageCard = memo(function OutageCard({
  station,
}: StationProps): ReactNode {
  const access = useStationAccess(station.id);
  const summary = getAccessSummary(useNetwork(), station, access);
  const messages = getDistinctMessages(access.conditions)
    .filter(isAccessAlert)
    .map((message) => message.text);
  return (
    <Touchable
      label={joinLabel(station.name, summary.title, summary.body, ...messages)}
      onPress={() => router.push(routes.toStation(station.id))}
    >
      <Card aria-hidden>
        <Row wraps spreads>
          <AppText variant="cardTitle">{station.name}</AppText>
          <LineBars lineIds={station.lineIds} />
        </Row>
        <Banner {...summary} />
        {messages.map((message) => (
          <AppText key={message} variant="detail" isSecondary>
            {message}
          </AppText>
        ))}
      </Card>
    </Touchable>
  );
});
