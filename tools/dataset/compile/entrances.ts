import { groupBy, sortBy } from '@/core/collections/collections';
import type { Coordinates } from '@/core/location/geometry';
import type { Entrance } from '@/features/network/domain/station';

import { ENTRANCE_STREETS } from '../curated/entrance-streets';
import { resolveReference } from '../dataset-error';
import type { PointRow } from '../sources/station-data';
import { getEntranceName } from './entrance-names';
import { getPointKind, type StationContext } from './station-context';
import { getLevelNeighbourIds, getReachableNodeIds } from './topology';

/** One doorway. Doorways on the same street with the same access are one entrance. */
interface Doorway extends Pick<
  Entrance,
  'name' | 'isNameEstimated' | 'stepFree'
> {
  readonly pointId?: string;
  readonly position?: Coordinates;
}

export interface CompiledEntrance {
  readonly entrance: Entrance;
  readonly doorways: readonly Doorway[];
}

function getEntrancePoints(context: StationContext): PointRow[] {
  const { points, station } = context.records;
  const pointsByCode = new Map(points.map((point) => [point.AreaName, point]));
  const curatedPoints = Object.keys(
    ENTRANCE_STREETS[station.UniqueId] ?? {}
  ).map((value) =>
    resolveReference(pointsByCode, {
      field: 'area code',
      value,
      location: `entrance-streets.ts entry "${station.UniqueId}"`,
    })
  );
  return points.filter(
    (point) =>
      curatedPoints.includes(point) ||
      getPointKind(context, point) === 'entrance'
  );
}

function getDoorways(context: StationContext): Doorway[] {
  const { records, platforms, links } = context;
  const streetId = records.station.OutsideStationUniqueId;
  const entrancePoints = getEntrancePoints(context);
  const entranceIds = entrancePoints.map((point) => point.UniqueId);
  const outdoorIds = [
    streetId,
    ...records.points
      .filter((point) => getPointKind(context, point) === 'street')
      .map((point) => point.UniqueId),
  ];
  // A level path between two entrances is a pavement, not a way in.
  const indoorLinks = links.filter(
    (link) =>
      !outdoorIds.includes(link.to) &&
      !(
        link.kind === 'passage' &&
        entranceIds.includes(link.from) &&
        entranceIds.includes(link.to)
      )
  );
  const reachesPlatform = (nodeId: string): boolean => {
    const nodeIds = getReachableNodeIds(indoorLinks, nodeId);
    return platforms.some(
      (platform) => platform.hasRouteInformation && nodeIds.has(platform.id)
    );
  };
  // Where the street is joined straight to a platform, the source does not say through which doorway.
  const streetNeighbourIds = getLevelNeighbourIds(links, streetId);
  const isUncertain =
    platforms.some(
      (platform) =>
        !platform.hasRouteInformation ||
        streetNeighbourIds.includes(platform.id)
    ) ||
    (reachesPlatform(streetId) && !entranceIds.some(reachesPlatform));
  const defaultStepFree = isUncertain ? undefined : false;

  const pointDoorways = entrancePoints.map((point): Doorway => {
    const position = { lat: point.Lat, lon: point.Lon };
    return {
      ...getEntranceName(context, position, point.AreaName),
      stepFree:
        (reachesPlatform(streetId) && reachesPlatform(point.UniqueId)) ||
        defaultStepFree,
      pointId: point.UniqueId,
      position,
    };
  });
  const naptanDoorways = context.naptan.entrances
    .filter((entrance) =>
      context.stopPoints.some((stopPoint) =>
        entrance.stopIds.includes(stopPoint.id)
      )
    )
    .map((position): Doorway => ({
      ...getEntranceName(context, position, ''),
      stepFree: defaultStepFree,
      position,
    }));
  const reachableIds = getReachableNodeIds(links, streetId);
  const platformDoorways = platforms
    .filter(
      (platform) => platform.entranceStreet && reachableIds.has(platform.id)
    )
    .map((platform): Doorway => ({
      name: platform.entranceStreet,
      isNameEstimated: false,
      stepFree: true,
    }));

  const locatedDoorways = (
    pointDoorways.length > 0 ? pointDoorways : naptanDoorways
  ).filter(
    (doorway) =>
      doorway.stepFree !== undefined ||
      !platformDoorways.some(({ name }) => name === doorway.name)
  );
  return [...platformDoorways, ...locatedDoorways];
}

/** Returns the station's entrances, step-free ones first. */
export function compileEntrances(context: StationContext): CompiledEntrance[] {
  const stationId = context.records.station.UniqueId;
  const doorways = sortBy(getDoorways(context), ({ stepFree }) =>
    [true, undefined, false].indexOf(stepFree)
  );
  const groups = groupBy(
    doorways,
    ({ name, isNameEstimated, stepFree }) =>
      `${name}|${isNameEstimated}|${stepFree}`
  );
  return [...groups.values()].map((group, index) => {
    const { name, isNameEstimated, stepFree } = group[0];
    return {
      entrance: {
        id: `${stationId}-Entrance-${index + 1}`,
        stationId,
        name,
        isNameEstimated,
        stepFree,
      },
      doorways: group,
    };
  });
}
