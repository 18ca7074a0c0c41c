import * as v from 'valibot';

import { TAB_NAMES } from '@/core/navigation/routes';

const flagSchema = v.fallback(v.boolean(), false);

const settingsSchema = v.object({
  startTab: v.fallback(v.picklist(TAB_NAMES), 'dashboard'),
  stepFreeDefault: flagSchema,
  lastPlanStepFree: flagSchema,
  lastPlanAccessLevel: v.fallback(
    v.picklist(['platform', 'train']),
    'platform'
  ),
  plainBoardFont: flagSchema,
});

export type Settings = Readonly<v.InferOutput<typeof settingsSchema>>;

/** A field that is missing or invalid takes its default. The other fields are kept. */
export function parseSettings(storedValue: unknown): Settings {
  return v.parse(
    settingsSchema,
    v.is(v.object({}), storedValue) ? storedValue : {}
  );
}
