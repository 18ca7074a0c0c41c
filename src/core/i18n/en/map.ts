import { formatCount } from '../formatting';

export const map = {
  filters: { liftsOut: 'Lifts out', stepFree: 'Step-free', toilets: 'Toilets' },
  empty: {
    title: 'No stations match',
    body: 'No station meets all of these filters right now.',
  },
  emptyUnchecked: {
    title: 'Lift status is unknown',
    body: 'This filter needs live lift status, which couldn’t be checked.',
  },
  showList: 'Show as a list',
  showMap: 'Show the map',
  stationCount: (count: number) => formatCount(count, 'station'),
  myLocation: 'My location',
  showingCentre: 'Showing central London',
  details: 'Details',
  liftsCheckedAt: (time: string) => `Lifts checked at ${time}`,
  cluster: (count: number, hasOutage: boolean) =>
    `${count} stations${hasOutage ? ', some with access problems' : ''}. Zoom in`,
  legend: 'Legend',
  legendItems: {
    green: 'No lift faults reported',
    greenPartial: 'No lift faults, partly step-free',
    amber: 'A lift is out or access is reduced',
    red: 'No step-free access now, or all lifts out',
    stepFree: 'No lifts, step-free',
    partial: 'No lifts, partly step-free',
    stairs: 'No lifts, not step-free',
    unknown: 'Lift status unknown',
  },
} as const;
