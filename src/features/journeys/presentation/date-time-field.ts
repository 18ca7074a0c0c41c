import type { ComponentType } from 'react';

import { createRequiredContext } from '@/core/context/create-required-context';

/** A field that shows and takes a time in Europe/London. */
export interface DateTimeFieldProps {
  readonly label: string;
  readonly valueMs: number;
  readonly minMs: number;
  readonly maxMs: number;
  readonly onChange: (valueMs: number) => void;
}

export const [DateTimeFieldContext, useDateTimeField] = createRequiredContext<{
  readonly DateTimeField: ComponentType<DateTimeFieldProps>;
}>('DateTimeFieldContext');
