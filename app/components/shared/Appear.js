import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 35;
const MOST_STAGGERED = 8;

/** Fades in from below, later for a higher `order`. Still under reduced motion. */
export function Appear({ order = 0, style, ...props }) {
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    const delay = Math.min(order, MOST_STAGGERED) * STAGGER_MS;
    shown.set(withDelay(delay, withTiming(1, { duration: 220 })));
  }, [order, shown]);
  const motion = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: 12 * (1 - shown.get()) }],
  }));
  return <Animated.View style={[style, motion]} {...props} />;
}
