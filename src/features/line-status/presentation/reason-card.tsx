import type { ReactNode } from 'react';

import { deduplicateBy } from '@/core/collections/collections';
import { AppText } from '@/core/components/app-text';
import { Badge, IconLabel } from '@/core/components/badge';
import { Card } from '@/core/components/card';
import { Row } from '@/core/components/layout';

import type { StatusReason } from '../domain/line-summary';
import { formatPeriod, getStatusIndicator } from './status-text';

interface ReasonCardProps {
  readonly reason: StatusReason;
  readonly leading?: ReactNode;
  readonly note?: string;
}

export function ReasonCard({
  reason: { statuses, periods },
  leading,
  note,
}: ReasonCardProps): ReactNode {
  return (
    <Card>
      <Row wraps>
        {leading}
        {deduplicateBy(statuses, (status) => status.severity).map((status) => (
          <Badge key={status.severity} {...getStatusIndicator(status)} />
        ))}
      </Row>
      {!!statuses[0].reason && <AppText>{statuses[0].reason}</AppText>}
      {periods.map((period) => (
        <IconLabel
          key={period.from + period.to}
          tone="neutral"
          icon="calendar"
          label={formatPeriod(period)}
        />
      ))}
      {!!note && (
        <AppText variant="detail" isSecondary>
          {note}
        </AppText>
      )}
    </Card>
  );
}
