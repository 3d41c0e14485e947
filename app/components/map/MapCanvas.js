import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { boundsAround, shifted, viewFitting } from '../../../core/mercator.js';
import { MapSurface } from './canvas/MapSurface';

const NO_PADDING = { top: 0, bottom: 0 };

/**
 * A map that fills its parent, with overlays as its children.
 *
 * `initialView` and `ref.flyTo` take `{ lat, lon, zoom }` or `{ bounds, maxZoom }`. That goal stays
 * in the middle of the part that `padding` (`{ top, bottom }`) leaves clear, until the user moves
 * the map. `onViewChange` gets that middle as `{ lat, lon, zoom }`, with the `bounds` of the whole
 * map. `onPress` and `onLongPress` get `{ lat, lon }`.
 */
export function MapCanvas({
  ref,
  initialView,
  padding = NO_PADDING,
  interactive = true,
  onViewChange,
  style,
  ...props
}) {
  const [size, setSize] = useState(null);
  const [goal, setGoal] = useState(initialView);
  const [isHeld, setHeld] = useState(true);
  const { top = 0, bottom = 0 } = padding;

  useImperativeHandle(ref, () => ({
    flyTo(next) {
      setGoal({ ...next });
      setHeld(true);
    },
  }));

  function measure({ nativeEvent: { layout } }) {
    // A browser gives no size to a screen that is covered.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  function report(view) {
    const middle = shifted(view, 0, (bottom - top) / 2, view.zoom);
    onViewChange?.({ ...view, bounds: boundsAround({ ...view, ...middle }, size) });
  }

  function surface() {
    const clear = { width: size.width, height: Math.max(1, size.height - top - bottom) };
    const view = goal.bounds ? viewFitting(goal.bounds, clear, goal.maxZoom) : goal;
    return (
      <MapSurface
        view={view}
        isHeld={isHeld}
        frame={{ ...clear, top, bottom }}
        interactive={interactive}
        onGesture={() => setHeld(false)}
        onViewChange={report}
        {...props}
      />
    );
  }

  return (
    <View testID="map-canvas" onLayout={measure} style={[styles.canvas, style]}>
      {size && surface()}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
});
