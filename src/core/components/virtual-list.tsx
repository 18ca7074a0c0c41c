import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/tokens';
import { contentStyle } from './screen';

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The list returns to the top when this changes. */
  readonly resetKey?: string;
}

/** A virtualised list with a screen's padding and keyboard behaviour. */
export function VirtualList<Item>({
  resetKey,
  ...props
}: VirtualListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [resetKey]
  );
  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={contentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACE.sm },
  header: { paddingBottom: SPACE.sm },
});
