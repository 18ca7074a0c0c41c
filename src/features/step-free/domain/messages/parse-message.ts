import { normaliseName } from '@/features/network/domain/names';
import { isAtStop } from '@/features/network/domain/platforms';

import { createPlatformDenial, type Denial } from '../denial';
import {
  resolvePlatformScope,
  type ScopeContext,
  splitClauses,
} from './platform-scope';
import { splitSentences } from './sentences';
import { parseStatement, type Statement } from './statements';

export interface MessageContext extends ScopeContext {
  /** True if the message comes with lift ids that the graph can apply. */
  readonly hasKnownLifts: boolean;
}

// Every statement contains one of these. Most notices contain none, and need no parsing.
const KEYWORDS = [
  'step',
  'lift',
  'ramp',
  'wheelchair',
  'access',
  'closed',
  'trains',
];

const WHOLE_STATION =
  /^(?:(?:at|to|from|to\/from|throughout) (?:this|the|the whole) station|here|today)?$/;
const STREET_LEVEL = /(?:^|\b(?:the|to|from|between|and) )street\b/;
const STATION_AREA =
  /\b(?:entrance|exit|hall|concourse|\w*bridge|road|street|lane|way|approach|square|place|car park|bus station)\b/;

function mentionsName(scope: string, name: string): boolean {
  return ` ${normaliseName(scope)} `.includes(` ${normaliseName(name)} `);
}

function resolveChange(
  context: MessageContext,
  scope: string
): Denial | undefined {
  if (!scope.startsWith('between ')) return undefined;
  const [firstClause = '', ...otherClauses] = splitClauses(scope);
  const [platforms, otherPlatforms] = [
    firstClause,
    otherClauses.join(' and '),
  ].map((side) => resolvePlatformScope(context, side));
  if (typeof platforms !== 'object' || typeof otherPlatforms !== 'object')
    return undefined;
  return {
    kind: 'change',
    platformIds: platforms.map(({ id }) => id),
    otherPlatformIds: otherPlatforms.map(({ id }) => id),
  };
}

/** Resolves a scope that names no platform. */
function resolveArea(
  { network, station, hasKnownLifts }: MessageContext,
  scope: string
): Denial {
  if (STREET_LEVEL.test(scope))
    return createPlatformDenial('street', station.platforms);
  // "Between an entrance and the footbridge" leaves the entrance itself usable.
  const entranceName =
    /^(?:to\/from|to and from|to|from|via|at) (?:the )?(?:entrance on )?(.+?)(?: entrance)?$/.exec(
      scope
    )?.[1] ?? '';
  const entranceIds = station.entranceIds.filter((entranceId) => {
    const { name, isNameEstimated } = network.getEntrance(entranceId);
    return (
      name &&
      !isNameEstimated &&
      normaliseName(name) === normaliseName(entranceName)
    );
  });
  const isExplained =
    entranceIds.length > 0 || (hasKnownLifts && STATION_AREA.test(scope));
  return isExplained
    ? { kind: 'entrance', entranceIds }
    : createPlatformDenial('doubt', station.platforms);
}

function resolveNoAccess(context: MessageContext, scope: string): Denial {
  const { network, station } = context;
  const namesOnlyStation =
    normaliseName(scope.replace(/^(?:at|to) | station$/g, '')) ===
    normaliseName(station.name);
  if (WHOLE_STATION.test(scope) || namesOnlyStation)
    return createPlatformDenial('platforms', station.platforms);
  const isAboutLink =
    scope.startsWith('between ') &&
    station.linkedStationIds.some((stationId) =>
      mentionsName(scope, network.getStation(stationId).name)
    );
  if (isAboutLink) return { kind: 'sharedLifts' };

  const platforms = resolvePlatformScope(context, scope);
  if (platforms === 'unresolved')
    return createPlatformDenial('doubt', station.platforms);
  if (!platforms) return resolveArea(context, scope);
  return (
    resolveChange(context, scope) ??
    createPlatformDenial('platforms', platforms)
  );
}

function resolveStatement(
  context: MessageContext,
  statement: Statement,
  hasHeadline: boolean
): Denial[] {
  switch (statement.kind) {
    case 'noAccess':
      return [resolveNoAccess(context, statement.scope)];
    case 'liftOut': {
      if (context.hasKnownLifts && !statement.scope) return [];
      const denial = resolveNoAccess(context, statement.scope);
      // Without the headline, the message leaves open that another lift serves the platforms.
      return [
        !hasHeadline && 'platformIds' in denial
          ? { kind: 'doubt', platformIds: denial.platformIds }
          : denial,
      ];
    }
    case 'closure': {
      const platforms = resolvePlatformScope(context, statement.scope);
      return [
        typeof platforms === 'object'
          ? createPlatformDenial('closure', platforms)
          : createPlatformDenial('doubt', context.station.platforms),
      ];
    }
    case 'boardingRamps':
      return [statement];
    case 'bypass':
    case 'unrecognised':
      return [];
  }
}

/** A bypass that names no platform is for everything that the message denies. */
function getBypassedPlatformIds(
  context: MessageContext,
  statement: Statement
): string[] {
  if (
    statement.kind !== 'bypass' ||
    /\bother (?:\w+ )?(?:platforms?|lines?)\b/.test(statement.scope)
  )
    return [];
  const platforms =
    resolvePlatformScope(context, statement.scope) ?? context.station.platforms;
  return platforms === 'unresolved'
    ? []
    : platforms.map((platform) => platform.id);
}

/** Returns the access that a lift message or station notice removes. */
export function parseMessage(
  context: MessageContext,
  message: string
): Denial[] {
  const lowerCaseMessage = message.toLowerCase();
  if (!KEYWORDS.some((keyword) => lowerCaseMessage.includes(keyword)))
    return [];

  const { hasHeadline, sentences } = splitSentences(message);
  const statements = sentences.flatMap(
    (sentence) => parseStatement(sentence) ?? []
  );
  const denials = statements.flatMap((statement) =>
    resolveStatement(context, statement, hasHeadline)
  );
  if (
    denials.length === 0 &&
    (hasHeadline || statements.some(({ kind }) => kind === 'unrecognised'))
  ) {
    denials.push(createPlatformDenial('doubt', context.station.platforms));
  }

  const bypassedIds = statements.flatMap((statement) =>
    getBypassedPlatformIds(context, statement)
  );
  return denials.map((denial) =>
    'platformIds' in denial && denial.kind !== 'closure'
      ? {
          ...denial,
          platformIds: denial.platformIds.filter(
            (id) => !bypassedIds.includes(id)
          ),
        }
      : denial
  );
}

/**
 * Returns the effect of a closure notice. It closes the platforms that it names,
 * or else those of its stops, and then leaves the station's other stops in doubt.
 */
export function parseClosure(
  context: ScopeContext,
  message: string,
  stopIds: readonly string[]
): Denial[] {
  const platformClosures = parseMessage(
    { ...context, hasKnownLifts: false },
    message
  ).filter(({ kind }) => kind === 'closure');
  if (platformClosures.length > 0) return platformClosures;
  const { platforms } = context.station;
  const stopPlatforms = platforms.filter((platform) =>
    stopIds.some((stopId) => isAtStop(platform, stopId))
  );
  return [
    createPlatformDenial(
      'closure',
      stopPlatforms.length > 0 ? stopPlatforms : platforms
    ),
    createPlatformDenial('doubt', platforms),
  ];
}
