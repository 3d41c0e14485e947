const preference = matchMedia('(prefers-reduced-motion: reduce)');

/** As Reanimated's, which the first script must not hold. */
export const useReducedMotion = () => preference.matches;
