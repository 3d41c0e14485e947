import { everydayName } from '../hailSizes.js';
import { countOf } from '../units.js';
import { capitalized } from './dayWords.js';
import { OUTER_RING_MI, ringsOf } from './rows.js';

export const NO_REPORT_LINE =
  'No report does not mean no hail. A report nearby does not show that hail fell on the property.';

/** What a dash means in a table of each Day's `hail`. */
export function dashWords(hails) {
  const isUnsized = ({ inches, hasReport }) => hasReport && inches === null;
  const exception = hails.flatMap(ringsOf).some(isUnsized)
    ? ', unless marked "no size": then hail was reported without one'
    : '';
  return `A dash means no report within that distance${exception}.`;
}

export const withinWords = (ringMi) => `within ${countOf(ringMi, 'mile')}`;

export const NEARBY = withinWords(OUTER_RING_MI);

/** "Golf ball size". */
export const sizeWords = (inches) =>
  inches === null ? 'No size given' : `${capitalized(everydayName(inches))} size`;
