import { distanceMi } from '../../../core/geo.js';
import { leastBy } from './grid.js';

const PEOPLE_PER_SQUARE_MILE = 2500;

/** A town this many times the size of a namesake is the one that people mean. */
export const DOMINANCE = 10;

/** We have no town limits, so a town is taken for a disc that would hold its people. */
export const radiusMi = ({ population }) =>
  0.3 + Math.sqrt(population / PEOPLE_PER_SQUARE_MILE / Math.PI);

/** 0 at a town's center, 1 at the edge of its disc. */
export const remoteness = (town, point) => distanceMi(town, point) / radiusMi(town);

/**
 * The town that people at `point` in `zip` would name. The post office's name is never wrong, so
 * it gives way only where the point lies outside that town and inside another.
 */
export function localTown(zip, point = zip) {
  const { postalTown, towns } = zip;
  const local = leastBy(towns, (town) => remoteness(town, point));
  if (!local || !postalTown.hasLimits || local.state !== zip.state) return postalTown;
  const inLocal = remoteness(local, point);
  if (!towns.includes(postalTown)) return inLocal < 2 ? local : postalTown;
  return inLocal < 0.8 && remoteness(postalTown, point) > 0.8 ? local : postalTown;
}

/** A town's ZIPs reach into its neighbors, whose streets may have the same names. */
export function isWithinTown(town, zip, point) {
  return town === zip.postalTown || distanceMi(town, point) < 2 * radiusMi(town) + 2;
}
