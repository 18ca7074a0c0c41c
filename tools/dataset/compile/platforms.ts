import {
  deduplicateBy,
  getElement,
  sortBy,
} from '@/core/collections/collections';
import type {
  Platform,
  PlatformService,
} from '@/features/network/domain/station';

import { UNKNOWN_DIRECTION_PLATFORMS } from '../curated/hop-platforms';
import { LINE_DEFINITIONS } from '../curated/lines';
import type { PlatformRow, ServiceRow } from '../sources/station-data';
import {
  parseBoardingPoint,
  parseEntranceNote,
  parseRestrictions,
} from './restrictions';
import type { StationRecords } from './station-records';

function getLineIndex(service: ServiceRow): number {
  return LINE_DEFINITIONS.findIndex((line) => line.id === service.Line);
}

function compileService(row: ServiceRow): PlatformService {
  return {
    lineId: row.Line,
    stopId: row.StopAreaNaptanCode,
    maxStepMm: row.MaxStep,
    maxGapMm: row.MaxGap,
    hasLevelAccessPoint: row.DesignatedLevelAccessPoint,
    hasStaffRamp: row.LevelAccessByManualRamp,
    boardingPoint: parseBoardingPoint(row.LocationOfLevelAccess, row.location),
  };
}

/** Returns `undefined` where the note assigns the entrance to the opposite direction. */
function findEntranceStreet(
  platform: PlatformRow,
  service: ServiceRow
): string | undefined {
  const note = parseEntranceNote(service.AdditionalAccessibilityInformation);
  if (note.direction && note.direction !== platform.CardinalDirection)
    return undefined;
  const street = note.street ?? platform.AccessibleEntranceName;
  return street === '' || street === 'Ticket hall' ? undefined : street;
}

/** Returns the public platforms of the network's lines, in platform number order. */
export function compilePlatforms(records: StationRecords): Platform[] {
  return records.platforms
    .map((row) => {
      const allServices = records.services.filter(
        (service) => service.PlatformUniqueId === row.UniqueId
      );
      const services = sortBy(
        allServices.filter((service) => getLineIndex(service) >= 0),
        getLineIndex
      );
      return {
        row,
        services,
        isSharedWithNationalRail: allServices.length > services.length,
      };
    })
    .filter(({ row, services }) => row.IsCustomerFacing && services.length > 0)
    .sort(
      (a, b) =>
        a.row.PlatformNumber.localeCompare(b.row.PlatformNumber, 'en', {
          numeric: true,
        }) || a.row.UniqueId.localeCompare(b.row.UniqueId, 'en')
    )
    .map(({ row, services, isSharedWithNationalRail }, index) => {
      const firstService = getElement(services, 0);
      const changes = records.changes.filter(
        (change) => change.FromPlatformUniqueId === row.UniqueId
      );
      return {
        id: row.UniqueId,
        nodeIndex: index + 1,
        number: row.PlatformNumber,
        direction: UNKNOWN_DIRECTION_PLATFORMS[row.StationUniqueId]?.includes(
          row.PlatformNumber
        )
          ? undefined
          : row.CardinalDirection,

        hasRouteInformation: row.HasStepFreeRouteInformation,
        isSharedWithNationalRail,
        entranceStreet: findEntranceStreet(row, firstService),
        services: services.map(compileService),
        restrictions: deduplicateBy(
          services.flatMap((service) =>
            parseRestrictions(
              service.AdditionalAccessibilityInformation,
              service.location
            )
          ),
          (restriction) => restriction.kind
        ),
        ...(changes.length > 0 && {
          changeMetres: Object.fromEntries(
            changes.map((change) => [
              change.ToPlatformUniqueId,
              change.DistanceInMetres,
            ])
          ),
        }),
      };
    });
}
