import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { appearanceOf } from '../../styles/motion';

/** Fades in from below, later for a higher `order`. Still under reduced motion. */
export function Appear({ order = 0, style, ...props }) {
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  const { delay, duration, rise } = appearanceOf(order);
  useEffect(() => {
    shown.set(withDelay(delay, withTiming(1, { duration })));
  }, [delay, duration, shown]);
  const motion = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: rise * (1 - shown.get()) }],
  }));
  return <Animated.View style={[style, motion]} {...props} />;
}
