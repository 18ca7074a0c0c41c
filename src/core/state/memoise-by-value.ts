import { deepEqual } from 'fast-equals';
import { type FunctionComponent, memo, type NamedExoticComponent } from 'react';

/** Memoises a row whose props are rebuilt on each refresh, so that unchanged data does not re-render it. */
export function memoiseByValue<Props extends object>(
  component: FunctionComponent<Props>
): NamedExoticComponent<Props> {
  return memo(component, deepEqual);
}
