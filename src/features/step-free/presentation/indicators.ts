import type { Indicator } from '@/core/components/badge';
import type { IconName } from '@/core/components/icon';
import { strings } from '@/core/i18n/strings';
import type { Tone } from '@/core/theme/palette';
import type { LiftStatus } from '@/features/live-data/domain/lift-state';
import type { Platform, Station } from '@/features/network/domain/station';
import { getStepFreeRating } from '@/features/network/domain/step-free-rating';

import { getBoarding } from '../domain/boarding';
import {
  type Doubt,
  getEntryEnds,
  getRouteAccess,
  type RouteAccess,
} from '../domain/route-access';
import {
  getStreetAccess,
  PIN_COLOURS,
  type PinColour,
  type PinStatus,
  type StationAccess,
  type StreetAccess,
} from '../domain/station-access';
import type { StationConditions } from '../domain/station-conditions';

const text = strings.access;

export const PIN_TONES: Readonly<Record<PinColour, Tone>> = {
  red: 'error',
  amber: 'warning',
  grey: 'neutral',
  green: 'success',
};

export const ACCESS_INDICATORS: Readonly<Record<StreetAccess, Indicator>> = {
  full: { tone: 'info', icon: 'stepFree', label: text.street.full },
  partial: { tone: 'info', icon: 'partial', label: text.street.partial },
  unchecked: { tone: 'neutral', icon: 'unknown', label: text.street.unchecked },
  unconfirmed: {
    tone: 'warning',
    icon: 'unknown',
    label: text.street.unconfirmed,
  },
  reduced: { tone: 'warning', icon: 'warning', label: text.street.reduced },
  lost: { tone: 'error', icon: 'error', label: text.street.lost },
  closed: { tone: 'error', icon: 'noAccess', label: text.street.closed },
  unknown: { tone: 'neutral', icon: 'unknown', label: text.street.unknown },
  none: { tone: 'neutral', icon: 'stairs', label: text.street.none },
};

export const LIFT_INDICATORS: Readonly<Record<LiftStatus, Indicator>> = {
  working: {
    tone: 'success',
    icon: 'success',
    label: text.lifts.statuses.working,
  },
  out: { tone: 'error', icon: 'error', label: text.lifts.statuses.out },
  unknown: {
    tone: 'neutral',
    icon: 'unknown',
    label: text.lifts.statuses.unknown,
  },
};

const DOUBT_INDICATORS: Readonly<Record<Doubt, Indicator>> = {
  noRouteInformation: ACCESS_INDICATORS.unknown,
  stairlift: { tone: 'warning', icon: 'warning', label: text.route.stairlift },
  message: ACCESS_INDICATORS.unconfirmed,
  liftsUnchecked: ACCESS_INDICATORS.unchecked,
};

/** The step-free badge of a station in a list. */
export function getStationIndicator(
  station: Station,
  conditions: StationConditions,
  platforms: Station['platforms'] = station.platforms
): Indicator {
  const streetAccess = getStreetAccess(station, conditions, platforms);
  const indicator = ACCESS_INDICATORS[streetAccess];
  return streetAccess === 'unchecked'
    ? {
        ...indicator,
        label: text.usualRatings[getStepFreeRating(station, platforms)],
      }
    : indicator;
}

export function getRouteIndicator(access: RouteAccess): Indicator {
  if (access.status === 'unconfirmed') return DOUBT_INDICATORS[access.doubt];
  if (access.status !== 'stepFree') return ACCESS_INDICATORS[access.status];
  return access.isDetour
    ? { tone: 'warning', icon: 'warning', label: text.route.detour }
    : ACCESS_INDICATORS.full;
}

export function getPlatformIndicator(
  station: Station,
  conditions: StationConditions,
  platform: Platform
): Indicator {
  const indicator = getRouteIndicator(
    getRouteAccess(station, conditions, getEntryEnds(platform))
  );
  if (indicator !== ACCESS_INDICATORS.full) return indicator;
  const isLevel = platform.services.every(
    (service) => getBoarding(service, conditions) === 'level'
  );
  return {
    ...indicator,
    label: isLevel ? text.route.toTrain : text.route.toPlatform,
  };
}

/** Where the colour does not say whether a station is step-free, the glyph does. */
export function getPinIcon(station: Station, pinStatus: PinStatus): IconName {
  if (PIN_COLOURS[pinStatus] === 'red') return 'error';
  if (station.stepFreeRating === 'none') return 'stairs';
  if (PIN_COLOURS[pinStatus] === 'amber') return 'warning';
  if (pinStatus === 'liftsUnknown') return 'unknown';
  if (station.stepFreeRating === 'partial') return 'partial';
  return pinStatus === 'noLifts' ? 'stepFree' : 'success';
}

export function formatPinStatus({
  pinStatus,
  conditions,
}: StationAccess): string {
  if (pinStatus !== 'liftsOut') return text.pin[pinStatus];
  return conditions.outLiftIds.length > 0
    ? text.liftsOutCount(conditions.outLiftIds.length)
    : text.liftFault;
}
