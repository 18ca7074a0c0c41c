import type { ReactNode } from 'react';

import { IconCircle } from '@/core/components/icon-circle';
import { ListRow } from '@/core/components/list-row';

import type { ToiletDescription } from './toilet-text';

export function ToiletRow({
  title,
  details,
  isAccessible,
}: ToiletDescription): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={details}
      leading={
        isAccessible ? (
          <IconCircle icon="stepFree" tone="info" />
        ) : (
          <IconCircle icon="toilet" />
        )
      }
    />
  );
}
