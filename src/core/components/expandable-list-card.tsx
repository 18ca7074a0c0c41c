import { type ReactElement, type ReactNode, useState } from 'react';

import { strings } from '../i18n/strings';
import { ListCard } from './card';
import { ExpandButton } from './expand-button';

interface ExpandableListCardProps {
  /** The plural noun for the rows. */
  readonly name: string;
  readonly visibleRowCount: number;
  readonly children: readonly ReactElement[];
}

/** A list that starts collapsed, unless that would hide only one row. */
export function ExpandableListCard({
  name,
  visibleRowCount,
  children: rows,
}: ExpandableListCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length <= visibleRowCount + 1) return <ListCard>{rows}</ListCard>;
  return (
    <ListCard>
      {isExpanded ? rows : rows.slice(0, visibleRowCount)}
      <ExpandButton
        label={
          isExpanded
            ? strings.common.showFewer(name)
            : strings.common.showAll(rows.length, name)
        }
        isExpanded={isExpanded}
        onChange={setIsExpanded}
      />
    </ListCard>
  );
}
