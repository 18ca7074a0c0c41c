import type { Line } from '@/features/network/domain/line';
import type { Direction } from '@/features/network/domain/station';

export interface LineDefinition extends Pick<
  Line,
  'id' | 'name' | 'mode' | 'colour'
> {
  /** The timetable code or operator name that marks the line in the stop structure. */
  readonly serviceKey: string;
  /** The platform directions that TfL's route sequences call "outbound". */
  readonly outboundDirections: readonly Direction[];
}

const NORTH_EAST: readonly Direction[] = ['northbound', 'eastbound'];
const SOUTH_EAST: readonly Direction[] = ['southbound', 'eastbound'];
const NORTH_WEST: readonly Direction[] = ['northbound', 'westbound'];
const SOUTH_WEST: readonly Direction[] = ['southbound', 'westbound'];

const OVERGROUND = 'London Overground';

const LINE_ROWS = [
  ['bakerloo', 'Bakerloo', 'tube', '#B26300', '01BAK', NORTH_EAST],
  ['central', 'Central', 'tube', '#DC241F', '01CEN', NORTH_EAST],
  ['circle', 'Circle', 'tube', '#FFC80A', '01CIR', NORTH_EAST],
  ['district', 'District', 'tube', '#007D32', '01DIS', NORTH_EAST],
  [
    'hammersmith-city',
    'Hammersmith & City',
    'tube',
    '#F589A6',
    '01HAM',
    NORTH_EAST,
  ],
  ['jubilee', 'Jubilee', 'tube', '#838D93', '01JUB', SOUTH_EAST],
  ['metropolitan', 'Metropolitan', 'tube', '#9B0058', '01MET', SOUTH_EAST],
  ['northern', 'Northern', 'tube', '#000000', '01NTN', NORTH_EAST],
  ['piccadilly', 'Piccadilly', 'tube', '#0019A8', '01PIC', NORTH_EAST],
  ['victoria', 'Victoria', 'tube', '#039BE5', '01VIC', NORTH_EAST],
  ['waterloo-city', 'Waterloo & City', 'tube', '#76D0BD', '01WAC', NORTH_EAST],
  [
    'elizabeth',
    'Elizabeth',
    'elizabeth',
    '#60399E',
    'Elizabeth line',
    SOUTH_WEST,
  ],
  ['dlr', 'DLR', 'dlr', '#00AFAD', '25DLR', SOUTH_EAST],
  ['liberty', 'Liberty', 'overground', '#5D6061', OVERGROUND, NORTH_EAST],
  ['lioness', 'Lioness', 'overground', '#FAA61A', OVERGROUND, NORTH_WEST],
  ['mildmay', 'Mildmay', 'overground', '#0077AD', OVERGROUND, SOUTH_WEST],
  [
    'suffragette',
    'Suffragette',
    'overground',
    '#5BBD72',
    OVERGROUND,
    NORTH_EAST,
  ],
  ['weaver', 'Weaver', 'overground', '#823A62', OVERGROUND, NORTH_EAST],
  ['windrush', 'Windrush', 'overground', '#ED1B00', OVERGROUND, SOUTH_WEST],
] as const;

export const LINE_DEFINITIONS: readonly LineDefinition[] = LINE_ROWS.map(
  ([id, name, mode, colour, serviceKey, outboundDirections]) => ({
    id,
    name,
    mode,
    colour,
    serviceKey,
    outboundDirections,
  })
);

/** Returns the definitions of `lineIds` in display order, ignoring other operators. */
export function findLineDefinitions(
  lineIds: readonly string[]
): LineDefinition[] {
  return LINE_DEFINITIONS.filter((line) => lineIds.includes(line.id));
}
