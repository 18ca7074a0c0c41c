import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { ButtonGroup } from '@/core/components/button';
import { Column, Row } from '@/core/components/layout';
import { HeaderTitles } from '@/core/components/screen-header';
import { joinCaption } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { openPlan } from '@/core/navigation/open-plan';
import { routes } from '@/core/navigation/routes';
import { LineTag } from '@/features/network/presentation/line-marks';
import { ModeIcons } from '@/features/network/presentation/mode-icons';
import { formatZone } from '@/features/network/presentation/network-text';
import type { StationProps } from '@/features/network/presentation/with-station';

export function StationHeading({ station }: StationProps): ReactNode {
  return (
    <Column gap="md">
      <Column gap="sm">
        <HeaderTitles title={station.name} variant="screenTitle" />
        <Row wraps gap="xs">
          {station.lineIds.map((lineId) => (
            <LineTag key={lineId} lineId={lineId} />
          ))}
        </Row>
        <Row>
          <ModeIcons modes={station.modes} />
          <AppText variant="caption" isSecondary>
            {joinCaption(
              ...station.modes.map((mode) => strings.station.modes[mode]),
              formatZone(station)
            )}
          </AppText>
        </Row>
      </Column>
      <ButtonGroup
        buttons={[
          {
            label: strings.arrivals.title,
            icon: 'clock',
            onPress: () => router.push(routes.toArrivals(station.id)),
          },
          {
            label: strings.guides.title,
            icon: 'lift',
            onPress: () => router.push(routes.toLiftGuides(station.id)),
          },
          {
            label: strings.journeys.planFromHere,
            onPress: () => openPlan({ from: station.id }),
          },
          {
            label: strings.journeys.planToHere,
            onPress: () => openPlan({ to: station.id }),
          },
        ]}
      />
    </Column>
  );
}
