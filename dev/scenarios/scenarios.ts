import { err, ok, type Result } from 'neverthrow';

import type { Coordinates } from '@/core/location/geometry';
import type { LocationError } from '@/core/location/location-service';
import type { Dataset } from '@/features/network/domain/dataset';

import { EDINBURGH } from '../fakes/device';
import type { FakeLiveData } from '../fakes/fake-live-data-source';
import { createOutage } from '../fakes/fixtures';
import { createDistrictPartClosure } from './typical-day';

export interface Scenario {
  readonly id: string;
  readonly description: string;
  /** Uses the real TfL adapter. */
  readonly isLive?: boolean;
  /** Replaces parts of the typical day. */
  readonly liveData?: FakeLiveData;
  /** Starts with these stations and lines saved, in memory only. */
  readonly favouriteIds?: readonly string[];
  readonly offlineAfterMs?: number;
  readonly position?: Result<Coordinates, LocationError>;
  readonly hasScreenReader?: boolean;
  readonly editDataset?: (dataset: Dataset) => Dataset;
}

export const FIVE_FAVOURITE_IDS = [
  'HUBVXH',
  'district',
  'elizabeth',
  'HUBZCW',
  'HUBKGX',
];

export const TWENTY_INTERCHANGE_IDS = [
  'HUBSRA',
  'HUBLST',
  'HUBPAD',
  'HUBZWL',
  'HUBHHY',
  'HUBCAW',
  'HUBCLJ',
  'HUBWIJ',
  'HUBKGX',
  'HUBBAN',
  'HUBBDS',
  'HUBTCR',
  'HUBZFD',
  'HUBEAL',
  'HUBEUS',
  'HUBWEH',
  'HUBCAN',
  'HUBZCW',
  'HUBBKG',
  'HUBRMD',
];

export function makeFirstInterchangeTight(dataset: Dataset): Dataset {
  const times = { walkMinutes: 20, limitMinutes: 25, returnLimitMinutes: 25 };
  return {
    ...dataset,
    interchanges: dataset.interchanges.map((interchange, index) =>
      index === 0 ? { ...interchange, ...times } : interchange
    ),
  };
}

export const DEFAULT_SCENARIO: Scenario = {
  id: 'default',
  description: 'A typical day, with a few lifts out and lines disrupted',
};

export const SCENARIOS: readonly Scenario[] = [
  DEFAULT_SCENARIO,
  { id: 'live', description: 'Real data from TfL', isLive: true },
  {
    id: 'fresh-install',
    description: 'Nothing saved; save a station, or enter one twice in Plan',
    favouriteIds: [],
  },
  {
    id: 'five-favourites',
    description: 'Three stations and two lines saved',
    favouriteIds: FIVE_FAVOURITE_IDS,
  },
  {
    id: 'favourites-limit',
    description: 'Twenty interchanges saved',
    favouriteIds: TWENTY_INTERCHANGE_IDS,
  },
  {
    id: 'missing-favourite',
    description: 'A saved station has left the dataset',
    favouriteIds: ['HUBXYZ', 'victoria'],
  },
  {
    id: 'all-clear',
    description: 'No outages, notices or disruption',
    liveData: {
      outages: [],
      notices: [],
      lineStatuses: [],
      plannedStatuses: [],
    },
  },
  {
    id: 'lift-out',
    description: 'Tottenham Court Road Lift D is out, with an alternative',
    liveData: { outages: [createOutage(['HUBTCR-Lift-4'])] },
  },
  {
    id: 'all-lifts-out',
    description: 'Every lift at Brixton is out',
    liveData: { outages: [createOutage(['HUBBRX-Lift-1', 'HUBBRX-Lift-2'])] },
  },
  {
    id: 'hidden-journey',
    description:
      'Step-free from Brixton to Stratford, one of three journeys is hidden',
    liveData: {
      outages: [
        createOutage(['HUBKGX-Lift-1']),
        createOutage(['HUBVIC-Lift-F6']),
      ],
    },
  },
  {
    id: 'all-hidden',
    description:
      'Step-free from Brixton to Westminster, every journey is hidden',
    liveData: {
      outages: [
        createOutage(['940GZZLUGPK-Lift-2']),
        createOutage(['HUBVIC-Lift-F6']),
      ],
    },
  },
  {
    id: 'part-closure',
    description: 'The District line is partly closed',
    liveData: { lineStatuses: [createDistrictPartClosure()] },
  },
  {
    id: 'no-predictions',
    description: 'No trains are predicted',
    liveData: { arrivals: [] },
  },
  {
    id: 'no-journeys',
    description: 'The planner finds nothing',
    liveData: { itineraries: [] },
  },
  {
    id: 'ambiguous-journey',
    description: 'The planner answers HTTP 300',
    liveData: { journeyFailure: { kind: 'httpStatus', status: 300 } },
  },
  {
    id: 'offline',
    description: 'The connection drops after 3 seconds, and the data then ages',
    favouriteIds: FIVE_FAVOURITE_IDS,
    offlineAfterMs: 3000,
  },
  {
    id: 'offline-from-start',
    description: 'No connection and no cache',
    favouriteIds: FIVE_FAVOURITE_IDS,
    offlineAfterMs: 0,
  },
  {
    id: 'rate-limited',
    description: 'Every request answers HTTP 429',
    liveData: { failure: { kind: 'rateLimited' } },
  },
  {
    id: 'server-error',
    description: 'Every request answers HTTP 500',
    liveData: { failure: { kind: 'httpStatus', status: 500 } },
  },
  {
    id: 'timeout',
    description: 'Every request loads until it times out',
    favouriteIds: FIVE_FAVOURITE_IDS,
    liveData: { failure: 'noResponse' },
  },
  {
    id: 'location-refused',
    description: 'Location permission is refused',
    position: err('denied'),
  },
  {
    id: 'location-blocked',
    description: 'Location permission is permanently refused',
    position: err('blocked'),
  },
  {
    id: 'location-off',
    description: 'Location services are switched off',
    position: err('disabled'),
  },
  {
    id: 'location-timeout',
    description: 'The position request times out',
    position: err('timeout'),
  },
  {
    id: 'location-far',
    description: 'The phone is in Edinburgh',
    position: ok(EDINBURGH),
  },
  {
    id: 'screen-reader',
    description: 'A screen reader is running',
    hasScreenReader: true,
  },
  {
    id: 'tight-interchange',
    description:
      'The first interchange has a 20-minute walk and a 25-minute limit',
    editDataset: makeFirstInterchangeTight,
  },
  {
    id: 'render-error',
    description: 'Pages that list toilets throw while rendering',
    editDataset: (dataset) => ({ ...dataset, toilets: [] }),
  },
];
