import { formatCount } from '../formatting';

export const toilets = {
  title: 'Toilet Finder',
  sectionTitle: 'Toilets',
  none: 'TfL lists no toilets at this station',
  findNearby: 'Find a station that has them',
  filters: {
    accessible: 'Accessible only',
    insideGates: 'Inside the gates',
    babyChange: 'Baby change',
  },
  summary: (count: number, isByDistance: boolean) =>
    `${formatCount(count, 'station')}, ${isByDistance ? 'nearest first' : 'A to Z'}`,
  sortByDistance: 'Sort by distance',
  sortedAlphabetically: 'Sorted A to Z',
  empty: {
    title: 'No toilets match',
    body: 'No single toilet meets all of these filters.',
  },
  kinds: {
    male: 'men’s',
    female: 'women’s',
    allGenders: 'all genders',
    babyChanging: 'baby changing room',
    changingPlaces: 'Changing Places',
  },
  accessible: (kinds: string) => `Accessible, ${kinds}`,
  gates: {
    yes: 'Inside the gates',
    no: 'Outside the gates',
    unknown: 'Side of the gates unknown',
  },
  radarKey: {
    yes: 'RADAR key needed',
    no: 'No RADAR key needed',
    unknown: 'May need a RADAR key',
  },
  fee: { yes: 'Fee charged', no: 'Free', unknown: 'Fee unknown' },
  babyChange: 'Baby change',
  askStaff: 'Ask staff to open it',
  hoursUnknown: 'Opening hours unknown',
  days: {
    daily: 'Open daily',
    mondayToFriday: 'Open Monday to Friday',
    mondayToSaturday: 'Open Monday to Saturday',
  },
  period: (from: string | undefined, to: string) =>
    from ? `${from} to ${to}` : `until ${to}`,
} as const;
