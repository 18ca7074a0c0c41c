const LINE_WORDS =
  'bakerloo|central|circle|district|hammersmith-city|jubilee|metropolitan|northern|piccadilly|victoria|waterloo-city|elizabeth|dlr|liberty|lioness|mildmay|suffragette|weaver|windrush';

// After these, a line's name equals its id, and "and" no longer occurs inside a list.
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/n['’]t\b/g, ' not'],
  [/['’]/g, ''],
  [/\bst\./g, 'st'],
  [/&/g, ' and '],
  [/\s\s+|[^\S ]/g, ' '],
  [/step ?[-\u2010-\u2014]? ?free/g, 'step free'],
  [/platfrom/g, 'platform'],
  [/\b(hamm\w* and city|h and c)\b/g, 'hammersmith-city'],
  [/waterloo and city/g, 'waterloo-city'],
  [/docklands light railway/g, 'dlr'],
  [/\b(\d+[ab]?|a) (?:and|or) (?=(?:\d+[ab]?|b)\b)/g, '$1, '],
  [
    new RegExp(
      ` and (?<=(?:${LINE_WORDS}|bound) and )(?=${LINE_WORDS}|\\w+bound)`,
      'g'
    ),
    ', ',
  ],
  // "The Northern line entrance" and "the entrance (platform 1)" name no platform.
  [
    /(?:\S+ line|national rail) (?=entrance|ticket hall|concourse|station)/g,
    '',
  ],
  [/entrance \([^)]*\)/g, 'entrance'],
];

const HEADLINE = /^[^.]{0,60}?(?:no step free access ?[-–:] ?)+/;

export interface MessageSentences {
  /** Whether the message opens with the "No Step Free Access" category, which has no scope. */
  readonly hasHeadline: boolean;
  readonly sentences: readonly string[];
}

/** Splits a message into lower-case sentences with one spelling for each recurring term. */
export function splitSentences(message: string): MessageSentences {
  const text = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    message.toLowerCase()
  );
  const body = text.replace(HEADLINE, '');
  return {
    hasHeadline: body !== text,
    sentences: body
      .split('.')
      .map((sentence) => sentence.trim())
      .filter(Boolean),
  };
}
