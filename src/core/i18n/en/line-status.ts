import { formatCount, formatList } from '../formatting';

export const lineStatus = {
  views: { now: 'Now', planned: 'Planned' },
  disruptedCount: (count: number, total: number) =>
    count === 0
      ? 'No disruption reported'
      : `${count} of ${total} lines disrupted`,
  unknown: 'Status unknown',
  unknownBody: 'TfL has no status for this line right now.',
  noIssues: 'TfL reports no problems on this line.',
  wholeLine: 'Whole line',
  partOfLine: 'Part of the line',
  section: (from: string, to: readonly string[]) =>
    `${from} to ${to.join(' / ')}`,
  noSection: 'Section not given',
  noSectionBody:
    'We don’t have the affected section from TfL, so nothing is shaded for this.',
  liftsOut: (count: number) =>
    count === 0 ? 'No lift faults' : `${formatCount(count, 'lift')} out`,
  liftsUnknown: 'Lifts unchecked',
  seeAll: 'See all',
  period: (from: string, to: string | undefined) =>
    to ? `${from} to ${to}` : `Since ${from}`,
  plannedWorks: 'Planned works',
  noPlannedTitle: 'No planned works',
  noPlannedBody: (dayCount: number) =>
    `TfL lists nothing for the next ${dayCount} days.`,
  plannedCount: (count: number, dayCount: number) =>
    `${count || 'None'} to come in the next ${dayCount} days`,
  fromHere: (label: string) => `${label} from here`,
  stations: 'Stations',
  branchAffected: 'disrupted',
  junction: (names: readonly string[]) => `Branch towards ${formatList(names)}`,
  loopEnd: 'The loop rejoins here',
  changeFor: (lines: string) => `change for ${lines}`,
  toNextStation: (label: string) => `${label} to the next station`,
} as const;
