import { capitalise, formatCount, formatList } from '../formatting';

interface EntranceName {
  readonly name?: string;
  readonly isNameEstimated: boolean;
}

function formatLiftCount(count: number): string {
  return count === 0 ? 'No lifts' : formatCount(count, 'lift');
}

export const guides = {
  title: 'Lift guides',
  street: 'street',
  platformLevel: 'Platforms',
  kinds: { entry: 'To platform', exit: 'To street', change: 'Change' },
  changeFrom: 'From',
  changeTo: 'To',
  routeTitle: (from: string, to: string) => capitalise(`${from} to ${to}`),
  liftCount: formatLiftCount,
  noRoutes: {
    title: 'No step-free routes here',
    body: 'TfL lists no way through this station without stairs or escalators.',
  },
  noRoute:
    'TfL lists no way between these two points without stairs or escalators.',
  planStepFree: 'Plan a step-free journey',
  alternative: (liftCount: number) =>
    `Alternative · ${formatLiftCount(liftCount).toLowerCase()}`,
  usualRoute: 'Usual route',
  blockedRoute: 'Usual route, not usable now',
  liftsOut: (names: readonly string[]) =>
    `${formatList(names)} ${names.length === 1 ? 'is' : 'are'} out of service`,
  usualRouteBlocked: 'The usual route can’t be used',
  noAlternative: (stationName: string | undefined) =>
    stationName
      ? `No step-free alternative; consider ${stationName}`
      : 'No step-free alternative',
  viewStation: (stationName: string) => `View ${stationName}`,
  goodToKnow: 'Good to know',
  diagramLabel: (moves: readonly string[]) =>
    `Level diagram: ${moves.join('; ')}`,
  diagramMove: (means: string, from: string, to: string) =>
    `${means} from ${from} to ${to}`,
  diagramLiftOut: (name: string) => `${name}, out of service,`,
  ramp: 'Ramp',
  stepLabel: (order: number) => `Step ${order}`,
  steps: {
    enter: ({ name, isNameEstimated }: EntranceName) =>
      name
        ? `Enter ${isNameEstimated ? 'near' : 'from'} ${name}`
        : 'Enter the station',
    exit: ({ name, isNameEstimated }: EntranceName) =>
      name
        ? `Exit ${isNameEstimated ? 'near' : 'to'} ${name}`
        : 'Exit to the street',
    stepFreeEntrance: 'Step-free entrance',
    continueAlongStreet: 'This change continues along the street',
    followPassage: 'Continue on this level',
    means: {
      lift: 'the lift',
      ramp: 'the ramp',
      stairs: 'the stairs',
      escalator: 'the escalator',
    },
    take: (means: string, direction: 'up' | 'down' | undefined) =>
      direction ? `Take ${means} ${direction}` : `Take ${means}`,
    toArea: (name: string) => `To ${name}`,
    toEntrance: ({ name, isNameEstimated }: EntranceName) =>
      name
        ? `To the entrance ${isNameEstimated ? 'near' : 'on'} ${name}`
        : 'To the entrance',
    startOn: (platform: string) => `Start on ${platform}`,
    goTo: (platform: string) => `Go to ${platform}`,
  },
} as const;
