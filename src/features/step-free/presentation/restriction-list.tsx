import type { ReactNode } from 'react';

import { IconLabel } from '@/core/components/badge';
import { strings } from '@/core/i18n/strings';
import type { Restriction } from '@/features/network/domain/restriction';

const text = strings.access.restrictions;

export function formatRestriction(restriction: Restriction): string {
  switch (restriction.kind) {
    case 'stairlift':
      return text.stairlift(restriction.maxWeightKg);
    case 'mondayToSaturdayEntrance':
      return text.mondayToSaturdayEntrance(
        restriction.entrance,
        restriction.opensAt,
        restriction.closesAt
      );
    case 'elizabethHoursEntrance':
      return text.elizabethHoursEntrance(restriction.entrance);
    case 'gateLockedInEvening':
      return text.gateLockedInEvening(restriction.lockedAt);
    case 'steepRamps':
    case 'longChange':
      return text[restriction.kind](restriction.lengthMetres);
    case 'carriageMatters':
      return text.carriageMatters(restriction.stationNames);
    case 'accessViaStation':
      return text.accessViaStation(restriction.stationName);
    default:
      return text[restriction.kind];
  }
}

export function RestrictionList({
  restrictions,
}: {
  readonly restrictions: readonly Restriction[];
}): ReactNode {
  return restrictions.map((restriction) => (
    <IconLabel
      key={restriction.kind}
      tone="warning"
      icon="info"
      label={formatRestriction(restriction)}
    />
  ));
}
