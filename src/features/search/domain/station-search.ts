import { deduplicate } from '@/core/collections/collections';
import { canonicaliseWord, splitWords } from '@/features/network/domain/names';
import type { Station } from '@/features/network/domain/station';

import { matchesWithOneEdit } from './one-edit-match';

export const MAX_RESULT_COUNT = 30;

const MAX_QUERY_LENGTH = 80;
const MIN_TYPO_QUERY_LENGTH = 4;
const STATION_SUFFIX =
  /(?<=.)(?: (?:underground|overground|tube|dlr|rail|station|stn))+$/;

/** One spelling of a station's name or alias. */
interface SearchEntry {
  readonly station: Station;
  /** The words joined without spaces, so that spacing in a query does not matter. */
  readonly text: string;
  readonly wordStarts: readonly number[];
}

export type SearchIndex = readonly SearchEntry[];

interface Query {
  readonly text: string;
  readonly words: readonly string[];
}

type Matcher = (entry: SearchEntry, query: Query) => boolean;

/** Returns the words as written, and abbreviated without "and". */
function getSpellings(words: readonly string[]): (readonly string[])[] {
  const shortWords = words
    .filter((word) => word !== 'and')
    .map(canonicaliseWord);
  return shortWords.length === 0 || shortWords.join() === words.join()
    ? [words]
    : [words, shortWords];
}

function createEntry(station: Station, words: readonly string[]): SearchEntry {
  const wordStarts: number[] = [];
  let text = '';
  for (const word of words) {
    wordStarts.push(text.length);
    text += word;
  }
  return { station, text, wordStarts };
}

/** Entries are in tie-break order: names before aliases, then stations with more lines first. */
export function createSearchIndex(stations: readonly Station[]): SearchIndex {
  const sortedStations = [...stations].sort(
    (a, b) => b.lineIds.length - a.lineIds.length
  );
  const createEntries = (station: Station, name: string): SearchEntry[] =>
    getSpellings(splitWords(name)).map((words) => createEntry(station, words));
  return [
    ...sortedStations.flatMap((station) =>
      createEntries(station, station.name)
    ),
    ...sortedStations.flatMap((station) =>
      station.aliases.flatMap((alias) => createEntries(station, alias))
    ),
  ];
}

function hasWordPrefix(
  { text, wordStarts }: SearchEntry,
  prefix: string
): boolean {
  return wordStarts.some((start) => text.startsWith(prefix, start));
}

/** From the best kind of match to the worst. */
const MATCHERS: readonly Matcher[] = [
  (entry, query) => entry.text === query.text,
  (entry, query) => entry.text.startsWith(query.text),
  (entry, query) => hasWordPrefix(entry, query.text),
  (entry, query) => query.words.every((word) => hasWordPrefix(entry, word)),
  (entry, query) => entry.text.includes(query.text),
];

function findTypoMatches(index: SearchIndex, { text }: Query): SearchEntry[] {
  if (text.length < MIN_TYPO_QUERY_LENGTH) return [];
  // One edit leaves one of these two parts intact, which rules out most entries quickly.
  const middle = Math.floor(text.length / 2);
  const [head, tail] = [text.slice(0, middle), text.slice(middle + 1)];
  const candidates = index.filter(
    (entry) => entry.text.includes(head) || entry.text.includes(tail)
  );
  return [
    ...candidates
      .filter((entry) => matchesWithOneEdit(entry.text, 0, text))
      .sort((a, b) => a.text.length - b.text.length),
    ...candidates.filter((entry) =>
      entry.wordStarts.some((start) =>
        matchesWithOneEdit(entry.text, start, text)
      )
    ),
  ];
}

/** Matches names and aliases regardless of case, accents and punctuation. A typo counts only if nothing else matches. */
export function findStationsByQuery(
  index: SearchIndex,
  input: string
): Station[] {
  const phrase = splitWords(input.trim().slice(0, MAX_QUERY_LENGTH))
    .join(' ')
    .replace(STATION_SUFFIX, '');
  if (!phrase) return [];
  const queries = getSpellings(phrase.split(' ')).map((words) => ({
    words,
    text: words.join(''),
    candidates: words.reduce(
      (entries, word) => entries.filter((entry) => entry.text.includes(word)),
      index
    ),
  }));

  const stations = new Set<Station>();
  for (const isMatch of MATCHERS) {
    for (const query of queries) {
      for (const entry of query.candidates) {
        if (stations.size === MAX_RESULT_COUNT) return [...stations];
        if (isMatch(entry, query)) stations.add(entry.station);
      }
    }
  }
  if (stations.size > 0) return [...stations];
  return deduplicate(
    queries
      .flatMap((query) => findTypoMatches(index, query))
      .map((entry) => entry.station)
  ).slice(0, MAX_RESULT_COUNT);
}
