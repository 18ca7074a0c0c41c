/**
 * Names a node of one station: "street", "platform 2", "platform 2 circle", or the end of an area's
 * StationPoints.csv id, such as "DisEB-1".
 */
export type NodeName = string;

export interface GraphCorrection {
  readonly stationId: string;
  readonly evidence: string;
  /** Paths to delete, in both directions. */
  readonly remove?: readonly (readonly [NodeName, NodeName])[];
  /** Paths of `nodes` that end at `from` and must end at `to`. */
  readonly reattach?: readonly {
    readonly nodes: readonly NodeName[];
    readonly from: NodeName;
    readonly to: NodeName;
  }[];
  /** Lift landings that must not be used, by lift id. */
  readonly removeLandings?: Readonly<Record<string, readonly NodeName[]>>;
}

const LIVERPOOL_STREET_TERMINUS_PLATFORMS = [
  'platform 1 weaver',
  'platform 2 weaver',
  'platform 3 weaver',
  'platform 4 weaver',
  'platform 5 weaver',
  ...[6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17].map(
    (number) => `platform ${number}`
  ),
];

/** Model-labelled. The compiler rejects a correction that adds access. */
export const GRAPH_CORRECTIONS: readonly GraphCorrection[] = [
  {
    stationId: '940GZZLUFBY',
    evidence:
      'A Lift 1 outage denies the eastbound platform, and the lower landing of Lift 1 leads nowhere.',
    remove: [['platform 1', 'platform 2']],
    reattach: [{ nodes: ['platform 2'], from: 'DisWB-2', to: 'DisEB-1' }],
  },
  {
    stationId: '940GZZLUEHM',
    evidence:
      'A Lift 2 outage denies the eastbound platform. The source joins each platform to the area of the opposite direction.',
    reattach: [
      { nodes: ['platform 1'], from: 'DisEB-2', to: 'DisWB-1' },
      { nodes: ['platform 2'], from: 'DisWB-1', to: 'DisEB-2' },
    ],
  },
  {
    stationId: 'HUBHRW',
    evidence:
      'A Lift 2 outage denies platforms 2 and 3. The source joins platform 2 to the island of platforms 4 and 5.',
    remove: [['platform 2', 'RPLAN-6']],
  },
  {
    stationId: 'HUBWMB',
    evidence:
      'A Lift 2 outage denies the southbound platform. The source reaches it across platform 3 from another island.',
    remove: [['platform 3', 'RPLAN-5']],
  },
  {
    stationId: 'HUBSRA',
    evidence:
      'A Lift 12 outage denies platforms 1 and 2 while Lift 9 is not reported out.',
    removeLandings: { 'HUBSRA-Lift-9': ['RPL-O-9', 'RPL-N-12'] },
  },
  {
    stationId: 'HUBGNW',
    evidence:
      'A Lift 1 outage denies trains towards Canary Wharf and names no other entrance.',
    remove: [
      ['GREEN-4', 'DLR E-8'],
      ['GREEN-4', 'RPL-W-9'],
    ],
  },
  {
    stationId: '940GZZDLRVC',
    evidence:
      'A Lift 1 outage denies trains towards Beckton. A Lift 2 outage leaves them reachable from Victoria Dock Road.',
    remove: [
      ['VICTO-1', 'platform 1'],
      ['VICTO-1', 'DLR-E-2'],
    ],
    reattach: [
      { nodes: ['street'], from: 'platform 1', to: 'VICTO-1' },
      { nodes: ['street'], from: 'platform 2', to: 'SEA-4' },
    ],
  },
  {
    stationId: '910GROMFORD',
    evidence:
      'A Lift 2 outage leaves only a ramp to platforms 3 and 4. The source joins the street directly to platforms two levels above it.',
    remove: [
      ['street', 'platform 1'],
      ['platform 1', 'platform 5'],
      ['platform 4', 'platform 5'],
    ],
    reattach: [
      { nodes: ['street'], from: 'platform 2', to: 'EntS-8' },
      { nodes: ['street'], from: 'platform 3', to: 'EntM-3' },
      { nodes: ['platform 1'], from: 'platform 4', to: 'RPL-1-2' },
      { nodes: ['platform 4'], from: 'street', to: 'RPL-3-5' },
      { nodes: ['platform 5'], from: 'street', to: 'RPL-5-6' },
    ],
  },
  {
    stationId: 'HUBLST',
    evidence:
      'A Lift 1 outage separates the main-line concourse from the ticket hall and the eastbound Circle platform, which the Broadgate entrance still reaches. The source swaps the concourse and the ticket hall.',
    remove: [['platform 1 circle', 'Bus-10']],
    reattach: [
      { nodes: ['platform 1 circle'], from: 'RPL-11', to: 'HamEB-4' },
      {
        nodes: ['street', ...LIVERPOOL_STREET_TERMINUS_PLATFORMS],
        from: 'BookH-1',
        to: 'RPL-11',
      },
    ],
  },
  {
    stationId: 'HUBWIM',
    evidence:
      'A Lift 1 outage denies platforms 1 to 4. The source joins platform 1, one level down, directly to the street.',
    remove: [['platform 1', 'street']],
  },
  {
    stationId: 'HUBPAD',
    evidence:
      'Audit: the eastbound Circle platform, two levels down, is entered by Lift 2 but left by a level path to the street.',
    reattach: [{ nodes: ['platform 2 circle'], from: 'street', to: 'DisEB-3' }],
  },

  {
    stationId: 'HUBZFD',
    evidence:
      'Audit: the Thameslink platforms, two levels down and served by lifts, are joined directly to the street.',
    remove: [
      ['street', 'platform 3'],
      ['street', 'platform 4'],
    ],
  },
  ...['910GSACTON', '940GZZLUSWF', 'HUBCFO'].map(
    (stationId): GraphCorrection => ({
      stationId,
      evidence:
        'Audit: each platform has its own entrance and the change is by the street, but the source joins the platforms.',
      remove: [['platform 1', 'platform 2']],
    })
  ),
];

/**
 * Lifts that the source lists once for each of two stations. Evidence: both ids
 * have the same landings, and a Farringdon Lift 8 outage names a Barbican platform.
 */
export const SHARED_LIFT_IDS: readonly (readonly [string, string])[] = [
  ['HUBZFD-Lift-7', '940GZZLUBBN-Lift-7'],
  ['HUBZFD-Lift-8', '940GZZLUBBN-Lift-9'],
];
