/** What one sentence says. `scope` is the text that names the affected places. */
export type Statement =
  | {
      readonly kind: 'noAccess' | 'liftOut' | 'closure' | 'bypass';
      readonly scope: string;
    }
  | { readonly kind: 'boardingRamps'; readonly removesLevelAccess: boolean }
  /** Something negative about access, in no known form. */
  | { readonly kind: 'unrecognised' };

const UNAVAILABLE =
  '(?:is|are|will be|remains?) (?:currently |temporarily )?(?:not available|no longer available|unavailable|not in service|not working|out of (?:service|order|use))';

// In each pattern, the capture groups together are the scope.
const SCOPED_PATTERNS = [
  [
    'noAccess',
    new RegExp(
      `step free (?:access|exit|entry|interchange)(.*?) (?:${UNAVAILABLE}|will not be available)(.*)`
    ),
  ],
  [
    'noAccess',
    /\bno step free(?: access| exit| entry| interchange| route)?(?: lift service)?(?: (?:is )?available)?(.*)/,
  ],
  [
    'liftOut',
    new RegExp(`\\blifts?\\b(?: \\w{1,2}(?= is))?(.*?) ${UNAVAILABLE}(.*)`),
  ],
  ['liftOut', /\bno lifts? (?:service|access|in service)(.*)/],
  ['closure', /(?:^|[,:])([^,:]*trains) (?:will|do|are) not (?:call|stop)/],
  // The lookbehind rejects "the stairs to platform 2 are closed".
  [
    'closure',
    /(?:^|[,:])([^,:]*(?=platform)(?<!\b(?:between|to|on|from|at) (?:the |these )?(?:\S+ line |\w+bound )*)platforms?(?: [\d, ]+)?)(?: at [\w ]+?)? (?:is|are|will be) closed/,
  ],
] as const;

const ACCESS_TERM = /step free|\bramps?\b|wheelchair|level access/;
const LIFT_TERM = /\blifts?\b/;
const PROBLEM_TERM =
  /\b(?:no|not|cannot|without|unable|unavailable|suspended|withdrawn|out of|lost|loss|broken|fault|faulty|failed|failure|closed|affected|disrupted|limited|restricted)\b/;

const BOARDING_AID_PATTERNS = [
  /(?:boarding|mini) ramps?|ramps? providing level access/,
  /between (?:the )?(?:platforms? and (?:the )?trains?|trains? and (?:the )?platforms?)/,
];

const STREET_NAME =
  '(?:\\w+ ){1,3}(?:road|rd|street|st|lane|way|square|place|approach)';

// A bypass restores access, so only these exact forms count as one.
const BYPASS_PATTERNS = [
  /\b(?:use|using|via) (?:the )?(?:other |alternative |main |side )?(?:entrance|ramps?|lifts?)\b/,
  /\benter via the (?:car park|concourse)\b|alternative lift is available/,
  new RegExp(
    `\\b(?:use|using|via) ${STREET_NAME} entrance|\\benter via ${STREET_NAME}$`
  ),
];

// A bus, a train, another station and a route with steps are not step-free ways through this station.
const NOT_A_BYPASS_PATTERNS = [
  /\bbus(?:es)?\b(?! station)|\btake\b.*\btrain\b|\b(?:change|alight) at\b|\b(?:travel|go|continue) to\b/,
  /\bnearby\b|(?:entrance|ramps?|lifts?) at (?!the station|this )/,
  /\b(?:stairs|staircase|steps|escalators?)\b/,
];

const CAUSE_OR_DURATION =
  /\s*\b(?:due to|because|while|until|from now|this is)\b.*/;

function cleanScope(scope: string): string {
  // TfL has written "due to platform 4" for "to platform 4".
  return scope
    .replace('due to platform', 'to platform')
    .replace(CAUSE_OR_DURATION, '')
    .trim();
}

function matchesAny(sentence: string, patterns: readonly RegExp[]): boolean {
  return patterns.some((pattern) => pattern.test(sentence));
}

export function parseStatement(sentence: string): Statement | undefined {
  if (!PROBLEM_TERM.test(sentence)) {
    const isBypass =
      matchesAny(sentence, BYPASS_PATTERNS) &&
      !matchesAny(sentence, NOT_A_BYPASS_PATTERNS);
    return isBypass ? { kind: 'bypass', scope: sentence } : undefined;
  }
  if (matchesAny(sentence, BOARDING_AID_PATTERNS))
    return {
      kind: 'boardingRamps',
      removesLevelAccess: !sentence.includes('boarding ramp'),
    };

  for (const [kind, pattern] of SCOPED_PATTERNS) {
    const match = pattern.exec(sentence);
    if (match)
      return { kind, scope: match.slice(1).map(cleanScope).join(' ').trim() };
  }
  if (ACCESS_TERM.test(sentence)) return { kind: 'unrecognised' };
  return LIFT_TERM.test(sentence) ? { kind: 'liftOut', scope: '' } : undefined;
}
