import { deduplicate } from '@/core/collections/collections';
import { getOffsetMetres } from '@/core/location/geometry';
import { getOnwardHops } from '@/features/network/domain/line-routes';
import { normaliseName } from '@/features/network/domain/names';
import type { Network } from '@/features/network/domain/network';
import {
  getLinePlatforms,
  getPlatformLineIds,
} from '@/features/network/domain/platforms';
import {
  type Direction,
  DIRECTIONS,
  type Platform,
  type Station,
} from '@/features/network/domain/station';

export interface ScopeContext {
  readonly network: Network;
  readonly station: Station;
}

/** `undefined` if the text is not about platforms. Empty if it is about another operator's. */
export type PlatformScope = readonly Platform[] | 'unresolved' | undefined;

const PLATFORM_TERM =
  /\b(?:platforms?|lines?|trains|services|dlr|\w+bound|overground|underground)\b/;
const EVERY_PLATFORM =
  /^(?:(?:to|from|to\/from|for|between|the|all|both|any|either) )*platforms?(?: level)?$/;
const PLATFORM_NUMBERS =
  /platforms? ((?:(?:\d+[ab]?|[abd])\b(?:, | ?[-/] ?| to )?)+)/g;
const OTHER_OPERATOR =
  /\b(?:national rail|thameslink|southern|southeastern|south western|london northwestern|greater anglia|great northern|great western|gwr|chiltern|c2c|trams?)\b/;
const MODE_TERMS = {
  tube: /\b(?:underground|tube)\b/,
  overground: /\boverground\b/,
  dlr: /\bdlr\b/,
  elizabeth: /\belizabeth\b/,
};

/** Splits at each "and", except inside brackets and lists of destinations. */
export function splitClauses(scope: string): string[] {
  return scope
    .replace(/\([^)]*\)|towards .*?(?= and (?:the|to|for) |$)/g, (group) =>
      group.replaceAll(' and ', ' + ')
    )
    .replace('to and from', 'to/from')
    .split(' and ');
}

function parsePlatformNumbers(clause: string): string[] {
  return [...clause.matchAll(PLATFORM_NUMBERS)].flatMap(([, list = '']) => {
    const expandedList = list.replace(
      /(\d+)(?: ?- ?| to )(\d+)/g,
      (_range, first: string, last: string) =>
        Array.from(
          { length: Number(last) - Number(first) + 1 },
          (_, index) => Number(first) + index
        ).join()
    );
    return expandedList.toUpperCase().match(/\b(?:\d+[AB]?|[ABD])\b/g) ?? [];
  });
}

/** Returns the platforms of each line or operator that `text` names. */
function findNamedPlatformSets(
  { network, station }: ScopeContext,
  text: string
): Platform[][] {
  const words = text.replace(OTHER_OPERATOR, '').split(/[^\w-]+/);
  const namedLineIds = station.lineIds.filter((lineId) =>
    words.includes(lineId)
  );
  const lineIds =
    namedLineIds.length > 0
      ? namedLineIds
      : station.lineIds.filter((lineId) =>
          MODE_TERMS[network.getLine(lineId).mode].test(text)
        );
  const sets = lineIds.map((lineId) => getLinePlatforms(station, lineId));
  return OTHER_OPERATOR.test(text)
    ? [
        ...sets,
        station.platforms.filter(
          (platform) => platform.isSharedWithNationalRail
        ),
      ]
    : sets;
}

function getOnwardStationIds(
  { network }: ScopeContext,
  platform: Platform
): string[] {
  const hops = getPlatformLineIds(platform).flatMap((lineId) =>
    getOnwardHops(network.getLine(lineId), platform.id).flat()
  );
  return deduplicate(hops.map((hop) => hop.toStationId));
}

function leavesInDirection(
  context: ScopeContext,
  platform: Platform,
  direction: Direction
): boolean {
  const [nextStationId] = getOnwardStationIds(context, platform);
  if (!nextStationId) return false;
  const { north, east } = getOffsetMetres(
    context.station,
    context.network.getStation(nextStationId)
  );
  return (
    {
      northbound: north,
      southbound: -north,
      eastbound: east,
      westbound: -east,
    }[direction] > 0
  );
}

/** A message may call an eastbound platform northbound if its trains head north. */
function filterByDirection(
  context: ScopeContext,
  platforms: readonly Platform[],
  directions: readonly Direction[]
): Platform[] {
  const signedPlatforms = platforms.filter(
    ({ direction }) => !direction || directions.includes(direction)
  );
  if (signedPlatforms.some(({ direction }) => direction))
    return signedPlatforms;
  return platforms.filter((platform) =>
    directions.some((direction) =>
      leavesInDirection(context, platform, direction)
    )
  );
}

function filterByDestination(
  context: ScopeContext,
  platforms: readonly Platform[],
  destinations: string
): Platform[] {
  const text = ` ${normaliseName(destinations)} `;
  const isNamed = (name: string): boolean =>
    text.includes(` ${name.slice(0, 2).toLowerCase()}`) &&
    text.includes(` ${normaliseName(name)} `);
  return platforms.filter((platform) =>
    getOnwardStationIds(context, platform)
      .map(context.network.getStation)
      .some(({ name, aliases }) => isNamed(name) || aliases.some(isNamed))
  );
}

/** Applies the most specific selector present: numbers, then direction, then destination. */
function resolveClause(context: ScopeContext, clause: string): PlatformScope {
  const { station } = context;
  const [subject = '', destinations] = clause.split(/\btowards\b/);
  if (
    !PLATFORM_TERM.test(clause) &&
    !OTHER_OPERATOR.test(clause) &&
    !destinations
  )
    return undefined;
  if (EVERY_PLATFORM.test(clause)) return station.platforms;

  const namedSets = findNamedPlatformSets(context, subject);
  const candidateSets = namedSets.length > 0 ? namedSets : [station.platforms];
  const numbers = parsePlatformNumbers(clause);
  if (numbers.length > 0) {
    const knownNumbers = [
      ...station.otherPlatformNumbers,
      ...station.platforms.map((platform) => platform.number),
    ];
    if (!numbers.some((number) => knownNumbers.includes(number)))
      return 'unresolved';
    return candidateSets
      .flat()
      .filter((platform) => numbers.includes(platform.number));
  }

  const directions = DIRECTIONS.filter((direction) =>
    subject.includes(direction)
  );
  if (
    namedSets.length === 0 &&
    (/\blines?\b/.test(subject) || (directions.length === 0 && !destinations))
  )
    return 'unresolved';
  const matchedSets = candidateSets
    .filter((platforms) => platforms.length > 0)
    .map((platforms) => {
      if (directions.length > 0)
        return filterByDirection(context, platforms, directions);
      return destinations
        ? filterByDestination(context, platforms, destinations)
        : platforms;
    });
  return matchedSets.some((platforms) => platforms.length === 0)
    ? 'unresolved'
    : matchedSets.flat();
}

/** Resolves text such as "the eastbound District line and platform 3" to platforms. */
export function resolvePlatformScope(
  context: ScopeContext,
  scope: string
): PlatformScope {
  const results = splitClauses(
    scope.replace(/\btrains to (?!\/)/g, 'trains towards ')
  ).map((clause) => resolveClause(context, clause));
  if (results.every((result) => result === undefined)) return undefined;
  if (results.includes('unresolved')) return 'unresolved';
  return deduplicate(
    results.flatMap((result) => (typeof result === 'object' ? result : []))
  );
}
