import { deduplicate, groupBy, sortBy } from '@/core/collections/collections';
import { capitalise, formatList, joinCaption } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import type { OpeningHours, Toilet } from '@/features/network/domain/dataset';

const text = strings.toilets;

export interface ToiletDescription {
  readonly title: string;
  readonly details: string;
  readonly isAccessible: boolean;
}

function getAnswer(flag: boolean | undefined): 'yes' | 'no' | 'unknown' {
  if (flag === undefined) return 'unknown';
  return flag ? 'yes' : 'no';
}

function formatOpeningHours(hours: OpeningHours | undefined): string {
  if (!hours) return text.hoursUnknown;
  return `${text.days[hours.days]} ${formatList(hours.periods.map(({ from, to }) => text.period(from, to)))}`.trim();
}

function formatDetails(toilet: Toilet): string {
  return joinCaption(
    text.gates[getAnswer(toilet.insideGates)],
    toilet.notes,
    toilet.babyChange && text.babyChange,
    (toilet.accessible || toilet.needsRadarKey) &&
      text.radarKey[getAnswer(toilet.needsRadarKey)],
    toilet.needsStaff && text.askStaff,
    text.fee[getAnswer(toilet.hasFee)],
    formatOpeningHours(toilet.openingHours)
  );
}

/** Merges toilets that differ only in whom they are for. Accessible ones come first. */
export function describeToilets(
  toilets: readonly Toilet[]
): ToiletDescription[] {
  const groups = groupBy(
    sortBy(toilets, (toilet) => (toilet.accessible ? 0 : 1)),
    (toilet) => `${toilet.accessible}|${formatDetails(toilet)}`
  );
  return [...groups.values()].map((group) => {
    const [toilet] = group;
    const kinds = formatList(
      deduplicate(group.map(({ kind }) => text.kinds[kind]))
    );
    return {
      title: toilet.accessible ? text.accessible(kinds) : capitalise(kinds),
      details: formatDetails(toilet),
      isAccessible: toilet.accessible,
    };
  });
}
