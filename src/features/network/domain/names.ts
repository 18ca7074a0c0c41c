import { formatList } from '@/core/i18n/formatting';

import type { Line } from './line';
import type { Platform } from './station';

const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['street', 'st'],
  ['rd', 'road'],
  ['sq', 'square'],
  ['jn', 'junction'],
  ['jct', 'junction'],
  ['pk', 'park'],
  ['ct', 'court'],
  ['ave', 'avenue'],
  ['x', 'cross'],
]);

/** Splits `text` into lower-case words without accents or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`]/g, '')
    .replace(/[&+]/g, ' and ');
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

/** Maps a word and its abbreviations to one spelling. */
export function canonicaliseWord(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/** Returns a form in which every usual spelling of a name is equal. */
export function normaliseName(name: string): string {
  return splitWords(name).map(canonicaliseWord).join(' ');
}

/** Returns "Victoria line", "Circle and District lines" or "Jubilee line and DLR". */
export function formatLineNames(
  lines: readonly Pick<Line, 'name' | 'mode'>[]
): string {
  const names = lines
    .filter((line) => line.mode !== 'dlr')
    .map((line) => line.name);
  const dlrNames = lines
    .filter((line) => line.mode === 'dlr')
    .map((line) => line.name);
  if (names.length === 0) return formatList(dlrNames);
  return formatList([
    `${formatList(names)} ${names.length === 1 ? 'line' : 'lines'}`,
    ...dlrNames,
  ]);
}

/** Returns "platform 1" or "platforms 1 and 2". */
export function formatPlatformNumbers(platforms: readonly Platform[]): string {
  const numbers = formatList(platforms.map((platform) => platform.number));
  return `${platforms.length === 1 ? 'platform' : 'platforms'} ${numbers}`;
}

/** Returns "ticket hall" for "the ticket hall". */
export function removeArticle(nounPhrase: string): string {
  return nounPhrase.replace(/^the /, '');
}
