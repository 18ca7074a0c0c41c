export const common = {
  appName: 'Liftline',
  tabs: {
    dashboard: 'Dashboard',
    map: 'Map',
    status: 'Status',
    plan: 'Plan',
    more: 'More',
  },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  clearText: 'Clear text',
  clearFilters: 'Clear filters',
  loading: 'Loading',
  refresh: 'Refresh',
  retry: 'Try again',
  search: 'Search',
  searchStations: 'Search stations',
  minutes: (minutes: number) => `${minutes} min`,
  aboutMinutes: (minutes: number) => `About ${minutes} min`,
  showAll: (count: number, name: string) => `Show all ${count} ${name}`,
  showFewer: (name: string) => `Show fewer ${name}`,
  notFound: {
    title: 'We can’t find that',
    body: 'The link may be old or mistyped. Search for the station instead.',
  },
  renderError: {
    title: 'Something went wrong',
    body: 'Liftline couldn’t show this screen. Your saved stations and lines are safe.',
  },
  saveErrors: {
    unreadable:
      'Your saved data couldn’t be read, so this change won’t be kept. Restart Liftline to try again.',
    newerVersion:
      'Your data was saved by a newer Liftline. Update the app to keep this change.',
    writeFailed:
      'Couldn’t save to this phone. Free up some storage, or this change will be lost when you close Liftline.',
  },
  openSettings: 'Open Settings',
  locating: 'Finding your location…',
  locationErrors: {
    denied: 'Liftline doesn’t have permission to use your location.',
    blocked:
      'Location is turned off for Liftline. You can allow it in Settings.',
    disabled: 'Location services are switched off on this phone.',
    timeout: 'Finding your location took too long.',
    unavailable: 'Your location isn’t available right now.',
    farFromLondon: 'You seem to be a long way from London.',
  },
} as const;
