import type { ReactNode } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { strings } from '@/core/i18n/strings';
import { AMBER } from '@/core/theme/palette';
import { usePalette } from '@/core/theme/use-palette';

import { type FavouriteTarget, findFavourite } from '../domain/favourites';
import { useFavourites } from './favourites-store';
import { useFavouriteActions } from './use-favourite-actions';

export function SaveToggle({
  name,
  ...target
}: FavouriteTarget & { readonly name: string }): ReactNode {
  const palette = usePalette();
  const favourite = findFavourite(useFavourites(), target);
  const { saveTarget, removeWithUndo } = useFavouriteActions();

  if (!favourite)
    return (
      <IconButton
        icon="star"
        label={strings.dashboard.save(name)}
        onPress={() => saveTarget(target)}
      />
    );
  return (
    <IconButton
      icon="star"
      label={strings.dashboard.unsave(name)}
      colour={palette.tones.warning.foreground}
      fill={AMBER}
      onPress={() => removeWithUndo(favourite, name)}
    />
  );
}
