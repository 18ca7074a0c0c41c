import { formatCount, formatList } from '../formatting';

export const access = {
  sectionTitle: 'Step-free access',
  ratings: {
    full: 'Fully step-free',
    partial: 'Partly step-free',
    none: 'Not step-free',
  },
  usualRatings: {
    full: 'Normally fully step-free',
    partial: 'Normally partly step-free',
    none: 'Not step-free',
  },
  ratingUnknown: 'Step-free access unknown',
  reachableNow: (count: number, total: number) =>
    `${count} of ${formatCount(total, 'platform')} can be reached now`,
  reachableUnchecked: 'Lift status is unknown, so access can’t be confirmed',
  reachableUnknown: 'TfL publishes no route information for these platforms',
  street: {
    full: 'Step-free',
    partial: 'Partly step-free',
    unchecked: 'Lifts unchecked',
    unconfirmed: 'Unconfirmed',
    reduced: 'Access reduced',
    lost: 'Not step-free now',
    closed: 'Closed',
    unknown: 'Access unknown',
    none: 'Not step-free',
  },
  route: {
    toTrain: 'To train',
    toPlatform: 'To platform',
    detour: 'Detour',
    stairlift: 'Stairlift only',
  },
  boarding: {
    level: 'Level boarding',
    staffRamp: 'Staff ramp needed',
    rampUnavailable: 'No boarding ramp now',
    stepOrGap: 'Not level with the train',
    unknown: 'Step and gap to the train unknown',
  },
  stepAndGap: (stepMm: number, gapMm: number) =>
    `Step up to ${stepMm}\u00a0mm, gap up to ${gapMm}\u00a0mm`,
  boardAt: (position: string) => `Level at ${position}`,
  doorsOfCars: (doors: 'centre' | 'double', cars: readonly number[]) =>
    `the ${doors} doors of ${cars.length === 1 ? 'car' : 'cars'} ${formatList(cars.map(String))}`,
  doorOfCar: (door: number, car: number) => `door ${door} of car ${car}`,
  markedPoint: 'the marked boarding point',
  liftsOutCount: (count: number) => `${formatCount(count, 'lift')} out`,
  liftFault: 'Lift fault reported',
  pin: {
    closed: 'Station closed',
    noAccess: 'No step-free access',
    allLiftsOut: 'All platform lifts out',
    reduced: 'Access reduced',
    unconfirmed: 'Access unconfirmed',
    noLifts: 'No lifts',
    liftsUnknown: 'Lift status unknown',
    noFaults: 'No lift faults reported',
  },
  effects: {
    liftOut: (name: string, description: string) =>
      `${name} is out: ${description}.`,
    liftsOut: (names: readonly string[]) => `${formatList(names)} are out.`,
    lost: (names: readonly string[]) =>
      `Not step-free now: ${names.join('; ')}.`,
    closed: (names: readonly string[]) => `Closed: ${names.join('; ')}.`,
    unconfirmed: 'Step-free access can’t be confirmed.',
    changeLost: 'Some changes between lines aren’t step-free.',
    changeRemains: 'Changing lines is still step-free.',
    noRamps: 'Boarding ramps aren’t available.',
    detour: 'There’s another step-free route.',
    unaffected: 'Usual routes to the platforms aren’t affected.',
  },
  lifts: {
    title: (outCount: number, total: number) =>
      outCount > 0 ? `Lifts · ${outCount} of ${total} out` : `Lifts · ${total}`,
    name: 'lifts',
    statuses: { working: 'Working', out: 'Out', unknown: 'Unknown' },
    alsoCalled: (name: string) => `Also called ${name}`,
    checkedAt: (time: string) =>
      `“Working” means TfL reported no fault at ${time}.`,
  },
  messages: {
    title: 'Messages from TfL',
    liftOutage: 'Lift message',
    notice: 'Station notice',
    upcomingNotice: 'Upcoming',
    standingNotice: 'Information',
    startsAt: (time: string) => `From ${time}`,
  },
  doubts: {
    noRouteInformation: 'TfL doesn’t say whether this route is step-free',
    stairlift: 'This route isn’t step-free for everyone',
    message: 'This route can’t be confirmed',
    liftsUnchecked: 'Lift status is unknown, so this route isn’t confirmed',
  },
  restrictions: {
    limitedCapacity: 'A lift here is small, with limited capacity.',
    onRequest: 'A lift here runs on request. Press its button to call staff.',
    stairlift: (maxWeightKg: number) =>
      `Staff-operated stairlift, for manual wheelchairs only, up to ${maxWeightKg} kg.`,
    partTimePlatform: 'Trains use this platform only at some times of day.',
    mondayToSaturdayEntrance: (
      entrance: string,
      opensAt: string,
      closesAt: string
    ) => `${entrance} entrance: ${opensAt} to ${closesAt}, closed on Sundays.`,
    elizabethHoursEntrance: (entrance: string) =>
      `${entrance} entrance: lifts run only while the Elizabeth line does.`,
    gateLockedInEvening: (time: string) =>
      `The step-free gate locks at ${time}. Call staff on the intercom after that.`,
    gateLockedOffPeak:
      'Outside the morning peak, the step-free gate needs a RADAR key or staff.',
    exitOpenedOnRequest:
      'Staff may have to open the step-free exit. Call them from the Help Point.',
    steepRamps: (metres: number) =>
      `The step-free route is ${metres} m long, with steep ramps.`,
    carriageMatters: (names: readonly string[]) =>
      `Only some carriages are level at ${formatList(names, 'or')}.`,
    accessViaStation: (name: string) =>
      `Step-free access is only through ${name} station.`,
    longChange: (metres: number) =>
      `The step-free change is ${metres.toLocaleString('en-GB')} m long.`,
  },
  outages: {
    title: 'Lift outages',
    stationCount: (count: number) =>
      `${formatCount(count, 'station')} affected`,
    saved: 'Saved stations',
    others: 'Other stations',
    all: 'All stations',
    emptyTitle: 'No lift faults reported',
    emptyBody:
      'TfL lists only the faults it knows about. Check again before you travel.',
  },
} as const;
