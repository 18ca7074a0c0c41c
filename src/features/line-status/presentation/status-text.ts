import type { Indicator } from '@/core/components/badge';
import { capitalise } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { formatLondonTime } from '@/core/time/london-time';
import type { Period } from '@/core/time/period';
import {
  isDisruption,
  type LineStatus,
} from '@/features/live-data/domain/line-status';
import {
  getSeverity,
  type SeverityLevel,
} from '@/features/live-data/domain/severity';
import type { Network } from '@/features/network/domain/network';

import { getSectionEnds } from '../domain/line-summary';

const text = strings.lineStatus;

const LEVEL_STYLES: Readonly<Record<SeverityLevel, Omit<Indicator, 'label'>>> =
  {
    severe: { tone: 'error', icon: 'error' },
    minor: { tone: 'warning', icon: 'warning' },
    information: { tone: 'info', icon: 'info' },
    closed: { tone: 'neutral', icon: 'night' },
    unknown: { tone: 'neutral', icon: 'unknown' },
    good: { tone: 'success', icon: 'success' },
  };

export function getStatusIndicator(
  status: Pick<LineStatus, 'severity' | 'label'> | undefined
): Indicator {
  return {
    ...LEVEL_STYLES[getSeverity(status?.severity).level],
    label: status?.label
      ? capitalise(status.label.toLowerCase())
      : text.unknown,
  };
}

/** Returns "Turnham Green to Richmond", or `undefined` if the status is no disruption. */
export function formatSection(
  network: Network,
  status: LineStatus
): string | undefined {
  if (!isDisruption(status)) return undefined;
  if (!status.section) return text.noSection;
  if (status.section === 'wholeLine') return text.wholeLine;
  return getSectionEnds(status.section)
    .map((stationIds) => {
      const [firstName, ...otherNames] = stationIds.map(
        (stationId) => network.getStation(stationId).name
      );
      return firstName && otherNames.length > 0
        ? text.section(firstName, otherNames)
        : text.partOfLine;
    })
    .join('; ');
}

export function formatPeriod({ from, to }: Period): string {
  return text.period(
    formatLondonTime(from, 'dayAndTime'),
    to && formatLondonTime(to, 'dayAndTime')
  );
}
