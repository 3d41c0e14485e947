import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePlace } from '../../../context/PlaceContext';
import { useLayout } from '../../../hooks/useLayout';
import { RADIUS } from '../../../styles/metrics';

const EDGE = 12;
const GAP = 8;
/** Google draws its logo just above the map's bottom padding, and it must stay in sight. */
const LOGO_HEIGHT = 30;
/** Room for the legend and the logo. Past it the foot gives way. */
const LEAST_CLEARING = 90;
const WIDEST = 440;

/**
 * What floats over the map, as one column in which no part can cover another. `onPadding` gets the
 * `{ top, bottom }` that the controls and the foot take. `remarks` lie between them, and come and
 * go without moving the map.
 */
export function MapChrome({ controls, legend, remarks, foot, onPadding }) {
  const { isWide, insets, tabBarTop } = useLayout();
  const { isSearching, isMoving } = usePlace();
  const layouts = useRef({});
  const isListOpen = isSearching && !isWide;
  const edges = {
    paddingTop: insets.top + EDGE,
    paddingBottom: isWide ? insets.bottom + EDGE : tabBarTop + GAP,
  };

  function measure(part, { nativeEvent: { layout } }) {
    // A browser gives no size to a screen that is covered.
    if (layout.width === 0) return;
    const { whole, clearing } = Object.assign(layouts.current, { [part]: layout });
    if (!whole || !clearing) return;
    onPadding({ top: clearing.y, bottom: whole.height - clearing.y - clearing.height });
  }

  return (
    <View onLayout={(event) => measure('whole', event)} style={[styles.chrome, edges]}>
      {!isListOpen && controls}
      {!isListOpen && (
        <View
          testID="map-clearing"
          onLayout={(event) => measure('clearing', event)}
          style={styles.clearing}
        >
          {!isMoving && (
            <View style={styles.inside}>
              {legend}
              <ScrollView style={styles.remarks} contentContainerStyle={styles.stack}>
                {remarks}
              </ScrollView>
            </View>
          )}
        </View>
      )}
      <View style={[styles.foot, isWide && styles.narrow]}>{foot}</View>
    </View>
  );
}

const passThrough = { pointerEvents: 'box-none' };

const styles = StyleSheet.create({
  chrome: {
    ...passThrough,
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: EDGE,
  },
  clearing: { ...passThrough, flex: 1, minHeight: LEAST_CLEARING },
  inside: {
    ...passThrough,
    position: 'absolute',
    inset: 0,
    top: GAP,
    bottom: LOGO_HEIGHT,
    gap: GAP,
    maxWidth: WIDEST,
  },
  remarks: { flexGrow: 0, borderRadius: RADIUS.group },
  stack: { gap: GAP },
  foot: { ...passThrough, flexShrink: 1, gap: GAP },
  narrow: { maxWidth: WIDEST },
});
