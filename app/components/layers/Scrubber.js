import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { TOUCH_TARGET } from '../../styles/metrics';

const STEPS = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** One tick for each frame; a missing frame is a dot. Drag it, or step it by key or screen reader. */
export function Scrubber({ frames, index, valueText, onSeek }) {
  const { colors } = useTheme();
  const track = useRef({ left: 0, width: 1 });

  function seek(wanted) {
    const at = Math.min(frames.length - 1, Math.max(0, wanted));
    if (at !== index) onSeek(at);
  }

  function follow({ nativeEvent: { pageX } }) {
    const { left, width } = track.current;
    seek(Math.floor(((pageX - left) / width) * frames.length));
  }

  function grab(event) {
    track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
    follow(event);
  }

  const step = (name) => STEPS[name] && seek(index + STEPS[name]);

  const lookOf = ({ available }, at) => [
    { backgroundColor: at <= index ? colors.accent : colors.muted },
    !available && [styles.missing, { backgroundColor: colors.danger }],
    at === index && styles.current,
  ];

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label="Radar time"
      aria-valuemin={0}
      aria-valuemax={frames.length - 1}
      aria-valuenow={index}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={(event) => step(event.nativeEvent.actionName)}
      onKeyDown={(event) => step(event.key)}
      onLayout={(event) => (track.current.width = event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={follow}
      style={styles.track}
    >
      {frames.map((frame, at) => (
        <View key={frame.time} style={styles.slot}>
          <View style={[styles.tick, lookOf(frame, at)]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: TOUCH_TARGET, cursor: 'pointer' },
  // A touch must land on the track itself for its position to be measured along the track.
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  tick: { width: 2, height: 12, borderRadius: 3 },
  current: { width: 6, height: 26 },
  missing: { width: 4, height: 4 },
});
