import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDoing } from '../../../context/BrowsingContext';
import { useToastRoom } from '../../../context/ToastContext';
import { useLayout } from '../../../context/useLayout';
import { TOUCH_TARGET } from '../../../styles/metrics';
import { useTopRoom } from '../../shared/Toast';

const EDGE = 12;
const GAP = 8;
/** Google draws its logo just above the map's bottom padding, and it must stay in sight. */
const LOGO_HEIGHT = 30;
/** Room for the pin and the logo. Past it the foot gives way. */
const LEAST_CLEARING = 90;
/** In less than this even folded remarks would cover the pin, and step aside. */
const REMARKS_CLEARING = LEAST_CLEARING + GAP + TOUCH_TARGET;
const WIDEST = 440;

/**
 * Returns `measure(part)`, an `onLayout` for the "whole", "controls", "clearing" or "remarks".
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
      const { whole, controls, clearing: sized, remarks } = measured.current;
      if (!whole || !sized) return;
      // Nor does it tell of a view that only moves, as this one does when the controls wrap.
      const clearing = controls ? { ...sized, y: controls.y + controls.height } : sized;
      onClearing(clearing);
      const spare = clearing.height - LEAST_CLEARING;
      onPadding({
        top: clearing.y + Math.min(spare, Math.max(tallest, remarks?.height ?? 0)),
        bottom: whole.height - clearing.y - clearing.height,
      });
    };
}

/** The toast stands between the pin and the foot, or hangs above the open list of a search. */
function useMapToastRoom(clearing, isListOpen) {
  const { height } = useLayout();
  const { top, ...sides } = useTopRoom();
  const underPin = Math.max(0, (clearing.height - REMARKS_CLEARING) / 2);
  const bottom = height - clearing.y - clearing.height + Math.min(LOGO_HEIGHT, underPin);
  useToastRoom(useIsFocused(), { ...sides, ...(isListOpen ? { top } : { bottom }) });
}

/**
 * What floats over the map, as one column in which no part can cover another. `onPadding` gets the
 * `{ top, bottom }` that it takes up. `remarks(room)` gets the `{ width, height }` that it can have
 * while the map keeps half the window. Those that `mustShow` never step aside.
 */
export function MapChrome({ controls, remarks, mustShow, foot, onPadding }) {
  const { width, height, isWide, insets, tabBarTop } = useLayout();
  const [isSearching, isMoving] = [useIsDoing('searching'), useIsDoing('moving')];
  const [clearing, setClearing] = useState({ y: 0, width, height });
  const measure = usePadding(onPadding, setClearing);
  const hasRemarks = !isMoving && (mustShow || clearing.height >= REMARKS_CLEARING);
  const least = { minHeight: hasRemarks && mustShow ? REMARKS_CLEARING : LEAST_CLEARING };
  const isListOpen = isSearching && !isWide;
  useMapToastRoom(clearing, isListOpen);
  const edges = {
    paddingTop: insets.top + (isListOpen ? TOUCH_TARGET + GAP : EDGE),
    paddingBottom: isWide ? insets.bottom + EDGE : tabBarTop + GAP,
  };

  return (
    <View onLayout={measure('whole')} style={[styles.chrome, edges]}>
      {!isListOpen && (
        <View onLayout={measure('controls')} style={styles.controls}>
          {controls}
        </View>
      )}
      {!isListOpen && (
        <View testID="map-clearing" onLayout={measure('clearing')} style={[styles.clearing, least]}>
          <View style={styles.aboveLogo}>
            <View testID="map-remarks" onLayout={measure('remarks')} style={styles.remarks}>
              {hasRemarks &&
                remarks({
                  width: Math.min(WIDEST, clearing.width),
                  height: clearing.height - height / 2,
                })}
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
  controls: passThrough,
  clearing: { ...passThrough, flex: 1 },
  aboveLogo: {
    ...passThrough,
    position: 'absolute',
    inset: 0,
    top: GAP,
    bottom: LOGO_HEIGHT,
    maxWidth: WIDEST,
  },
  remarks: { ...passThrough, flexShrink: 1, gap: GAP },
  foot: { ...passThrough, flexShrink: 1, justifyContent: 'flex-end', gap: GAP },
  narrow: { maxWidth: WIDEST },
});
