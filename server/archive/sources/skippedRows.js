import { isInCoverageBox } from '../../../core/geo.js';
import { FIRST_STORM_DAY } from '../../../core/stormDay.js';
import { withCommas } from '../../../core/units.js';
import { numberIn } from './cells.js';

const MAX_HAIL_IN = 10;
const MAX_WIND_MPH = 250;
const MISREAD = { rows: 10, share: 0.2 };
// Midnight on the east coast, where the archive's first year began first.
const FIRST_TIME = Date.parse(`${FIRST_STORM_DAY}T05:00:00Z`);

/** Why a row can't be a report, or undefined if it can. */
export function flawOf({ state, time, lat, lon, sizeIn, windMph }, now) {
  if (!state) return 'outside the lower 48 and DC';
  if (Number.isNaN(lat) || Number.isNaN(lon)) return 'without coordinates';
  if (!isInCoverageBox({ lat, lon })) return 'with a point outside coverage';
  if (time < FIRST_TIME) return 'before 2015';
  if (time > now) return 'in the future';
  if (sizeIn > MAX_HAIL_IN) return `with hail over ${MAX_HAIL_IN} inches`;
  if (windMph > MAX_WIND_MPH) return `with wind over ${MAX_WIND_MPH} mph`;
}

/** Counts the rows of one file that are left out, by reason. */
export function skippedRows() {
  const counts = new Map();
  const unreadable = [];
  const doubtful = [];

  function add(reason, count = 1) {
    if (count) counts.set(reason, (counts.get(reason) ?? 0) + count);
  }

  return {
    add,

    addUnreadable(line, problem) {
      unreadable.push(`line ${line}: ${problem}`);
      add(`unreadable, the first at ${unreadable[0]}`);
    },

    /** Notes a point or a size that may have been respelled, as "(97.4)" or "1.75 in". */
    checkNumbers(line, row, [lat, lon, magnitude]) {
      if (!row.state) return;
      if (!isInCoverageBox(row)) {
        doubtful.push(`line ${line}: "${lat} ${lon}" is not a US point like "35.22 -97.44"`);
      } else if (/\d/.test(magnitude) && Number.isNaN(numberIn(magnitude))) {
        doubtful.push(`line ${line}: "${magnitude}" is not a plain number`);
      }
    },

    /** A few bad rows are the agency's; many mean that the file is being misread. */
    refuseIfMisread(keptCount) {
      if (unreadable.length > keptCount) {
        throw new Error(`most of its rows can't be read, the first at ${unreadable[0]}`);
      }
      if (doubtful.length >= Math.max(MISREAD.rows, keptCount * MISREAD.share)) {
        throw new Error(`many of its numbers can't be read, the first at ${doubtful[0]}`);
      }
    },

    describe: () =>
      [...counts].map(([reason, count]) => `${withCommas(count)} ${reason}`).join('; '),
  };
}
