import { memo, type ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { joinLabel } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { useNetwork } from '@/features/network/presentation/network-context';

import { DashboardCard, type DashboardItemProps } from './_dashboard-card';
import { DashboardLine } from './_dashboard-line';
import { DashboardStation } from './_dashboard-station';

export const DashboardItem = memo(function DashboardItem(
  props: DashboardItemProps
): ReactNode {
  const network = useNetwork();
  const { kind, refId } = props.favourite;
  const station = kind === 'station' && network.findStation(refId);
  if (station) return <DashboardStation {...props} station={station} />;
  const line = kind === 'line' && network.findLine(refId);
  if (line) return <DashboardLine {...props} line={line} />;

  const name = strings.dashboard.missing[kind];
  return (
    <DashboardCard
      {...props}
      name={name}
      label={joinLabel(name, strings.dashboard.missingBody)}
      header={<AppText variant="bodyStrong">{name}</AppText>}
    >
      <AppText variant="caption" isSecondary>
        {strings.dashboard.missingBody}
      </AppText>
    </DashboardCard>
  );
});
