import { AMBER, LIGHT_PALETTE } from '@/core/theme/palette';

import { launchChromium } from '../preview/chromium';

const ICON_SIZE = 1024;

const DOT_ROWS = [
  '..#.....#..',
  '.###....#..',
  '#####...#..',
  '..#.....#..',
  '..#.....#..',
  '..#.....#..',
  '..#...#####',
  '..#....###.',
  '..#.....#..',
];

// The mark is smaller and transparent, to fit the safe zone of Android's adaptive icon.
const IMAGES = [
  { path: 'assets/icon.png', dotPitch: 68, isOpaque: true },
  { path: 'assets/mark.png', dotPitch: 46, isOpaque: false },
];

function createSvg({ dotPitch, isOpaque }: (typeof IMAGES)[number]): string {
  const dots = DOT_ROWS.flatMap((row, rowIndex) =>
    [...row].map((cell, columnIndex) => {
      const x = ICON_SIZE / 2 + (columnIndex - (row.length - 1) / 2) * dotPitch;
      const y =
        ICON_SIZE / 2 + (rowIndex - (DOT_ROWS.length - 1) / 2) * dotPitch;
      const unlitOpacity = isOpaque ? 0.1 : 0;
      return `<circle cx="${x}" cy="${y}" r="${dotPitch * 0.44}" fill="${AMBER}" opacity="${cell === '#' ? 1 : unlitOpacity}"/>`;
    })
  );
  const background = isOpaque ? LIGHT_PALETTE.board.background : 'none';
  return `<svg width="${ICON_SIZE}" height="${ICON_SIZE}" style="background:${background}">${dots.join('')}</svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setContent(createSvg(image));
    await page
      .locator('svg')
      .screenshot({ path: image.path, omitBackground: !image.isOpaque });
  }
  await browser.close();
}

void renderIcons();
