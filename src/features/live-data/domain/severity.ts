export type SeverityLevel =
  'severe' | 'minor' | 'information' | 'closed' | 'unknown' | 'good';

export interface Severity {
  readonly level: SeverityLevel;
  /** Lower is worse. */
  readonly rank: number;
  /** Where no trains run. */
  readonly closes?: 'wholeLine' | 'section';
}

// TfL's codes are an enumeration, not a scale. The order here is the rank.
const SEVERITIES: readonly (Omit<Severity, 'rank'> & {
  readonly code: number;
})[] = [
  { code: 1, level: 'severe', closes: 'wholeLine' }, // Closed
  { code: 2, level: 'severe', closes: 'wholeLine' }, // Suspended
  { code: 16, level: 'severe', closes: 'wholeLine' }, // Not Running
  { code: 4, level: 'severe', closes: 'wholeLine' }, // Planned Closure
  { code: 3, level: 'severe', closes: 'section' }, // Part Suspended
  { code: 5, level: 'severe', closes: 'section' }, // Part Closure
  { code: 11, level: 'severe', closes: 'section' }, // Part Closed
  { code: 6, level: 'severe' }, // Severe Delays
  { code: 8, level: 'minor', closes: 'section' }, // Bus Service
  { code: 7, level: 'minor' }, // Reduced Service
  { code: 0, level: 'minor' }, // Special Service
  { code: 15, level: 'minor' }, // Diverted
  { code: 13, level: 'minor' }, // No Step Free Access
  { code: 12, level: 'minor' }, // Exit Only
  { code: 9, level: 'minor' }, // Minor Delays
  { code: 14, level: 'minor' }, // Change of frequency
  { code: 17, level: 'minor' }, // Issues Reported
  { code: 20, level: 'closed', closes: 'wholeLine' }, // Service Closed
  { code: 19, level: 'information' }, // Information
  { code: 10, level: 'good' }, // Good Service
  { code: 18, level: 'good' }, // No Issues
];

const SEVERITIES_BY_CODE = new Map(
  SEVERITIES.map(({ code, ...severity }, rank) => [code, { ...severity, rank }])
);

// An unrecognised code ranks ahead of good service, which must not hide it.
const UNKNOWN_SEVERITY: Severity = {
  level: 'unknown',
  rank: SEVERITIES.findIndex(({ level }) => level === 'information'),
};

export function getSeverity(code: number | undefined): Severity {
  return SEVERITIES_BY_CODE.get(code ?? NaN) ?? UNKNOWN_SEVERITY;
}
