export type Tone = 'success' | 'warning' | 'error' | 'info' | 'neutral';

export interface ColourPair {
  readonly foreground: string;
  readonly background: string;
}

export interface Palette {
  readonly isDark: boolean;
  readonly background: string;
  readonly card: string;
  readonly divider: string;
  readonly text: string;
  readonly secondaryText: string;
  /** The tint of a blurred panel. */
  readonly panel: string;
  readonly shadow: string;
  readonly primary: ColourPair;
  readonly alert: ColourPair;
  readonly board: ColourPair & { readonly border: string };
  readonly tones: Readonly<Record<Tone, ColourPair>>;
  readonly map: {
    readonly land: string;
    readonly water: string;
    readonly road: string;
  };
}

export const WHITE = '#FFFFFF';
export const INK = '#17171C';
export const AMBER = '#FFB81F';

const BOARD_BLACK = '#0B0B0D';

/** Pins have the same colours in both themes. */
export const PIN_COLOUR_PAIRS = {
  green: { foreground: WHITE, background: '#14733A' },
  amber: { foreground: INK, background: AMBER },
  red: { foreground: WHITE, background: '#C2211B' },
  grey: { foreground: WHITE, background: '#6E6A62' },
} as const satisfies Record<string, ColourPair>;

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: '#F6F2E9',
  card: WHITE,
  divider: '#E6E0D3',
  text: INK,
  secondaryText: '#5F5B53',
  panel: '#FFFFFFE6',
  shadow: '0 2px 10px #17171C24',
  primary: { foreground: AMBER, background: INK },
  alert: { foreground: WHITE, background: '#B3201A' },
  board: { foreground: AMBER, background: BOARD_BLACK, border: BOARD_BLACK },
  tones: {
    success: { foreground: '#14733A', background: '#E1F2E5' },
    warning: { foreground: '#8A5300', background: '#FFEFC7' },
    error: { foreground: '#B3201A', background: '#FDE4E1' },
    info: { foreground: '#0B57C2', background: '#E3EDFC' },
    neutral: { foreground: '#55524B', background: '#EDE8DC' },
  },
  map: { land: '#EDE9DF', water: '#BBD8E8', road: '#F8F5EE' },
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  background: '#141417',
  card: '#212126',
  divider: '#34343B',
  text: '#F5F1E8',
  secondaryText: '#ABA79E',
  panel: '#212126EB',
  shadow: '0 2px 10px #00000080',
  primary: { foreground: INK, background: AMBER },
  alert: LIGHT_PALETTE.alert,
  board: { foreground: AMBER, background: BOARD_BLACK, border: '#34343B' },
  tones: {
    success: { foreground: '#6FD58F', background: '#17301F' },
    warning: { foreground: '#FFC453', background: '#3A2C0C' },
    error: { foreground: '#FF938A', background: '#421B18' },
    info: { foreground: '#8DB9FF', background: '#172A47' },
    neutral: { foreground: '#C4C0B7', background: '#303037' },
  },
  map: { land: '#1A1A1E', water: '#1C3342', road: '#26262C' },
};
