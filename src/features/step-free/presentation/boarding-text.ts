import { getElement } from '@/core/collections/collections';
import { formatList, joinCaption } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import type {
  BoardingPoint,
  PlatformService,
} from '@/features/network/domain/station';

import type { Boarding } from '../domain/boarding';

const text = strings.access;

function formatBoardingPoint({ cars, doors }: BoardingPoint): string {
  if (typeof doors === 'string') return text.doorsOfCars(doors, cars);
  return formatList(
    cars.map((car, index) => text.doorOfCar(getElement(doors, index), car))
  );
}

function formatLevelBoarding({
  boardingPoint,
  hasLevelAccessPoint,
  maxStepMm,
}: PlatformService): string {
  if (boardingPoint) return text.boardAt(formatBoardingPoint(boardingPoint));
  return hasLevelAccessPoint && maxStepMm !== undefined
    ? text.boardAt(text.markedPoint)
    : text.boarding.level;
}

/** Returns how to board, where, and the step and gap if they are known. */
export function formatBoarding(
  service: PlatformService,
  boarding: Boarding
): string {
  const { maxStepMm, maxGapMm } = service;
  return joinCaption(
    boarding === 'level'
      ? formatLevelBoarding(service)
      : text.boarding[boarding],
    maxStepMm !== undefined &&
      maxGapMm !== undefined &&
      text.stepAndGap(maxStepMm, maxGapMm)
  );
}
