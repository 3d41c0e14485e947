import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsDoing, usePlace } from '../../../context/BrowsingContext';
import { useLayout } from '../../../context/useLayout';
import { FLOATING_SHADOW, RADIUS } from '../../../styles/metrics';

const EDGE = 12;
const GAP = 8;
/** Google draws its logo just above the map's bottom padding, and it must stay in sight. */
const LOGO_HEIGHT = 30;
/** Room for the pin and the logo. Past it the foot gives way. */
const LEAST_CLEARING = 90;
/** In less than this the remarks would cover the pin, and step aside. */
const ROOMY_CLEARING = 160;
const WIDEST = 440;

/**
 * Returns `measure(part)`, an `onLayout` for the "whole", the "clearing" and the "remarks" in it.
 * Remarks come and go with each request, so the map makes way for them but does not follow them back.
 */
function usePadding(onPadding, onClearing) {
  const measured = useRef({ tallest: 0 });
  return (part) =>
    ({ nativeEvent: { layout } }) => {
      // A browser gives no size to a screen that is covered.
      if (layout.width === 0) return;
      const tallest = part === 'remarks' ? Math.max(measured.current.tallest, layout.height) : 0;
      measured.current = { ...measured.current, [part]: layout, tallest };
      const { whole, clearing, remarks } = measured.current;
      if (!whole || !clearing) return;
      onClearing(clearing.height);
      const spare = clearing.height - LEAST_CLEARING;
      onPadding({
        top: clearing.y + Math.min(spare, Math.max(tallest, remarks?.height ?? 0)),
        bottom: whole.height - clearing.y - clearing.height,
      });
    };
}

/**
 * What floats over the map, as one column in which no part can cover another. `onPadding` gets the
 * `{ top, bottom }` that it takes up.
 */
export function MapChrome({ controls, legend, notices, foot, onPadding }) {
  const { isWide, insets, tabBarTop } = useLayout();
  const place = usePlace();
  const [isSearching, isMoving] = [useIsDoing('searching'), useIsDoing('moving')];
  const [isRoomy, setRoomy] = useState(true);
  const measure = usePadding(onPadding, (height) => setRoomy(height >= ROOMY_CLEARING));
  const isListOpen = isSearching && !isWide;
  const edges = {
    paddingTop: insets.top + EDGE,
    paddingBottom: isWide ? insets.bottom + EDGE : tabBarTop + GAP,
  };

  return (
    <View onLayout={measure('whole')} style={[styles.chrome, edges]}>
      {!isListOpen && controls}
      {!isListOpen && (
        <View testID="map-clearing" onLayout={measure('clearing')} style={styles.clearing}>
          <View style={[styles.aboveLogo, place && styles.abovePin]}>
            <View testID="map-remarks" onLayout={measure('remarks')} style={styles.remarks}>
              {!isMoving && isRoomy && legend}
              {!isMoving && (isRoomy || !place) && (
                <ScrollView style={styles.notices}>{notices}</ScrollView>
              )}
            </View>
          </View>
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
  aboveLogo: {
    ...passThrough,
    position: 'absolute',
    inset: 0,
    top: GAP,
    bottom: LOGO_HEIGHT,
    maxWidth: WIDEST,
  },
  abovePin: { bottom: LEAST_CLEARING },
  remarks: { ...passThrough, flexShrink: 1, gap: GAP },
  notices: { ...FLOATING_SHADOW, flexGrow: 0, borderRadius: RADIUS.group },
  foot: { ...passThrough, flexShrink: 1, gap: GAP },
  narrow: { maxWidth: WIDEST },
});
