import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Board } from '@/core/components/board';
import { ListCard } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { IconCircle } from '@/core/components/icon-circle';
import { ListRow } from '@/core/components/list-row';
import { Screen, ScrollContent } from '@/core/components/screen';
import { DetailHeader } from '@/core/components/screen-header';
import { Section } from '@/core/components/section';
import { SwitchRow } from '@/core/components/switch-row';
import { useRequestConfirmation } from '@/core/feedback/confirmation';
import { playHaptic } from '@/core/feedback/haptics';
import { useToastStore } from '@/core/feedback/toast-store';
import { strings } from '@/core/i18n/strings';
import { TAB_NAMES } from '@/core/navigation/routes';
import {
  useFavourites,
  useFavouritesStore,
} from '@/features/favourites/presentation/favourites-store';
import { BoardText } from '@/features/settings/presentation/board-text';
import { useSettingsStore } from '@/features/settings/presentation/settings-store';

const text = strings.more.settings;

function ClearSavedItemsRow(): ReactNode {
  const { clearFavourites } = useFavouritesStore();
  const favouriteCount = useFavourites().length;
  const requestConfirmation = useRequestConfirmation();
  const toastStore = useToastStore();

  async function confirmAndClear(): Promise<void> {
    if (!(await requestConfirmation(text.confirmClear))) return;
    clearFavourites();
    playHaptic('delete');
    toastStore.setState({ toast: { message: text.cleared } });
  }

  return (
    <ListRow
      title={text.clear}
      subtitle={text.savedCount(favouriteCount)}
      leading={<IconCircle icon="delete" tone="error" />}
      disabled={favouriteCount === 0}
      onPress={confirmAndClear}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const store = useSettingsStore();
  const settings = useStore(store, (state) => state.value);
  return (
    <Screen>
      <DetailHeader title={text.title} />
      <ScrollContent>
        <Section title={text.preferences}>
          <ListCard>
            <SwitchRow
              {...text.stepFree}
              leading={<IconCircle icon="stepFree" tone="info" />}
              value={settings.stepFreeDefault}
              onChange={(stepFreeDefault) =>
                store.updateSettings({ stepFreeDefault })
              }
            />
            <SwitchRow
              {...text.plainFont}
              leading={<IconCircle icon="font" tone="warning" />}
              value={settings.plainBoardFont}
              onChange={(plainBoardFont) =>
                store.updateSettings({ plainBoardFont })
              }
            />
          </ListCard>
          <Board>
            <BoardText>{text.boardPreview}</BoardText>
          </Board>
        </Section>
        <Section title={text.startTab}>
          <ListCard>
            {TAB_NAMES.map((startTab) => (
              <ListRow
                key={startTab}
                role="radio"
                aria-checked={startTab === settings.startTab}
                title={strings.common.tabs[startTab]}
                leading={<Icon name={startTab} />}
                trailing={
                  startTab === settings.startTab && <Icon name="check" isBold />
                }
                onPress={() => store.updateSettings({ startTab })}
              />
            ))}
          </ListCard>
        </Section>
        <Section title={text.savedItems}>
          <ListCard>
            <ClearSavedItemsRow />
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
