/** Returns "1 lift" or "2 lifts". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(
  items: readonly string[],
  conjunction: 'and' | 'or' = 'and'
): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

type OptionalText = string | false | undefined;

/** Joins the parts of a caption with a middle dot, omitting empty parts. */
export function joinCaption(...parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts of an accessibility label with commas, omitting empty parts. */
export function joinLabel(...parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Returns "350 m" below one kilometre and "1.2 km" from there. */
export function formatDistance(distanceMetres: number): string {
  const roundedMetres = Math.max(10, Math.round(distanceMetres / 10) * 10);
  return roundedMetres < 1000
    ? `${roundedMetres} m`
    : `${(distanceMetres / 1000).toFixed(1)} km`;
}
