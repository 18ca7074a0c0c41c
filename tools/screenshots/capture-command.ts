import { parseArgs } from 'node:util';

import type { Page } from 'playwright-core';

import { MAX_HEADER_TITLE_SCALE, TYPOGRAPHY } from '@/core/theme/tokens';

import { PHONE_SIZE, type Preview, startPreview } from '../preview/preview';
import { openShot } from './open-shot';
import { type Shot, SHOTS } from './shots';

const SMALL_PHONE_SIZE = { width: 320, height: 640 };
const TALL_HEIGHT = 2900;
const WORKER_COUNT = 3;

const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', size: PHONE_SIZE, textScale: 1 },
  { name: 'dark-390', colorScheme: 'dark', size: PHONE_SIZE, textScale: 1 },
  {
    name: 'light-320',
    colorScheme: 'light',
    size: SMALL_PHONE_SIZE,
    textScale: 1,
  },
  {
    name: 'dark-320',
    colorScheme: 'dark',
    size: SMALL_PHONE_SIZE,
    textScale: 1,
  },
  { name: 'large-text', colorScheme: 'light', size: PHONE_SIZE, textScale: 2 },
] as const;

/** Tab labels and pins are left out, because they fit themselves on a phone. */
function getScaleRules(selector: string, scale: number): string[] {
  return Object.entries(TYPOGRAPHY)
    .filter(([variant]) => variant !== 'tab' && variant !== 'pin')
    .map(
      ([, { fontSize, lineHeight }]) =>
        `${selector}[style*="font-size: ${fontSize}px"] { font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important; }`
    );
}

/** Imitates the system text size. */
async function scaleText(page: Page, scale: number): Promise<void> {
  const rules = [
    ...getScaleRules('', scale),
    ...getScaleRules(
      '[data-testid="header-title"]',
      Math.min(scale, MAX_HEADER_TITLE_SCALE)
    ),
  ];
  await page.addInitScript((css) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(css);
    document.adoptedStyleSheets = [sheet];
  }, rules.join('\n'));
}

async function captureShot(
  preview: Preview,
  shot: Shot,
  { name, colorScheme, size: phoneSize, textScale }: (typeof VARIANTS)[number]
): Promise<void> {
  const size = shot.isTall ? { ...phoneSize, height: TALL_HEIGHT } : phoneSize;
  const page = await preview.createPage({
    size,
    colorScheme,
    deviceScaleFactor: 2,
  });
  if (textScale !== 1) await scaleText(page, textScale);
  try {
    await openShot(page, shot);
    await page.screenshot({
      path: `dist/screenshots/${name}/${shot.name}.png`,
      clip: { x: 0, y: 0, ...size },
    });
  } catch (error) {
    console.error(`Cannot capture ${name}/${shot.name}: ${String(error)}`);
    process.exitCode = 1;
  }
  await page.close();
}

async function captureShots(): Promise<void> {
  const { values } = parseArgs({
    options: { only: { type: 'string', default: '' } },
  });
  const jobs = VARIANTS.flatMap((variant) =>
    SHOTS.map((shot) => ({ variant, shot }))
  ).filter(({ variant, shot }) =>
    new RegExp(values.only).test(`${variant.name}/${shot.name}`)
  );
  const preview = await startPreview();
  // The workers share one iterator, so each job runs once.
  const queue = jobs.values();
  await Promise.all(
    Array.from({ length: WORKER_COUNT }, async () => {
      for (const { shot, variant } of queue)
        await captureShot(preview, shot, variant);
    })
  );
  await preview.close();
  console.log(`Captured ${jobs.length} screenshots in dist/screenshots`);
}

void captureShots();
