import { memo, type ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { ListCard } from '@/core/components/card';
import { Row } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { joinLabel } from '@/core/i18n/formatting';
import type { Station } from '@/features/network/domain/station';
import { LineBars } from '@/features/network/presentation/line-marks';
import { ModeIcons } from '@/features/network/presentation/mode-icons';
import { useNetwork } from '@/features/network/presentation/network-context';
import {
  formatLines,
  listLineNames,
} from '@/features/network/presentation/network-text';

import { formatPinStatus, getStationIndicator } from './indicators';
import { useStationAccess } from './use-access';

interface StationRowProps {
  readonly station: Station;
  readonly showsLiftStatus?: boolean;
  readonly onSelect: (station: Station) => void;
}

/** A station in a list, with its modes, lines and step-free badge. */
export const StationRow = memo(function StationRow({
  station,
  showsLiftStatus,
  onSelect,
}: StationRowProps): ReactNode {
  const network = useNetwork();
  const access = useStationAccess(station.id);
  const badge = getStationIndicator(station, access.conditions);
  const liftStatus = showsLiftStatus && formatPinStatus(access);
  return (
    <ListCard>
      <ListRow
        title={station.name}
        subtitle={listLineNames(network, station.lineIds)}
        badge={badge}
        label={joinLabel(
          station.name,
          formatLines(network, station.lineIds),
          badge.label,
          liftStatus
        )}
        trailing={false}
        onPress={() => onSelect(station)}
      >
        <Row wraps>
          <ModeIcons modes={station.modes} />
          <LineBars lineIds={station.lineIds} />
          {liftStatus && (
            <AppText variant="caption" isSecondary>
              {liftStatus}
            </AppText>
          )}
        </Row>
      </ListRow>
    </ListCard>
  );
});
