export interface InterchangeEndDefinition {
  /** Absent if none of the network's lines uses this end. */
  readonly stationId?: string;
  /** The stop that locates the end. */
  readonly stopId: string;
}

/**
 * Ends of out-of-station interchanges whose published name is not a unique
 * station name with an optional mode. Model-labelled.
 */
export const INTERCHANGE_ENDS: Readonly<
  Record<string, InterchangeEndDefinition>
> = {
  'Balham (National Rail)': { stopId: '910GBALHAM' },
  'Battersea Park': { stopId: '910GBATRSPK' },
  'Blackfriars (National Rail)': { stopId: '910GBLFR' },
  'Bowes Park': { stopId: '910GBOWESPK' },
  'Brixton (National Rail)': { stopId: '910GBRIXTON' },
  'Cannon Street (National Rail)': { stopId: '910GCANONST' },
  'Charing Cross (National Rail)': { stopId: '910GCHRX' },
  'Edgware Road (Bakerloo)': {
    stationId: '940GZZLUERB',
    stopId: '940GZZLUERB',
  },
  'Edgware Road (Circle & H&C)': {
    stationId: '940GZZLUERC',
    stopId: '940GZZLUERC',
  },
  'Elephant & Castle (National Rail)': { stopId: '910GELPHNAC' },
  'Euston (National Rail)': { stationId: 'HUBEUS', stopId: '910GEUSTON' },
  'Fenchurch Street (National Rail)': { stopId: '910GFENCHRS' },
  'Finsbury Park (National Rail)': { stopId: '910GFNPK' },
  'Hammersmith (Circle & H&C)': { stationId: 'HUBHMS', stopId: '940GZZLUHSC' },
  'Hammersmith (District & Piccadilly)': {
    stationId: 'HUBHMS',
    stopId: '940GZZLUHSD',
  },
  Harringay: { stopId: '910GHRGY' },
  "King's Cross (National Rail)": { stopId: '910GKNGX' },
  'Lewisham (National Rail)': { stopId: '910GLEWISHM' },
  'Limehouse (National Rail)': { stopId: '910GLIMHSE' },
  'Liverpool Street (National Rail)': {
    stationId: 'HUBLST',
    stopId: '910GLIVST',
  },
  'London Bridge (National Rail)': { stopId: '910GLNDNBDC' },
  'Marylebone (National Rail)': { stopId: '910GMARYLBN' },
  'Paddington (Elizabeth line)': { stationId: 'HUBPAD', stopId: '910GPADTLL' },
  'Paddington (National Rail)': { stationId: 'HUBPAD', stopId: '910GPADTON' },
  'Penge East': { stopId: '910GPNGEE' },
  Putney: { stopId: '910GPUTNEY' },
  'Queenstown Road': { stopId: '910GQTRDBAT' },
  'St Pancras International': { stopId: '910GSTPADOM' },
  'Sudbury Hill Harrow': { stopId: '910GSDBRYHH' },
  'Tottenham Hale (National Rail)': { stopId: '910GTTNHMHL' },
  'Vauxhall (National Rail)': { stopId: '910GVAUXHLM' },
  'Victoria (District & Circle)': {
    stationId: 'HUBVIC',
    stopId: '940GZZLUVIC',
  },
  'Victoria (National Rail)': { stopId: '910GVICTRIC' },
  'Victoria (Victoria line)': { stationId: 'HUBVIC', stopId: '940GZZLUVIC' },
  'Waterloo (National Rail)': { stopId: '910GWATRLMN' },
  'Waterloo East (National Rail)': { stopId: '910GWLOE' },
  'West Hampstead (Thameslink)': { stopId: '910GWHMPSTM' },
  'Woolwich Arsenal (National Rail)': { stopId: '910GWOLWCHA' },
};

/** Ends that are paired only with other stations outside the network. */
export const UNRELATED_INTERCHANGE_ENDS: readonly string[] = [
  'Bromley North',
  'Bromley South',
  'Catford',
  'Catford Bridge',
  'Clock House',
  'Kent House',
  'Southend Central',
  'Southend Victoria',
  'Stevenage',
  'Upper Warlingham',
  'Welwyn Garden City',
  'Whyteleafe',
];
