import { network } from '@tests/support/network';

import { getContrastRatio, getReadableColour } from './contrast';
import {
  AMBER,
  DARK_PALETTE,
  LIGHT_PALETTE,
  PIN_COLOUR_PAIRS,
} from './palette';

function getTextPairs({
  text,
  secondaryText,
  background,
  card,
  divider,
  primary,
  alert,
  board,
  tones,
}) {
  const tonePairs = Object.values(tones);
  const surfaces = [
    background,
    card,
    divider,
    ...tonePairs.map((pair) => pair.background),
  ];
  return [
    ...[primary, alert, board, ...tonePairs].map((pair) => [
      pair.foreground,
      pair.background,
    ]),
    ...surfaces.flatMap((surface) => [
      [text, surface],
      [secondaryText, surface],
    ]),
    ...tonePairs.flatMap(({ foreground }) => [
      [foreground, card],
      [foreground, background],
    ]),
  ];
}

it('gives black on white the WCAG maximum', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

it.each([
  ['light theme', getTextPairs(LIGHT_PALETTE)],
  ['dark theme', getTextPairs(DARK_PALETTE)],
  ['toast', [[AMBER, DARK_PALETTE.divider]]],
  [
    'pins',
    Object.values(PIN_COLOUR_PAIRS).map((pair) => [
      pair.foreground,
      pair.background,
    ]),
  ],
  [
    'line tags',
    network.lines.map(({ colour }) => [getReadableColour(colour), colour]),
  ],
])(
  'has a contrast of at least 4.5 for every text pair of the %s',
  (_name, pairs) => {
    expect(
      pairs.filter(
        ([foreground, background]) =>
          getContrastRatio(foreground, background) < 4.5
      )
    ).toEqual([]);
  }
);
