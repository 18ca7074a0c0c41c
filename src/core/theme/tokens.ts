import type { TextStyle } from 'react-native';

export const SPACE = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const RADIUS = {
  tag: 8,
  board: 12,
  button: 14,
  card: 18,
  sheet: 24,
  pill: 999,
} as const;

export const ICON_SIZE = { sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const MIN_TOUCH_TARGET = 48;

/** A title is already large, and above this scale a long word no longer fits on a line. */
export const MAX_HEADER_TITLE_SCALE = 1.5;

export const FONT = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  board: 'Doto_900Black',
} as const;

export const TYPOGRAPHY = {
  screenTitle: {
    fontFamily: FONT.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  cardTitle: {
    fontFamily: FONT.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  bodyStrong: { fontFamily: FONT.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  detailStrong: { fontFamily: FONT.semiBold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONT.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  sectionTitle: {
    fontFamily: FONT.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: FONT.semiBold, fontSize: 11, lineHeight: 16 },
  pin: { fontFamily: FONT.bold, fontSize: 12, lineHeight: 16 },
  board: {
    fontFamily: FONT.board,
    fontSize: 19,
    lineHeight: 26,
    letterSpacing: -0.6,
  },
  boardPlain: { fontFamily: FONT.semiBold, fontSize: 18, lineHeight: 26 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
