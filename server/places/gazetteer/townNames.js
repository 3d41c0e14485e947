import { distanceMi } from '../../../core/geo.js';
import { leastBy } from './grid.js';

const PEOPLE_PER_SQUARE_MILE = 2500;
const MAILING_REACH_MI = 10;
const WELL_KNOWN = 5000;
const BIG_CITY = 50_000;

/** A town this many times the size of a namesake is the one that people mean. */
export const DOMINANCE = 10;

/** We have no town limits, so a town is taken for a disc that would hold its people. */
export const radiusMi = ({ population }) =>
  0.3 + Math.sqrt(population / PEOPLE_PER_SQUARE_MILE / Math.PI);

/** 0 at a town's center, 1 at the edge of its disc. */
export const remoteness = (town, point) => distanceMi(town, point) / radiusMi(town);

/**
 * The town that people at `point` in `zip` would name. The post office's name is never wrong, so
 * it gives way only where the point lies outside that town, inside another of some size, and the
 * post office serves other ZIPs too.
 */
function localTown(zip, point) {
  const { postalTown, towns } = zip;
  const known = towns.filter(
    ({ population }) => population >= WELL_KNOWN && population < DOMINANCE * postalTown.population,
  );
  const local = leastBy(known, (town) => remoteness(town, point));
  if (!local || !postalTown.hasLimits || local.state !== zip.state) return postalTown;
  const inLocal = remoteness(local, point);
  if (postalTown.zips.filter((each) => each.hasArea && each.postalTown === postalTown).length === 1)
    return postalTown;
  if (!towns.includes(postalTown)) return inLocal < 2 ? local : postalTown;
  return inLocal < 0.8 && remoteness(postalTown, point) > 0.8 ? local : postalTown;
}

/** A town's ZIPs reach into its neighbors, whose streets may have the same names. */
export function isWithinTown(town, zip, point) {
  return town === zip.postalTown || distanceMi(town, point) < 2 * radiusMi(town) + 2;
}

/** Whether someone in this ZIP might write this town on a letter. */
export const townFits = (town, zip) =>
  town.zips.includes(zip) || distanceMi(town, zip) < MAILING_REACH_MI + radiusMi(town);

export const isInAnotherTown = (town, zip, point) =>
  !isWithinTown(town, zip, point) && zip.towns.some((other) => remoteness(other, point) < 1);

/** The typed town where it fits, except a big city's name on the mail of its suburbs. */
export function townToShow(zip, point, typed) {
  if (typed?.state !== zip.state) return localTown(zip, point);
  const fits = zip.towns.includes(typed)
    ? isWithinTown(typed, zip, point)
    : typed === zip.postalTown && typed.population < BIG_CITY;
  return fits ? typed : localTown(zip, point);
}
