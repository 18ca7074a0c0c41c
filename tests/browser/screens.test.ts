import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { openShot } from '../../tools/screenshots/open-shot';
import { SHOTS } from '../../tools/screenshots/shots';
import { createPage } from './create-page';

const CONTROL_SELECTOR = [
  'button',
  'link',
  'tab',
  'radio',
  'checkbox',
  'switch',
  'searchbox',
]
  .map((role) => `[role=${role}]:visible`)
  .join();

function findFaultyControls(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll((controls) =>
    controls
      .filter(
        (control) =>
          !control.closest('[aria-hidden=true]') &&
          !control.textContent.startsWith('Simulated data')
      )
      .filter(
        (control) =>
          !control.ariaLabel ||
          Math.min(control.offsetWidth, control.offsetHeight) < 48
      )
      .map((control) => control.ariaLabel ?? control.textContent)
  );
}

describe(
  'on a 320-point screen, every control has a label and a 48-point target',
  { concurrency: 2 },
  () => {
    for (const shot of SHOTS.filter(({ name }) => !name.startsWith('strip-'))) {
      it(shot.name, async (testContext) => {
        const page = await createPage(testContext, {
          size: { width: 320, height: 640 },
        });

        await openShot(page, shot);

        assert.deepEqual(await findFaultyControls(page), []);
      });
    }
  }
);
