/** ISO timestamps. A period without `to` has no known end. */
export interface Period {
  readonly from: string;
  readonly to?: string;
}

/** Whether the period covers any time from `startMs` to `endMs`, inclusive. */
export function overlapsPeriod(
  period: Period,
  startMs: number,
  endMs = startMs
): boolean {
  return (
    Date.parse(period.from) <= endMs &&
    (period.to === undefined || Date.parse(period.to) > startMs)
  );
}
