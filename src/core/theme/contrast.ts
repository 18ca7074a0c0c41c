import { INK, WHITE } from './palette';

function getLinearChannel(hexColour: string, offset: number): number {
  const value = parseInt(hexColour.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColour: string): number {
  return (
    0.2126 * getLinearChannel(hexColour, 1) +
    0.7152 * getLinearChannel(hexColour, 3) +
    0.0722 * getLinearChannel(hexColour, 5)
  );
}

/** Returns the WCAG contrast ratio of two "#RRGGBB" colours. */
export function getContrastRatio(colourA: string, colourB: string): number {
  const ratio = (getLuminance(colourA) + 0.05) / (getLuminance(colourB) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export const MIN_TEXT_CONTRAST = 4.5;

/** Returns a text colour that is readable on any `background`. */
export function getReadableColour(background: string): string {
  return (
    [WHITE, INK].find(
      (colour) => getContrastRatio(colour, background) >= MIN_TEXT_CONTRAST
    ) ?? '#000000'
  );
}
