import type { Facility } from '@/features/network/domain/station';

import type { StationContext } from './station-context';

const NATIONAL_RAIL_LINES = ['national-rail', 'thameslink'];

/** Returns the facilities that a source confirms. A facility that is absent may still exist. */
export function compileFacilities({
  records,
  stopPoints,
}: StationContext): Facility[] {
  const { station, services } = records;
  // A property is "yes", "no" or one or more counts.
  const hasProperty = (key: string): boolean =>
    stopPoints.some((stopPoint) =>
      /^yes|[1-9]/i.test(stopPoint.properties.get(key) ?? '')
    );
  const availability: readonly (readonly [Facility, boolean])[] = [
    ['helpPoint', hasProperty('help points')],
    ['waitingRoom', hasProperty('waiting room')],
    ['wifi', station.Wifi],
    ['cashMachine', hasProperty('cash machines')],
    ['blueBadgeParking', station.BlueBadgeCarParking],
    ['carPark', hasProperty('car park')],
    ['taxiRank', station.TaxiRanksOutsideStation],
    ['busStation', station.MainBusInterchange !== ''],
    ['pier', station.PierInterchange !== ''],
    [
      'nationalRail',
      station.NationalRailInterchange !== '' ||
        services.some((service) => NATIONAL_RAIL_LINES.includes(service.Line)),
    ],
  ];
  return availability
    .filter(([, isAvailable]) => isAvailable)
    .map(([facility]) => facility);
}
