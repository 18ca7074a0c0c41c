import { formatCount } from '../formatting';

export const journeys = {
  planFromHere: 'Plan from here',
  planToHere: 'Plan to here',
  fields: { from: 'From', to: 'To' },
  chooseStation: 'Choose a station',
  currentLocation: 'Current location',
  nearestStation: 'Uses the nearest station',
  nearestStepFreeStation: 'Uses the nearest station that is step-free now',
  searchInstead: 'Search for a station instead',
  swap: 'Swap From and To',
  timeModes: { now: 'Now', departing: 'Depart', arriving: 'Arrive' },
  departNow: 'Depart now',
  timeSummaries: {
    departing: (time: string) => `Depart ${time}`,
    arriving: (time: string) => `Arrive by ${time}`,
  },
  dateAndTime: 'Date and time in London',
  stepFree: 'Step-free',
  levels: { platform: 'To platform', train: 'To train' },
  levelNotes: {
    platform:
      'No steps to the platform. There may be a step or gap to the train.',
    train: 'Level boarding, or a ramp put down by staff.',
  },
  search: 'Search journeys',
  formErrors: {
    sameStation: 'From and To must be different stations',
    timeOutOfRange: 'Choose a time between now and 7 days ahead',
  },
  endpointBlocked: (name: string) =>
    `${name} has no step-free access right now`,
  endpointNever: (name: string) => `${name} has no step-free access`,
  endpointUnconfirmed: (name: string) =>
    `${name} has no confirmed step-free access`,
  endpointNoBoarding: (name: string) => `${name} isn’t step-free to the train`,
  nearestThatWorks: (name: string, distance: string) =>
    `The nearest station that works is ${name}, ${distance} away.`,
  useStation: (name: string) => `Use ${name} instead`,
  offline: {
    title: 'Journey planner needs a connection',
    body: 'Liftline can still work out a route from its own map of the network.',
  },
  failed: 'Couldn’t plan this journey',
  ambiguous: 'TfL’s planner didn’t recognise one of these stations.',
  noJourneys: {
    title: 'No journeys found',
    body: 'TfL has nothing for these stations at this time. Try another time.',
  },
  allHidden: {
    title: 'No step-free journeys to show',
    body: 'None of TfL’s suggestions can be made step-free.',
  },
  count: (count: number) => formatCount(count, 'journey'),
  hidden: (count: number) => `${count} hidden`,
  later: 'Later journeys',
  searchAgain: 'Search again',
  futureNote:
    'Checked against the station notices for that time and the lifts that are out now. Check again before you travel.',
  findOnDevice: 'Find a route on this phone',
  onDevice: {
    title: 'Found on this phone',
    kinds: ['Fastest', 'Fewest changes'],
    note: 'Estimates from typical running times, with no departure times. Check that trains are running.',
    liftAge: (age: string) => `Lift data: ${age.toLowerCase()}.`,
    noLiftData: 'No lift data has loaded yet.',
    noRoute: 'No route found',
    suggestions: {
      from: (name: string) => `Start from ${name} instead`,
      to: (name: string) => `Go to ${name} instead`,
    },
    blockers: {
      from: (name: string) =>
        `${name} has no confirmed step-free way from the street to a train.`,
      to: (name: string) =>
        `${name} has no confirmed step-free way from a train to the street.`,
      closed: (name: string) => `${name} is closed.`,
      closure: (lines: string) =>
        `Closures on the ${lines} leave no way through.`,
      connection:
        'Every way between these stations needs a platform or a change that can’t be used.',
    },
  },
  estimate: 'Estimate',
  estimatedMinutes: (minutes: number) => `~${minutes} min`,
  spokenDuration: (minutes: number) => formatCount(minutes, 'minute'),
  modes: {
    walking: 'Walk',
    bus: 'Bus',
    replacementBus: 'Replacement bus',
    otherOperator: 'Other rail',
  },
  confirmed: (liftCount: number) =>
    liftCount === 0
      ? 'Step-free with no lifts'
      : `${formatCount(liftCount, 'lift')}, no faults reported`,
  noTrains: 'Uses no trains or lifts',
  notConfirmed: (liftCount: number) =>
    `Not confirmed step-free${liftCount > 0 ? `, ${formatCount(liftCount, 'lift')}` : ''}`,
  notStepFree: 'Not step-free',
  detour: (name: string) => `Uses a different route inside ${name}`,
  returnWarning: 'The return journey is not step-free this way',
  returnUnconfirmed: 'The return journey may not be step-free',
  lineDisrupted: (name: string) => `Disruption on the ${name}`,
  issues: {
    liftOut: (name: string, journeyCount = 1) =>
      `${journeyCount === 1 ? 'It needs' : `${journeyCount} need`} a lift that is out at ${name}`,
    denied: (name: string) => `TfL reports no step-free access at ${name}`,
    closed: (name: string) => `A platform needed at ${name} is closed`,
    notStepFree: (name: string) =>
      `The platform or change at ${name} isn’t step-free`,
    boarding: (name: string) =>
      `There’s no known level boarding or ramp at ${name}`,
    noRouteInformation: (name: string) =>
      `TfL has no step-free information for the platform at ${name}`,
    stairlift: (name: string) =>
      `${name} has only a stairlift for manual wheelchairs`,
    message: (name: string) =>
      `A message from TfL may affect access at ${name}`,
    platformUncertain: (name: string) =>
      `The train may use a platform at ${name} that isn’t step-free`,
    lineClosed: (name: string) => `A closure may affect the train from ${name}`,
    otherService: (name: string) =>
      `Liftline can’t check the service from ${name}`,
    liftsUnchecked: () => 'Lift status is unknown',
    noticesUnchecked: () => 'Station notices couldn’t be checked',
  },
  detail: {
    noLongerStepFree: 'This journey is no longer step-free',
    transfers: {
      entry: (name: string) => `Enter ${name}`,
      change: (name: string) => `Change at ${name}`,
      exit: (name: string) => `Leave ${name}`,
    },
    liftGuide: 'Lift guide',
    samePlatform: 'Stay on the same platform',
    towards: (name: string) => `Towards ${name}`,
    between: (from: string, to: string) => `${from} to ${to}`,
    platforms: (numbers: string) => `Platform ${numbers}`,
    platformUnknown: 'Platform unknown',
    stopCount: (count: number) => formatCount(count, 'stop'),
    boarding: (text: string) => `Getting on: ${text}`,
    alighting: (text: string) => `Getting off: ${text}`,
    disruption: 'Disruption',
  },
} as const;
