const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function formatAge(minutes: number): string {
  if (minutes < 2 * MINUTES_PER_HOUR) return `${minutes} min`;
  if (minutes < 2 * MINUTES_PER_DAY)
    return `${Math.floor(minutes / MINUTES_PER_HOUR)} hours`;
  return `${Math.floor(minutes / MINUTES_PER_DAY)} days`;
}

export const liveData = {
  updatedJustNow: 'Updated just now',
  updatedAgo: (minutes: number) => `Updated ${formatAge(minutes)} ago`,
  notUpdated: 'Waiting for live data',
  mayBeOutOfDate: 'May be out of date',
  offline: 'You’re offline',
  offlineBody:
    'Live information will load when you’re back online. Station details and lift guides still work.',
  rateLimited: 'Updates paused briefly',
  rateLimitedBody: 'TfL is busy. Liftline will try again in a moment.',
  refreshFailed: 'Couldn’t update. Tap to retry',
  loadFailed: 'Couldn’t load live data',
  errors: {
    network: 'We couldn’t reach TfL. Check your connection.',
    timeout: 'TfL took too long to answer.',
    invalidResponse:
      'The answer wasn’t what we expected. If you’re on public Wi-Fi, you may need to sign in to it.',
    httpStatus: 'TfL’s service is having problems.',
    rateLimited: 'TfL is busy. Wait a moment, then try again.',
  },
} as const;
