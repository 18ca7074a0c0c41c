import * as v from 'valibot';

export const stationNoticeSchema = v.object({
  stationId: v.string(),
  /** The station's stops for which TfL posted the notice. */
  stopIds: v.array(v.string()),
  message: v.string(),
  isClosure: v.boolean(),
  /** Permanent advice, which is shown but removes no access. */
  isStanding: v.boolean(),
  period: v.object({ from: v.string(), to: v.optional(v.string()) }),
});

export type StationNotice = Readonly<v.InferOutput<typeof stationNoticeSchema>>;
