import { isWithin } from '../../core/mercator.js';

export const MOST_TOWNS = 300;

/** Returns `(bounds) => towns`, the largest first, which name the browser's map. */
export function largestTownsWithin(towns) {
  let bySize;
  return (bounds) => {
    bySize ??= towns.filter((town) => town.hasLimits).sort((a, b) => b.population - a.population);
    return bySize.filter((town) => isWithin(town, bounds)).slice(0, MOST_TOWNS);
  };
}
