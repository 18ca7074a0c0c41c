/**
 * Whether `text` has, from `start`, a prefix within one edit of `query`. An edit
 * inserts, deletes or replaces a letter, or swaps two adjacent letters.
 */
export function matchesWithOneEdit(
  text: string,
  start: number,
  query: string
): boolean {
  let index = 0;
  while (index < query.length && query[index] === text[start + index])
    index += 1;
  const position = start + index;
  const rest = query.slice(index + 1);
  const isSwapped =
    query[index] === text[position + 1] && query[index + 1] === text[position];
  return (
    text.startsWith(rest, position + 1) ||
    text.startsWith(rest, position) ||
    text.startsWith(query.slice(index), position + 1) ||
    (isSwapped && text.startsWith(query.slice(index + 2), position + 2))
  );
}
