import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getRecordingTimeMs, readRecording } from '@tests/support/recordings';

import { createPage } from './create-page';

/** Opens the `live` scenario at a recording's time. Requests that do not match get an empty list. */
async function openLiveScenario(testContext, recordingPrefix, urlPart) {
  const page = await createPage(testContext, {
    time: getRecordingTimeMs(recordingPrefix),
    timezoneId: 'America/New_York',
  });
  await page.route('https://api.tfl.gov.uk/**', (route) =>
    route.fulfill({
      json: route.request().url().includes(urlPart)
        ? readRecording(recordingPrefix)
        : [],
    })
  );
  await page.goto('/?scenario=live');
  return page;
}

async function openStation(page, query, name) {
  await page.getByRole('button', { name: 'Search stations' }).tap();
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name }).tap();
}

describe(
  'the live scenario on recorded responses',
  {
    skip:
      !process.env.TFL_RECORDINGS_DIRECTORY &&
      'TFL_RECORDINGS_DIRECTORY is not set',
  },
  () => {
    const RECORDED_TRAIN = /^Circle line to Edgware Road, platform 2/;

    async function openKingsCross(testContext) {
      const page = await openLiveScenario(
        testContext,
        'arrivals/tube-kings-cross-2026-04-29',
        '940GZZLUKSX/Arrivals'
      );
      await openStation(page, 'kings cross', /^King's Cross/);
      return page;
    }

    it('leads from a search to the real boards', async (testContext) => {
      const page = await openKingsCross(testContext);

      await page.getByRole('button', { name: 'Arrivals' }).tap();

      assert.match(
        await page.getByLabel(RECORDED_TRAIN).first().innerText(),
        /4 min/
      );
    });

    it('puts the boards of a saved station on the Dashboard', async (testContext) => {
      const page = await openKingsCross(testContext);

      await page.getByRole('button', { name: /^Save/ }).tap();
      await page.getByRole('tab', { name: 'Dashboard' }).tap();

      assert.match(
        await page.getByLabel(RECORDED_TRAIN).first().innerText(),
        /4 min/
      );
    });

    it('shows the lift outage at Canada Water', async (testContext) => {
      const page = await openLiveScenario(
        testContext,
        'lifts/2026-10-20',
        'Disruptions/Lifts'
      );

      await openStation(page, 'canada water', /^Canada Water/);

      assert.match(await page.getByLabel(/^Lift 4,/).innerText(), /Out/);
      assert.match(
        await page.getByLabel(/^Lift message/).innerText(),
        /lift replacement work/
      );
    });
  }
);
