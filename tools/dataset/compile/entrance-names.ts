import { sortBy } from '@/core/collections/collections';
import { type Coordinates, getDistanceMetres } from '@/core/location/geometry';
import { normaliseName } from '@/features/network/domain/names';
import type { Entrance } from '@/features/network/domain/station';

import { ENTRANCE_STREETS } from '../curated/entrance-streets';
import type { NaptanStop } from '../sources/naptan';
import type { StationContext } from './station-context';

const SAME_ENTRANCE_METRES = 25;
const NEARBY_BUS_STOP_METRES = 150;

const STREET_TYPE =
  /\b(road|street|lane|way|avenue|approach|hill|parade|broadway|square|place|grove|gardens|drive|crescent|terrace|vale|row|rise)$/i;

const NOT_A_STREET = /^\W*$|\b(entrance|store)\b/i;

const STREET_ABBREVIATIONS: readonly (readonly [RegExp, string])[] = [
  [/\bRd\b\.?/, 'Road'],
  [/ St\.?$/, ' Street'],
  [/\bAve\b\.?/, 'Avenue'],
  [/\bSq\b\.?/, 'Square'],
  [/\bLn\b\.?/, 'Lane'],
];

export function formatStreet(street: string): string {
  const titleCase = street
    .trim()
    .toLowerCase()
    .replace(/^[\d\-/]+[a-z]? /, '')
    .replace(/(^|[ \-/(])[a-z]/g, (start) => start.toUpperCase());
  return STREET_ABBREVIATIONS.reduce(
    (text, [pattern, word]) => text.replace(pattern, word),
    titleCase
  );
}

/** The first part of an address is the station's name, which may itself read as a street. */
function findAddressStreet(
  context: StationContext,
  position: Coordinates
): string | undefined {
  return sortBy(context.stopPoints, (stopPoint) =>
    getDistanceMetres(position, stopPoint)
  )
    .flatMap((stopPoint) =>
      (stopPoint.properties.get('address') ?? '').split(',').slice(1)
    )
    .map(formatStreet)
    .find((part) => STREET_TYPE.test(part));
}

function findStreetsWithin(
  stops: readonly NaptanStop[],
  position: Coordinates,
  radiusMetres: number
): string[] {
  const nearbyStops = stops.filter(
    (stop) =>
      !NOT_A_STREET.test(stop.street) &&
      getDistanceMetres(position, stop) <= radiusMetres
  );
  return sortBy(nearbyStops, (stop) => getDistanceMetres(position, stop)).map(
    (stop) => formatStreet(stop.street)
  );
}

/** Area codes such as "E-STR" and "SURRE" abbreviate the entrance's street. */
function abbreviatesStreet(areaCode: string, street: string): boolean {
  const abbreviation = /^(?:[A-Z]-)?([A-Z]{3,5})$/.exec(areaCode)?.[1];
  return (
    abbreviation !== undefined &&
    normaliseName(street)
      .replace(/^the /, '')
      .startsWith(abbreviation.toLowerCase())
  );
}

/** Returns the street from the most reliable source that has one. */
export function getEntranceName(
  context: StationContext,
  position: Coordinates,
  areaCode: string
): Pick<Entrance, 'name' | 'isNameEstimated'> {
  const addressStreet = findAddressStreet(context, position);
  const exactName =
    ENTRANCE_STREETS[context.records.station.UniqueId]?.[areaCode] ??
    findStreetsWithin(
      context.naptan.entrances,
      position,
      SAME_ENTRANCE_METRES
    )[0] ??
    (addressStreet && abbreviatesStreet(areaCode, addressStreet)
      ? addressStreet
      : undefined);
  if (exactName) return { name: exactName, isNameEstimated: false };

  const busStreets = findStreetsWithin(
    context.naptan.busStops,
    position,
    NEARBY_BUS_STOP_METRES
  );
  const name =
    busStreets.find((street) => abbreviatesStreet(areaCode, street)) ??
    busStreets[0] ??
    addressStreet;
  return { name, isNameEstimated: name !== undefined };
}
