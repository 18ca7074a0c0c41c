import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { Badge } from '@/core/components/badge';
import { Row } from '@/core/components/layout';
import { joinLabel } from '@/core/i18n/formatting';
import { routes } from '@/core/navigation/routes';
import { useClockValue } from '@/core/time/clock';
import { getLineSummary } from '@/features/line-status/domain/line-summary';
import { getStatusIndicator } from '@/features/line-status/presentation/status-text';
import { useLineStatuses } from '@/features/live-data/presentation/use-line-statuses';
import type { Line } from '@/features/network/domain/line';
import { formatLineNames } from '@/features/network/domain/names';
import { LineBar } from '@/features/network/presentation/line-marks';

import { DashboardCard, type DashboardItemProps } from './_dashboard-card';

export function DashboardLine({
  line,
  ...itemProps
}: DashboardItemProps & { readonly line: Line }): ReactNode {
  const statuses = useLineStatuses();
  const badge = useClockValue((nowMs) =>
    getStatusIndicator(
      getLineSummary(line.id, statuses ?? [], nowMs).statuses[0]
    )
  );
  return (
    <DashboardCard
      {...itemProps}
      name={line.name}
      label={joinLabel(formatLineNames([line]), badge.label)}
      href={routes.toLine(line.id)}
      header={
        <Row gap="md">
          <LineBar lineId={line.id} shape="stripe" />
          <Row fills wraps spreads gap="xs">
            <AppText variant="bodyStrong">{line.name}</AppText>
            <Badge {...badge} />
          </Row>
        </Row>
      }
    />
  );
}
