import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import {
  type AccessibilityActionEvent,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/core/components/icon';
import { Column } from '@/core/components/layout';
import { Touchable } from '@/core/components/touchable';
import { strings } from '@/core/i18n/strings';
import { RADIUS, SPACE } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-palette';
import type { Favourite } from '@/features/favourites/domain/favourites';
import { useFavouritesStore } from '@/features/favourites/presentation/favourites-store';
import { useFavouriteActions } from '@/features/favourites/presentation/use-favourite-actions';

const SWIPE_THRESHOLD = 110;

const ACCESSIBILITY_ACTIONS = Object.entries(strings.dashboard.actions).map(
  ([name, label]) => ({ name, label })
);

export interface DashboardItemProps {
  readonly favourite: Favourite;
  readonly isDragging: boolean;
  readonly onDragStart: () => void;
}

interface DashboardCardProps extends DashboardItemProps {
  readonly name: string;
  readonly label: string;
  /** Without it, a tap removes the favourite. */
  readonly href?: string;
  readonly header: ReactNode;
  readonly children?: ReactNode;
}

/** A card with the tap, long-press and swipe gestures, and an accessibility action for each. */
export function DashboardCard({
  favourite,
  isDragging,
  onDragStart,
  name,
  label,
  href,
  header,
  children,
}: DashboardCardProps): ReactNode {
  const palette = usePalette();
  const store = useFavouritesStore();
  const { removeWithUndo } = useFavouriteActions();
  const [isSwiping, setIsSwiping] = useState(false);
  const removeCard = (): void => removeWithUndo(favourite, name);

  function handlePress(): void {
    if (isSwiping) return;
    if (href) router.push(href);
    else removeCard();
  }

  function handleAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === 'remove') removeCard();
    else
      store.moveFavourite(
        favourite.position,
        favourite.position + (actionName === 'moveUp' ? -1 : 1)
      );
  }

  return (
    <Swipeable
      containerStyle={styles.container}
      rightThreshold={SWIPE_THRESHOLD}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={removeCard}
      renderRightActions={() => (
        <View
          style={[
            styles.deleteAction,
            { backgroundColor: palette.alert.background },
          ]}
        >
          <Icon name="delete" size="lg" colour={palette.alert.foreground} />
        </View>
      )}
    >
      {/* Not accessible itself, so that a screen reader reaches each train inside it. */}
      <Pressable
        accessible={false}
        onPress={handlePress}
        onLongPress={onDragStart}
        style={({ pressed }) => [
          styles.card,
          {
            backgroundColor:
              pressed || isDragging ? palette.divider : palette.card,
          },
        ]}
      >
        <Touchable
          label={label}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAction}
          onPress={handlePress}
          onLongPress={onDragStart}
          style={styles.header}
        >
          {header}
        </Touchable>
        {!!children && (
          <Column gap="sm" style={styles.body}>
            {children}
          </Column>
        )}
      </Pressable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACE.md, borderRadius: RADIUS.card },
  card: { borderRadius: RADIUS.card },
  header: { padding: SPACE.md },
  body: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  deleteAction: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xl,
    borderRadius: RADIUS.card,
  },
});
