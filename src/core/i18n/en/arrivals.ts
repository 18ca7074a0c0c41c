import { formatCount } from '../formatting';

export const arrivals = {
  title: 'Arrivals',
  trains: 'trains',
  due: 'Due',
  cancelled: 'Cancelled',
  delayed: 'Delayed',
  terminates: 'Terminates here',
  unknownDestination: 'Check front of train',
  via: (name: string) => `via ${name}`,
  platform: (number: string) =>
    number ? `Platform ${number}` : 'Platform to be confirmed',
  spoken: {
    to: (destination: string) => `to ${destination}`,
    inMinutes: (minutes: number) => `in ${formatCount(minutes, 'minute')}`,
    expectedAt: (time: string) => `expected at ${time}`,
  },
  emptyTitle: 'No predictions right now',
  emptyBody:
    'Trains may have finished for the night, or the line may be closed.',
  checkStatus: 'Check line status',
  unavailable: 'Arrivals aren’t available right now',
  incomplete: 'Some arrivals couldn’t be updated',
} as const;
