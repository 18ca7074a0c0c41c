import * as v from 'valibot';

const arrivalSchema = v.object({
  /** Equal for all rows that describe the same train in the same direction. */
  id: v.string(),
  stationId: v.string(),
  lineId: v.string(),
  /** A platform number such as "3" or "A". Empty if not settled. */
  platform: v.string(),
  /** "Northbound" or "Inner Rail". Empty if unknown. */
  heading: v.string(),
  /** Empty if unknown. */
  destination: v.string(),
  via: v.optional(v.string()),
  /** At the time of the response. Boards count down from `expected`. */
  secondsToStation: v.number(),
  expected: v.string(),
  status: v.picklist(['running', 'delayed', 'terminating', 'cancelled']),
});

export const arrivalReportSchema = v.object({
  arrivals: v.array(arrivalSchema),
  /** When TfL made the predictions, if the response says. */
  predictedAtMs: v.optional(v.number()),
});

export type Arrival = Readonly<v.InferOutput<typeof arrivalSchema>>;

export type ArrivalReport = Readonly<v.InferOutput<typeof arrivalReportSchema>>;

/** TfL's caches can serve older predictions after newer ones. */
export function isOlderReport(
  report: ArrivalReport,
  otherReport: ArrivalReport
): boolean {
  return (
    (report.predictedAtMs ?? Infinity) <
    (otherReport.predictedAtMs ?? -Infinity)
  );
}
