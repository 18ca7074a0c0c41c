// Exceptions to the rule that a hop uses the platforms that face its direction.
// Model-labelled from the DirectionTowards column of PlatformServices.csv and
// from the platforms in a network-wide arrivals response of 2026-11-13.

export interface JunctionPlatforms {
  readonly platformNumbers: readonly string[];
  /** Stop ids from which trains arrive at these platforms. */
  readonly from: readonly string[];
  /** Stop ids to which trains leave from these platforms. */
  readonly to: readonly string[];
}

/** Stations where branches in one direction use different platforms, by stop id. */
export const JUNCTION_PLATFORMS: Readonly<
  Record<string, readonly JunctionPlatforms[]>
> = {
  '940GZZLUERC': [
    { platformNumbers: ['1'], from: ['940GZZLUPAH'], to: ['940GZZLUBST'] },
    { platformNumbers: ['2', '3'], from: ['940GZZLUPAC'], to: ['940GZZLUPAC'] },
    { platformNumbers: ['4'], from: ['940GZZLUBST'], to: ['940GZZLUPAH'] },
  ],
  '940GZZLUEUS': [
    { platformNumbers: ['1'], from: ['940GZZLUWRR'], to: ['940GZZLUMTC'] },
    { platformNumbers: ['2'], from: ['940GZZLUMTC'], to: ['940GZZLUWRR'] },
    { platformNumbers: ['3'], from: ['940GZZLUKSX'], to: ['940GZZLUCTN'] },
    { platformNumbers: ['6'], from: ['940GZZLUCTN'], to: ['940GZZLUKSX'] },
  ],
  '940GZZDLPOP': [
    { platformNumbers: ['1'], from: ['940GZZDLWFE'], to: ['940GZZDLBLA'] },
    { platformNumbers: ['2'], from: ['940GZZDLWIQ'], to: ['940GZZDLALL'] },
    { platformNumbers: ['3'], from: ['940GZZDLALL'], to: ['940GZZDLWIQ'] },
    { platformNumbers: ['4'], from: ['940GZZDLBLA'], to: ['940GZZDLWFE'] },
  ],
  '940GZZDLCGT': [
    { platformNumbers: ['1'], from: ['940GZZDLSTL'], to: ['940GZZDLWSV'] },
    { platformNumbers: ['2'], from: ['940GZZDLWSV'], to: ['940GZZDLSTL'] },
    {
      platformNumbers: ['3'],
      from: ['940GZZDLEIN'],
      to: ['940GZZDLWSV', '940GZZDLRVC'],
    },
    {
      platformNumbers: ['4'],
      from: ['940GZZDLWSV', '940GZZDLRVC'],
      to: ['940GZZDLEIN'],
    },
  ],
  '940GZZDLSTD': [
    {
      platformNumbers: ['4A', '4B'],
      from: ['940GZZDLPUD'],
      to: ['940GZZDLPUD'],
    },
    { platformNumbers: ['16'], from: ['940GZZDLSHS'], to: ['940GZZDLSIT'] },
    { platformNumbers: ['17'], from: ['940GZZDLSIT'], to: ['940GZZDLSHS'] },
  ],
  '940GZZDLWIQ': [
    { platformNumbers: ['3'], from: ['940GZZDLCAN'], to: ['940GZZDLPOP'] },
    { platformNumbers: ['4'], from: ['940GZZDLCAN'], to: ['940GZZDLWFE'] },
  ],
};

/** The platforms in normal use where TfL also lists fast or bay platforms, by line and station id. */
export const USUAL_PLATFORM_NUMBERS: Readonly<
  Record<string, Readonly<Record<string, readonly string[]>>>
> = {
  elizabeth: {
    '910GBRTWOOD': ['3', '4'],
    '910GCHDWLHT': ['3', '4'],
    '910GFRSTGT': ['1', '2'],
    '910GGIDEAPK': ['3', '4'],
    '910GGODMAYS': ['3', '4'],
    '910GHAYESAH': ['3', '4'],
    '910GHRLDWOD': ['3', '4'],
    '910GILFORD': ['3', '4'],
    '910GIVER': ['3', '4'],
    '910GLANGLEY': ['3', '4'],
    '910GMANRPK': ['1', '2'],
    '910GMDNHEAD': ['3', '4', '5'],
    '910GMRYLAND': ['1', '2'],
    '910GROMFORD': ['4', '5'],
    '910GSLOUGH': ['4', '5'],
    '910GSTHALL': ['3', '4'],
    '910GSVNKNGS': ['3', '4'],
    '910GTAPLOW': ['3', '4'],
    '910GTWYFORD': ['3', '4'],
    '910GWDRYTON': ['3', '4'],
    HUBEAL: ['3', '4'],
  },
  lioness: { HUBWIJ: ['1', '3'] },
  mildmay: { HUBWIJ: ['4', '5'] },
  windrush: { HUBNWD: ['1', '5'] },
};

/** Stops where outbound trains head west, against the rest of their line. */
export const REVERSED_STOP_IDS: Readonly<Record<string, readonly string[]>> = {
  dlr: ['940GZZDLPUD'],
  circle: [
    '940GZZLUTWH',
    '940GZZLUMMT',
    '940GZZLUCST',
    '940GZZLUMSH',
    '940GZZLUBKF',
    '940GZZLUTMP',
    '940GZZLUEMB',
    '940GZZLUWSM',
    '940GZZLUSJP',
    '940GZZLUVIC',
    '940GZZLUSSQ',
    '940GZZLUSKS',
    '940GZZLUGTR',
  ],
};

/** Stops that a route sequence lists although the line has no public platform there. */
export const NON_STOPPING_STOP_IDS: Readonly<
  Record<string, readonly string[]>
> = {
  metropolitan: ['940GZZLUWIG'],
};

/** Platforms whose DirectionTowards contradicts their own CardinalDirection. */
export const WRONG_DIRECTION_PLATFORM_IDS: readonly string[] = [
  'HUBBDS-Plat01-WB-central',
  'HUBBDS-Plat02-EB-central',
  '940GZZLUMED-Plat01-WB-central',
];

/** Platforms at which live arrivals show trains against the published direction. They get no direction. */
export const UNKNOWN_DIRECTION_PLATFORMS: Readonly<
  Record<string, readonly string[]>
> = {
  '910GWHMDSTD': ['1', '2'],
  HUBBKG: ['1'],
};
