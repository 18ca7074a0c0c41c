import assert from 'node:assert/strict';
import { it } from 'node:test';

import { createPage } from './create-page';

async function getCentre(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragMouse(page, start, { dx = 0, dy = 0, holdMs = 0 }) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(start.x + dx, start.y + dy, { steps: 20 });
  await page.waitForTimeout(holdMs);
  await page.mouse.up();
}

async function openDashboard(testContext) {
  const page = await createPage(testContext);
  await page.goto('/dashboard?scenario=five-favourites');
  await page.getByText('Walthamstow Central').first().waitFor();
  return page;
}

it('keeps a saved station after a reload', async (testContext) => {
  const page = await createPage(testContext);
  await page.goto('/stations/HUBVXH');
  await page.getByRole('button', { name: 'Save Vauxhall' }).tap();

  await page.goto('/');

  assert.match(
    await page.getByRole('button', { name: /^Vauxhall/ }).innerText(),
    /Step-free/
  );
});

it('removes a card with a swipe', async (testContext) => {
  const page = await openDashboard(testContext);
  const card = page.getByRole('button', { name: /^District line/ });

  await dragMouse(page, await getCentre(card), { dx: -180 });

  await page.getByText('District removed').waitFor();
  assert.equal(await card.count(), 0);
});

it('reorders cards with a long press and a drag', async (testContext) => {
  const page = await openDashboard(testContext);
  const lineCards = page.getByRole('button', {
    name: /^(District|Elizabeth) line/,
  });

  await dragMouse(page, await getCentre(lineCards.first()), {
    dy: 90,
    holdMs: 800,
  });
  await page.waitForTimeout(1500);

  assert.match(await lineCards.first().innerText(), /^Elizabeth/);
});

it('pans the map with a drag', async (testContext) => {
  const page = await createPage(testContext);
  await page.goto('/map');
  await page.getByRole('checkbox', { name: 'Lifts out' }).tap();
  const pin = page.getByRole('button', { name: /^Canada Water/ });
  const start = await getCentre(pin);

  await dragMouse(page, { x: 250, y: 560 }, { dx: -120 });

  assert.ok((await getCentre(pin)).x < start.x - 60);
});

it('returns to the first screen of a tab when the tab is tapped again', async (testContext) => {
  const page = await createPage(testContext);
  await page.goto('/stations/HUBVXH');

  await page.getByRole('tab', { name: 'Dashboard' }).tap();

  await page.getByText('Save a station or line').waitFor();
  assert.equal(new URL(page.url()).pathname, '/dashboard');
});

it('switches scenario from the control', async (testContext) => {
  const page = await createPage(testContext);
  await page.goto('/');

  await page.getByText('Simulated data').tap();
  await page.getByRole('button', { name: /^five-favourites/ }).tap();

  assert.match(
    await page.getByRole('button', { name: /^District line/ }).innerText(),
    /Part closure/
  );
});
