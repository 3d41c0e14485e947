import { useAreas } from './useAreas';

/** The oldest alert area, with its `name`, `lat` and `lon`, or null. */
export const useHomeArea = () => useAreas()[0] ?? null;
