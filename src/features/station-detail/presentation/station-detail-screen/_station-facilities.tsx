import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { Badge } from '@/core/components/badge';
import { Card } from '@/core/components/card';
import type { IconName } from '@/core/components/icon';
import { Row } from '@/core/components/layout';
import { Section } from '@/core/components/section';
import { strings } from '@/core/i18n/strings';
import type { Facility } from '@/features/network/domain/station';
import type { StationProps } from '@/features/network/presentation/with-station';

const text = strings.station;

const FACILITY_ICONS: Readonly<Record<Facility, IconName>> = {
  blueBadgeParking: 'stepFree',
  busStation: 'bus',
  carPark: 'parking',
  cashMachine: 'cash',
  helpPoint: 'phone',
  nationalRail: 'train',
  pier: 'boat',
  taxiRank: 'taxi',
  waitingRoom: 'seat',
  wifi: 'wifi',
};

export function StationFacilities({ station }: StationProps): ReactNode {
  return (
    <Section title={text.facilitiesTitle}>
      <Card>
        <Row wraps>
          {station.facilities.map((facility) => (
            <Badge
              key={facility}
              tone="neutral"
              icon={FACILITY_ICONS[facility]}
              label={text.facilities[facility]}
            />
          ))}
          {station.facilities.length === 0 && (
            <AppText variant="detail" isSecondary>
              {text.noFacilities}
            </AppText>
          )}
        </Row>
      </Card>
    </Section>
  );
}
