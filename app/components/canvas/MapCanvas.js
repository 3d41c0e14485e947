import { startTransition, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { boundsAround, shifted, viewFitting } from '../../../core/mercator.js';
import { MapSurface } from './MapSurface';

const NO_PADDING = { top: 0, bottom: 0 };

/**
 * A map that fills its parent, with overlays as its children.
 *
 * `initialView` and `ref.flyTo` take `{ lat, lon, zoom }` or `{ bounds }`. That goal stays
 * in the middle of the part that `padding` (`{ top, bottom }`) leaves clear, until the user moves
 * the map. `flyTo` returns a function that takes a better goal, unless the map has moved on.
 *
 * `onViewChange` gets that middle as `{ lat, lon, zoom }`, with the `bounds` of the whole
 * map, once it rests; `ref.getCenter()` has it during a glide too. `onPress` and `onLongPress` get
 * `{ lat, lon }`. `showsStreets` adds our own to the browser's map, which has none.
 */
export function MapCanvas({
  ref,
  initialView,
  padding = NO_PADDING,
  interactive = true,
  onViewChange,
  ...props
}) {
  const [size, setSize] = useState(useWindowDimensions());
  const [goal, setGoal] = useState(initialView);
  const [isHeld, setHeld] = useState(true);
  const center = useRef(initialView);
  const { top = 0, bottom = 0 } = padding;

  useImperativeHandle(ref, () => ({
    flyTo(asked) {
      const next = { ...asked };
      // What asked for the move, such as a place's card, is drawn first.
      startTransition(() => {
        setGoal(next);
        setHeld(true);
      });
      return (better) => setGoal((current) => (current === next ? better : current));
    },
    getCenter() {
      const { lat, lon } = isHeld && goal.zoom ? goal : center.current;
      return { lat, lon };
    },
  }));

  function measure({ nativeEvent: { layout } }) {
    // A browser gives no size to a screen that is covered.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  function report(view) {
    center.current = view;
    const middle = shifted(view, 0, (bottom - top) / 2, view.zoom);
    onViewChange?.({ ...view, bounds: boundsAround({ ...view, ...middle }, size) });
  }

  const clear = { width: size.width, height: Math.max(1, size.height - top - bottom) };
  return (
    <View onLayout={measure} style={styles.canvas}>
      <MapSurface
        view={goal.zoom ? goal : viewFitting(goal.bounds, clear)}
        isHeld={isHeld}
        frame={{ ...clear, top, bottom }}
        interactive={interactive}
        onGesture={() => setHeld(false)}
        onMove={(view) => (center.current = view)}
        onViewChange={report}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
});
