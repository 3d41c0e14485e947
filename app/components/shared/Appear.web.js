import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from '../../hooks/shared/useReducedMotion';
import { appearanceOf } from '../../styles/motion';

/** The browser runs this one itself, so the first screen need not wait for Reanimated. */
export function Appear({ order = 0, ...props }) {
  const view = useRef(null);
  const firstOrder = useRef(order);
  const isStill = useReducedMotion();
  useLayoutEffect(() => {
    if (isStill) return;
    const { rise, ...timing } = appearanceOf(firstOrder.current);
    const hidden = { offset: 0, opacity: 0, transform: `translateY(${rise}px)` };
    view.current.animate([hidden], { ...timing, easing: 'ease-in-out', fill: 'backwards' });
  }, [isStill]);
  return <View ref={view} {...props} />;
}
