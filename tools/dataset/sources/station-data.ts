import { join } from 'node:path';

import * as v from 'valibot';

import { DIRECTIONS } from '@/features/network/domain/station';

import type { Located } from '../dataset-error';
import {
  allowBlank,
  booleanCell,
  listCell,
  numberCell,
  requiredCell,
  textCell,
} from './cells';
import { readCsvFile } from './read-file';

const feedInfoSchema = v.object({
  FeedStartDate: v.pipe(textCell, v.regex(/^\d{4}-\d{2}-\d{2}/)),
});

const stationSchema = v.object({
  UniqueId: requiredCell,
  Name: requiredCell,
  FareZones: listCell,
  Wifi: booleanCell,
  OutsideStationUniqueId: requiredCell,
  BlueBadgeCarParking: booleanCell,
  TaxiRanksOutsideStation: booleanCell,
  MainBusInterchange: textCell,
  PierInterchange: textCell,
  NationalRailInterchange: textCell,
});

const platformSchema = v.object({
  UniqueId: requiredCell,
  StationUniqueId: requiredCell,
  PlatformNumber: textCell,
  CardinalDirection: allowBlank(
    v.pipe(v.string(), v.toLowerCase(), v.picklist(DIRECTIONS))
  ),
  PlatformNaptanCode: textCell,
  IsCustomerFacing: booleanCell,
  AccessibleEntranceName: textCell,
  HasStepFreeRouteInformation: booleanCell,
});

const serviceSchema = v.object({
  PlatformUniqueId: requiredCell,
  StopAreaNaptanCode: requiredCell,
  Line: requiredCell,
  DirectionTowards: textCell,
  MaxGap: allowBlank(numberCell),
  MaxStep: allowBlank(numberCell),
  DesignatedLevelAccessPoint: booleanCell,
  LocationOfLevelAccess: textCell,
  LevelAccessByManualRamp: booleanCell,
  AdditionalAccessibilityInformation: textCell,
});

const pointSchema = v.object({
  UniqueId: requiredCell,
  StationUniqueId: requiredCell,
  AreaName: textCell,
  AreaId: requiredCell,
  Level: numberCell,
  Lat: v.pipe(numberCell, v.minValue(49), v.maxValue(54)),
  Lon: v.pipe(numberCell, v.minValue(-3), v.maxValue(2)),
});

const liftSchema = v.object({
  StationUniqueId: requiredCell,
  LiftUniqueId: requiredCell,
  LiftName: textCell,
  FriendlyName: requiredCell,
  FromAreas: listCell,
  IntermediateAreas: listCell,
  IntermediateAreas2: listCell,
  ToAreas: listCell,
  LimitedCapacityLift: booleanCell,
  LiftNotes: textCell,
});

const lineSchema = v.object({ Name: requiredCell });

const pathSchema = v.object({ From: requiredCell, To: requiredCell });

const changeSchema = v.object({
  FromPlatformUniqueId: requiredCell,
  ToPlatformUniqueId: requiredCell,
  DistanceInMetres: v.pipe(numberCell, v.integer()),
});

const toiletSchema = v.object({
  StationUniqueId: requiredCell,
  Id: requiredCell,
  Type: v.picklist([
    'Male',
    'Female',
    'All Genders',
    'Baby Changing',
    'ChangingPlaces',
  ]),
  IsAccessible: booleanCell,
  HasBabyChanging: booleanCell,
  IsInsideGateLine: allowBlank(booleanCell),
  Location: textCell,
  IsFeeCharged: allowBlank(booleanCell),
  AskStaff: booleanCell,
  RadarKey: allowBlank(booleanCell),
  OpeningHours: textCell,
});

type Row<Schema extends v.GenericSchema> = Located<v.InferOutput<Schema>>;

export type StationRow = Row<typeof stationSchema>;
export type PlatformRow = Row<typeof platformSchema>;
export type ServiceRow = Row<typeof serviceSchema>;
export type PointRow = Row<typeof pointSchema>;
export type LiftRow = Row<typeof liftSchema>;
export type PathRow = Row<typeof pathSchema>;
export type ChangeRow = Row<typeof changeSchema>;
export type ToiletRow = Row<typeof toiletSchema>;

export interface StationData {
  readonly feedInfo: readonly Row<typeof feedInfoSchema>[];
  readonly lines: readonly Row<typeof lineSchema>[];
  readonly stations: readonly StationRow[];
  readonly platforms: readonly PlatformRow[];
  readonly services: readonly ServiceRow[];
  readonly points: readonly PointRow[];
  readonly lifts: readonly LiftRow[];
  readonly levelPaths: readonly PathRow[];
  readonly rampPaths: readonly PathRow[];
  readonly changes: readonly ChangeRow[];
  readonly toilets: readonly ToiletRow[];
}

export function readStationData(sourceDirectory: string): StationData {
  const getPath = (fileName: string): string =>
    join(sourceDirectory, 'station-data', fileName);
  return {
    feedInfo: readCsvFile(getPath('FeedInfo.csv'), feedInfoSchema),
    lines: readCsvFile(getPath('ModesAndLines.csv'), lineSchema),
    stations: readCsvFile(getPath('Stations.csv'), stationSchema),
    platforms: readCsvFile(getPath('Platforms.csv'), platformSchema),
    services: readCsvFile(getPath('PlatformServices.csv'), serviceSchema),
    points: readCsvFile(getPath('StationPoints.csv'), pointSchema),
    lifts: readCsvFile(getPath('Lifts.csv'), liftSchema),
    levelPaths: readCsvFile(getPath('SameLevelPaths.csv'), pathSchema),
    rampPaths: readCsvFile(getPath('RampRoutes.csv'), pathSchema),
    // The misspelling is in the publisher's file name.
    changes: readCsvFile(getPath('StepFreeIntechangeInfo.csv'), changeSchema),
    toilets: readCsvFile(getPath('Toilets.csv'), toiletSchema),
  };
}
