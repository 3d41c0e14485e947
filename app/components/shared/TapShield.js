// A control that leaves when tapped puts another under the finger, such as one that uses a lookup.
// So its spot is covered for as long as the second half of a double tap may come.
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSignal } from '../../services/signal';
import { TOUCH_TARGET } from '../../styles/metrics';

const DOUBLE_TAP_MS = 500;

const vacatedTaps = createSignal();

/** Null for a key's press, which has no spot. */
function tapOf(event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x ? { x, y, until: performance.now() + DOUBLE_TAP_MS } : null;
}

/** For a control that stays, under the screen that it opens. */
export const shieldTap = (event) => vacatedTaps.emit(tapOf(event));

/** Returns the function to which a control hands each of its press events. */
export function useShieldOnLeaving() {
  const lastTap = useRef(null);
  useLayoutEffect(
    () => () => {
      if (lastTap.current?.until > performance.now()) vacatedTaps.emit(lastTap.current);
    },
    [],
  );
  return (event) => (lastTap.current = tapOf(event));
}

function Shield() {
  const [tap, setTap] = useState(null);
  useEffect(() => vacatedTaps.subscribe(setTap), []);
  useEffect(() => {
    const timer = tap && setTimeout(setTap, tap.until - performance.now(), null);
    return () => clearTimeout(timer);
  }, [tap]);
  return tap && <View collapsable={false} style={[styles.shield, { left: tap.x, top: tap.y }]} />;
}

/** It must fill the window, since a tap's spot is measured from there. */
export const TapShield = ({ children }) => (
  <>
    {children}
    <Shield />
  </>
);

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
  },
});
