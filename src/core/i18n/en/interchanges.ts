import { formatCount } from '../formatting';

export const interchanges = {
  title: 'Interchanges',
  summary: (count: number) =>
    `${formatCount(count, 'walk')} with no extra fare`,
  filterLabel: 'Filter by station',
  empty: {
    title: 'No interchanges found',
    body: 'No out-of-station interchange starts or ends at a station with that name.',
  },
  stationSection: 'Walk to another station',
  stationSectionNote: 'Within the limit, both parts count as one journey.',
  pairs: 'walks',
  pair: (nameA: string, nameB: string) =>
    nameA === nameB ? `${nameA}, between ticket halls` : `${nameA} to ${nameB}`,
  tight: 'Tight',
  walk: (minutes: number, isEstimated: boolean) =>
    `${isEstimated ? 'About ' : ''}${minutes} min walk`,
  walkUnknown: 'Walking time unknown',
  limit: (minutes: number) => `Touch out and in within ${minutes} min`,
  bothWays: 'in both directions',
  towards: (name: string) => `going to ${name}`,
  heading: (compassPoint: string, distance: string) =>
    `Head ${compassPoint}, about ${distance} in a straight line`,
  nextDoor: 'The two entrances are close together',
  routeUnknown: 'No route is published. Follow the signs or ask staff.',
  change: {
    sectionTitle: 'Changing lines',
    name: 'changes',
    modes: { fastest: 'Fastest', noStairs: 'No stairs', stepFree: 'Step-free' },
    stepFreeTime: (minutes: number) => `step-free about ${minutes} min`,
    noStepFree: 'not step-free',
    timeUnknown: 'Time unknown',
    samePlatforms: 'Same platforms',
    reverse: 'Show the opposite change',
    samePlatform: {
      title: 'Stay on this platform',
      body: 'Both trains use the same platform.',
    },
    noRoute: {
      title: 'No route of this kind is known',
      body: 'Try another option, or follow the signs and ask staff.',
    },
    noStairsNote:
      'This route may use escalators. Choose Step-free to avoid them.',
  },
} as const;
