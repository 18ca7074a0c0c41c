import { createTflLiveDataSource } from '@/features/live-data/data/tfl/tfl-live-data-source';

import { network, NOW_MS } from './network';

/** Returns the real adapter over a fake `fetch`. `respond` returns a `Response` or a JSON body. */
export function createStubbedTfl(respond) {
  const fetch = jest.fn(async (url, init) => {
    const response = await respond(url, init);
    return response instanceof Response
      ? response
      : new Response(JSON.stringify(response));
  });
  return { fetch, liveDataSource: createTflLiveDataSource(network, fetch) };
}

export function createPredictionRow({ inSeconds = 150, ...fields } = {}) {
  return {
    id: '1',
    vehicleId: '201',
    lineId: 'victoria',
    platformName: 'Southbound - Platform 2',
    destinationNaptanId: '940GZZLUBXN',
    destinationName: 'Brixton Underground Station',
    timeToStation: inSeconds,
    expectedArrival: new Date(NOW_MS + inSeconds * 1000).toISOString(),
    ...fields,
  };
}

export function createDepartureRow(fields = {}) {
  return {
    naptanId: '910GPADTLL',
    platformName: 'A',
    destinationNaptanId: '910GSHENFLD',
    destinationName: 'Shenfield Rail Station',
    scheduledTimeOfDeparture: '2027-01-13T12:10:00Z',
    departureStatus: 'OnTime',
    ...fields,
  };
}
