import { createRequiredContext } from '@/core/context/create-required-context';

import type { SearchIndex } from '../domain/station-search';

export const [SearchIndexContext, useSearchIndex] =
  createRequiredContext<SearchIndex>('SearchIndexContext');
