/** Other names that people type, by station id. Model-labelled. */
export const STATION_ALIASES: Readonly<Record<string, readonly string[]>> = {
  '940GZZBPSUST': ['Battersea'],
  '940GZZLUASL': ['Emirates Stadium'],
  '940GZZLUNGW': ['The O2', 'O2 Arena'],
  '940GZZLUSKS': ['South Ken'],
  '940GZZLUTWH': ['Tower of London'],
  '940GZZLUWYP': ['Wembley Stadium'],
  HUBCUS: ['Custom House', 'ExCeL'],
  HUBCUT: ['Cutty Sark'],
  HUBH13: [
    'Heathrow',
    'Heathrow Airport',
    'Heathrow Central',
    'Heathrow T2',
    'Heathrow T3',
    'Heathrow Terminal 2',
    'Heathrow Terminal 3',
    'LHR',
  ],
  HUBHHY: ['Highbury'],
  HUBHX4: ['Heathrow T4', 'Heathrow Airport Terminal 4'],
  HUBHX5: ['Heathrow T5', 'Heathrow Airport Terminal 5'],
  HUBKGX: ["King's Cross", 'St Pancras', 'St Pancras International', 'KX'],
  HUBKPA: ['Olympia'],
  HUBLCY: ['City Airport', 'LCY'],
  HUBSRA: ['Olympic Park'],
  HUBTCR: ['TCR'],
};

/** Stop ids in the route sequences that PlatformServices.csv lists under another id. */
export const STOP_ID_ALIASES: Readonly<Record<string, string>> = {
  '910GBUSHYDC': '910GBUSHEY',
  '910GCLPHMJC': '910GCLPHMJ1',
  '910GWATFJDC': '910GWATFDJ',
};
