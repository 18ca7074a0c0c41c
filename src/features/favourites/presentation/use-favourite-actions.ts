import { playHaptic } from '@/core/feedback/haptics';
import { useToastStore } from '@/core/feedback/toast-store';
import { strings } from '@/core/i18n/strings';

import {
  type Favourite,
  type FavouriteTarget,
  MAX_FAVOURITE_COUNT,
} from '../domain/favourites';
import { useFavouritesStore } from './favourites-store';

interface FavouriteActions {
  readonly saveTarget: (target: FavouriteTarget) => void;
  readonly removeWithUndo: (favourite: Favourite, name: string) => void;
}

/** Returns the store's actions with their haptics and messages. */
export function useFavouriteActions(): FavouriteActions {
  const store = useFavouritesStore();
  const toastStore = useToastStore();

  function showLimitMessage(): void {
    toastStore.setState({
      toast: { message: strings.dashboard.limitReached(MAX_FAVOURITE_COUNT) },
    });
  }

  return {
    saveTarget: (target) =>
      store
        .addFavourite(target)
        .match(() => playHaptic('save'), showLimitMessage),
    removeWithUndo: (favourite, name) => {
      store.removeFavourite(favourite.id);
      playHaptic('delete');
      toastStore.setState({
        toast: {
          message: strings.dashboard.removed(name),
          action: {
            label: strings.dashboard.undo,
            onPress: () =>
              store.restoreFavourite(favourite).orTee(showLimitMessage),
          },
        },
      });
    },
  };
}
