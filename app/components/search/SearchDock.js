import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAddress, useIsDoing } from '../../context/BrowsingContext';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../../context/useLayout';
import { useSearchBox } from '../../hooks/search/useSearchBox';
import { KeyboardStickyView, useKeyboardState } from '../../services/keyboard';
import { FLOATING_SHADOW, RADIUS } from '../../styles/metrics';
import { Appear } from '../shared/Appear';
import { MovePanel } from './MovePanel';
import { PlaceCard } from './PlaceCard';
import { SearchField } from './SearchField';
import { SearchList } from './SearchList';

/** Search on a phone: the field, with its list or the pin's card above it. */
export function SearchDock() {
  const address = useAddress();
  const [isSearching, isMoving] = [useIsDoing('searching'), useIsDoing('moving')];
  const { tabBarTop } = useLayout();
  const input = useRef(null);
  const box = useSearchBox(input);
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  if (isMoving) {
    return (
      <Panel>
        <MovePanel address={address} />
      </Panel>
    );
  }

  // The dock rests above the tab bar, which the keyboard covers, so it rises by that much less.
  const covered = Math.min(tabBarTop, keyboard);
  // It rises into this padding: that keeps the list on screen, and inside the bounds of its
  // parents, outside which Android loses touches.
  const headroom = isSearching ? keyboard - covered : 0;
  return (
    <View testID="search-dock" style={[styles.dock, { paddingTop: headroom }]}>
      <KeyboardStickyView
        testID="search-rider"
        enabled={isSearching}
        offset={{ opened: covered }}
        style={styles.dock}
      >
        {isSearching && (
          <Panel>
            <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.list}>
              <SearchList box={box} />
            </ScrollView>
          </Panel>
        )}
        {!isSearching && address && (
          <Panel>
            <PlaceCard address={address} onSearch={box.fill} />
          </Panel>
        )}
        <SearchField ref={input} box={box} floating />
      </KeyboardStickyView>
    </View>
  );
}

function Panel({ children }) {
  const { colors } = useTheme();
  return (
    <Appear style={[styles.panel, FLOATING_SHADOW, { backgroundColor: colors.raised }]}>
      <View style={[styles.panel, styles.clipped]}>{children}</View>
    </Appear>
  );
}

const styles = StyleSheet.create({
  dock: { flexShrink: 1, gap: 8, pointerEvents: 'box-none' },
  panel: { flexShrink: 1, borderRadius: RADIUS.card },
  clipped: { overflow: 'hidden' },
  list: { padding: 8 },
});
