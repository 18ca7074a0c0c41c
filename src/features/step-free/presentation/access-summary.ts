import type { BannerProps } from '@/core/components/banner';
import { strings } from '@/core/i18n/strings';
import type { Network } from '@/features/network/domain/network';
import { getLineGroups } from '@/features/network/domain/platforms';
import type { Station } from '@/features/network/domain/station';
import { formatLines } from '@/features/network/presentation/network-text';

import { formatPlatforms } from '../domain/guides/guide-steps';
import { getEntryEnds, getRouteAccess } from '../domain/route-access';
import {
  getEntryAccesses,
  getStreetAccess,
  isDisrupted,
  PIN_COLOURS,
  type StationAccess,
} from '../domain/station-access';
import type { StationConditions } from '../domain/station-conditions';
import { formatPinStatus, getPinIcon, PIN_TONES } from './indicators';

const text = strings.access.effects;

/** Returns the static rating, worded as "normally" unless it is known to hold now. */
export function formatRating(
  station: Station,
  conditions: StationConditions
): string {
  const streetAccess = getStreetAccess(station, conditions);
  if (streetAccess === 'unknown') return strings.access.ratingUnknown;
  return (
    streetAccess === station.stepFreeRating
      ? strings.access.ratings
      : strings.access.usualRatings
  )[station.stepFreeRating];
}

function describeOutLifts(
  station: Station,
  conditions: StationConditions
): string | undefined {
  const lifts = station.lifts.filter((lift) =>
    conditions.outLiftIds.includes(lift.id)
  );
  const [firstLift] = lifts;
  if (!firstLift) return undefined;
  return lifts.length === 1
    ? text.liftOut(
        firstLift.name,
        `${firstLift.servesFrom} to ${firstLift.servesTo}`
      )
    : text.liftsOut(lifts.map((lift) => lift.name));
}

function describePlatforms(
  network: Network,
  station: Station,
  conditions: StationConditions,
  status: 'lost' | 'closed'
): string | false {
  const names = getLineGroups(station).flatMap(({ lineIds, platforms }) => {
    const affected = platforms.filter(
      (platform) =>
        getRouteAccess(station, conditions, getEntryEnds(platform)).status ===
        status
    );
    if (affected.length === 0) return [];
    return affected.length === platforms.length
      ? formatLines(network, lineIds)
      : `${formatLines(network, lineIds)} ${formatPlatforms(affected)}`;
  });
  return names.length > 0 && text[status](names);
}

function canChangeStepFree(
  station: Station,
  conditions: StationConditions
): boolean {
  const { platforms } = station;
  return (
    getLineGroups(station).length > 1 &&
    platforms.every((from) =>
      platforms.every(
        (to) =>
          getRouteAccess(station, conditions, {
            from: from.nodeIndex,
            to: to.nodeIndex,
          }).status === 'stepFree'
      )
    )
  );
}

function describeEffect(
  network: Network,
  station: Station,
  { pinStatus, conditions }: StationAccess
): string {
  if (pinStatus === 'closed') return '';
  if (pinStatus === 'noAccess')
    return canChangeStepFree(station, conditions) ? text.changeRemains : '';
  const accesses = getEntryAccesses(station, conditions);
  const losses = [
    describePlatforms(network, station, conditions, 'closed'),
    describePlatforms(network, station, conditions, 'lost'),
    accesses.some(
      (access) => access.status === 'unconfirmed' && access.doubt === 'message'
    ) && text.unconfirmed,
    conditions.denials.some(({ kind }) => kind === 'change') && text.changeLost,
    conditions.denials.some(({ kind }) => kind === 'boardingRamps') &&
      text.noRamps,
  ].filter(Boolean);
  if (losses.length > 0) return losses.join(' ');
  if (station.stepFreeRating === 'none')
    return `${formatRating(station, conditions)}.`;
  if (conditions.unknownLiftIds.length > 0) return text.unconfirmed;
  return accesses.some((access) => 'isDetour' in access && access.isDetour)
    ? text.detour
    : text.unaffected;
}

/** Describes a station's lifts and their effect on access, as a banner. */
export function getAccessSummary(
  network: Network,
  station: Station,
  access: StationAccess
): BannerProps {
  const { pinStatus, conditions } = access;
  return {
    tone: PIN_TONES[PIN_COLOURS[pinStatus]],
    icon: getPinIcon(station, pinStatus),
    title: formatPinStatus(access),
    body: isDisrupted(pinStatus)
      ? [
          describeOutLifts(station, conditions),
          describeEffect(network, station, access),
        ]
          .filter(Boolean)
          .join(' ')
      : formatRating(station, conditions),
  };
}
