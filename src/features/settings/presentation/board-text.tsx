import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/core/components/app-text';
import { usePalette } from '@/core/theme/use-palette';

import { useSetting } from './settings-store';

/** Amber text for a `Board`, in dot matrix unless the user chose the plain font. */
export function BoardText({ colour, ...textProps }: AppTextProps): ReactNode {
  const palette = usePalette();
  const isPlain = useSetting('plainBoardFont');
  return (
    <AppText
      {...textProps}
      variant={isPlain ? 'boardPlain' : 'board'}
      colour={colour ?? palette.board.foreground}
    />
  );
}
