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
  ['closure', /([^,:]*trains) (?:will|do|are) not (?:call|stop)/],
  // The lookbehind rejects "the stairs to platform 2 are closed".
  [
    'closure',
    /([^,:]*(?<!\b(?:between|to|on|from|at) (?:the |these )?(?:\S+ line |\w+bound )*)platforms?(?: [\d, ]+)?)(?: at [\w ]+?)? (?:is|are|will be) closed/,
  ],
] as const;

const ACCESS_TERM = /step free|\blifts?\b|\bramps?\b|wheelchair|level access/;
const BOARDING_AID =
  /(?:boarding|mini) ramps?|ramps? providing level access|between (?:the )?(?:platforms? and (?:the )?trains?|trains? and (?:the )?platforms?)/;
const NEGATION =
  /\b(?:no|not|cannot|isnt|arent|unable|unavailable|suspended|withdrawn|out of (?:service|order|use))\b/;

const BYPASS =
  /\b(?:use|using|via)\b.*\b(?:entrance|ramps?|lifts?)\b|\benter (?:the station )?via|alternative lift/;
// A bus, a train or another station's entrance is not a way through this station.
const ELSEWHERE =
  /\bbus(?:es)?\b(?! station)|\btake\b.*\btrain\b|\b(?:change|alight) at\b|\b(?:travel|go|continue) to\b|\bnearby\b|(?:entrance|ramps?|lifts?) at (?!the |this )|\b(?:use|via) (?!the )[\w ]+ station/;

const CAUSE_OR_DURATION =
  /\s*\b(?:due to|because|while|until|from now|this is)\b.*/;

function cleanScope(scope: string): string {
  // TfL has written "due to platform 4" for "to platform 4".
  return scope
    .replace('due to platform', 'to platform')
    .replace(CAUSE_OR_DURATION, '')
    .trim();
}

export function parseStatement(sentence: string): Statement | undefined {
  if (!NEGATION.test(sentence) && !sentence.includes('closed')) {
    return BYPASS.test(sentence) && !ELSEWHERE.test(sentence)
      ? { kind: 'bypass', scope: sentence }
      : undefined;
  }
  if (BOARDING_AID.test(sentence))
    return {
      kind: 'boardingRamps',
      removesLevelAccess: !sentence.includes('boarding ramp'),
    };

  for (const [kind, pattern] of SCOPED_PATTERNS) {
    const match = pattern.exec(sentence);
    if (match)
      return { kind, scope: match.slice(1).map(cleanScope).join(' ').trim() };
  }
  return ACCESS_TERM.test(sentence) ? { kind: 'unrecognised' } : undefined;
}
