const STAGGER_MS = 35;
const MOST_STAGGERED = 8;

/** How the part that is `order`th in its list fades in from below, in ms and points. */
export const appearanceOf = (order) => ({
  delay: Math.min(order, MOST_STAGGERED) * STAGGER_MS,
  duration: 220,
  rise: 12,
});
