import { getContrastRatio } from '@/core/theme/contrast';
import type { Palette } from '@/core/theme/palette';

import type { Line } from '../domain/line';

const MIN_GRAPHIC_CONTRAST = 3;

/** Returns the line's own colour where that needs no outline. */
export function getOutlineColour(line: Line, palette: Palette): string {
  return getContrastRatio(line.colour, palette.card) < MIN_GRAPHIC_CONTRAST
    ? palette.secondaryText
    : line.colour;
}
