import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAddress, useIsDoing } from '../../context/BrowsingContext';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../../context/useLayout';
import { useSearchBox } from '../../hooks/search/useSearchBox';
import { useKeyboardCover } from '../../hooks/shared/useKeyboardCover';
import { PAGE_PADDING, RADIUS } from '../../styles/metrics';
import { Heading } from '../shared/Text';
import { MovePanel } from './MovePanel';
import { PlaceCard } from './PlaceCard';
import { SearchField } from './SearchField';
import { SearchList } from './SearchList';

/** Search beside the map, in a wide window: the field, the pin's card, and the list. */
export function SearchPane() {
  const { colors } = useTheme();
  const { insets, tabBarTop } = useLayout();
  const covered = Math.max(tabBarTop, useKeyboardCover());
  const address = useAddress();
  const isMoving = useIsDoing('moving');
  const input = useRef(null);
  const box = useSearchBox(input);
  return (
    <View style={[styles.pane, { paddingTop: insets.top + 24 }]}>
      <View style={styles.top}>
        <Heading kind="title" level={1}>
          Search
        </Heading>
        <SearchField ref={input} box={box} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="always"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={[styles.content, { paddingBottom: covered + 32 }]}
      >
        {address && !box.search.typed && (
          <View style={[styles.card, { backgroundColor: colors.card }]}>
            {isMoving ? (
              <MovePanel address={address} />
            ) : (
              <PlaceCard address={address} onSearch={box.fill} />
            )}
          </View>
        )}
        {!isMoving && <SearchList box={box} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: 12 },
  top: { gap: 16, paddingHorizontal: PAGE_PADDING },
  content: { paddingHorizontal: PAGE_PADDING },
  card: { marginBottom: 12, borderRadius: RADIUS.card },
});
