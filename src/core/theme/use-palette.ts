import { createContext, use } from 'react';

import { LIGHT_PALETTE, type Palette } from './palette';

/** The app provides the system's palette. A board provides the dark one to its content. */
export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}
