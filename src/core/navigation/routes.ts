export const TAB_NAMES = [
  'dashboard',
  'map',
  'status',
  'plan',
  'more',
] as const;

export type TabName = (typeof TAB_NAMES)[number];

/** A path without a group opens in the stack of the current tab. */
export const routes = {
  search: '/search',
  liftOutages: '/lift-outages',
  toilets: '/toilets',
  interchanges: '/interchanges',
  journey: '/journey',
  help: '/help',
  settings: '/settings',
  about: '/about',
  toTab: (tab: TabName) => `/(${tab})/${tab}`,
  toStation: (stationId: string) => `/stations/${stationId}`,
  toArrivals: (stationId: string) => `/stations/${stationId}/arrivals`,
  toLiftGuides: (stationId: string) => `/stations/${stationId}/lift-guides`,
  toLiftGuide: (stationId: string, routeId: string) =>
    `/stations/${stationId}/lift-guides/${routeId}`,
  toLineChange: (stationId: string, fromLineId: string, toLineId: string) =>
    `/stations/${stationId}/change?fromLineId=${fromLineId}&toLineId=${toLineId}`,
  toLine: (lineId: string) => `/lines/${lineId}`,

  toStationPicker: (field: 'from' | 'to') => `/pick-station?field=${field}`,
} as const;
