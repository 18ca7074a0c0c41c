import type { Page } from 'playwright-core';

import { SECOND_MS } from '@/core/time/durations';

import type { Shot } from './shots';

const SETTLE_MS = 600;

/** Loads a shot's screen and performs its steps. */
export async function openShot(
  page: Page,
  { path, scenario = 'default', query, taps = [], elapsedSeconds }: Shot
): Promise<void> {
  await page.goto(
    `${path}${path.includes('?') ? '&' : '?'}scenario=${scenario}`
  );
  await page
    .locator('[role=tablist], [role=heading]')
    .first()
    .waitFor({ state: 'attached' });
  if (query) await page.getByRole('searchbox').fill(query);
  for (const label of taps)
    await page.locator(`[aria-label^="${label}"]:visible`).first().click();
  await page.waitForTimeout(SETTLE_MS);
  if (elapsedSeconds) {
    // The first step lets a scenario's own timers fire before the clock jumps.
    await page.clock.runFor(4 * SECOND_MS);
    await page.clock.fastForward(elapsedSeconds * SECOND_MS);
    await page.waitForTimeout(SETTLE_MS);
  }
}
