import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { Badge } from '@/core/components/badge';
import { Banner } from '@/core/components/banner';
import { Column, Row } from '@/core/components/layout';
import { joinLabel } from '@/core/i18n/formatting';
import { routes } from '@/core/navigation/routes';
import { CompactBoard } from '@/features/arrivals/presentation/compact-board';
import { LineBars } from '@/features/network/presentation/line-marks';
import { useNetwork } from '@/features/network/presentation/network-context';
import type { StationProps } from '@/features/network/presentation/with-station';
import { isDisrupted } from '@/features/step-free/domain/station-access';
import { getAccessSummary } from '@/features/step-free/presentation/access-summary';
import { getStationIndicator } from '@/features/step-free/presentation/indicators';
import { useStationAccess } from '@/features/step-free/presentation/use-access';

import { DashboardCard, type DashboardItemProps } from './_dashboard-card';

export function DashboardStation({
  station,
  ...itemProps
}: DashboardItemProps & StationProps): ReactNode {
  const access = useStationAccess(station.id);
  const badge = getStationIndicator(station, access.conditions);
  const summary = getAccessSummary(useNetwork(), station, access);
  const hasDisruption = isDisrupted(access.pinStatus);
  return (
    <DashboardCard
      {...itemProps}
      name={station.name}
      label={joinLabel(station.name, badge.label, summary.title)}
      href={routes.toStation(station.id)}
      header={
        <Column gap="xs">
          <Row wraps spreads gap="xs">
            <AppText variant="cardTitle">{station.name}</AppText>
            <Badge {...badge} />
          </Row>
          <Row wraps spreads gap="xs">
            <LineBars lineIds={station.lineIds} />
            {!hasDisruption && (
              <AppText variant="caption" isSecondary>
                {summary.title}
              </AppText>
            )}
          </Row>
        </Column>
      }
    >
      {hasDisruption && <Banner {...summary} />}
      <CompactBoard station={station} />
    </DashboardCard>
  );
}
