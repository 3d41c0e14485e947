import { FlatList, StyleSheet } from 'react-native';
import { useLayout } from '../../context/useLayout';
import { useKeyboardCover } from '../../hooks/shared/useKeyboardCover';

/** Hundreds of rows, of which only those near the screen are drawn. */
export function LongList(props) {
  const covered = Math.max(useLayout().insets.bottom, useKeyboardCover());
  return (
    <FlatList
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      scrollEventThrottle={16}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      // On Android, clipping takes the focus from a field above the rows when they change.
      removeClippedSubviews={false}
      contentContainerStyle={[styles.content, { paddingBottom: covered + 24 }]}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 8 },
  header: { gap: 10, paddingHorizontal: 8, paddingBottom: 4 },
});
