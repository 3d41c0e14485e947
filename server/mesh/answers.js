import { MINUTE_MS, formatDate } from '../../core/dates.js';
import { placeKeyPoint } from '../../core/place.js';
import { unionOf } from '../../core/ranges.js';
import { stormDayOf } from '../../core/stormDay.js';
import { explain, isStorageFault, notFound } from '../errors.js';
import { areaHail, estimatesOn } from './areaHail.js';
import { coverageOf, rangesOf, timesOverdue } from './coverage.js';
import { GRID } from './grid.js';
import { pointHistory } from './pointHistory.js';
import { dayNumberOf, storeFile, stormDayNumbered } from './store.js';
import { swathCells, swathTile } from './swath.js';

const daysAsked = ({ from, to } = {}, today) => [
  from ? dayNumberOf(from) : 0,
  to ? Math.min(dayNumberOf(to), today) : today,
];

const withUnseen = (coverage, unseen) =>
  unseen.length === 0
    ? coverage
    : { ...coverage, gaps: unionOf([...coverage.gaps, ...rangesOf(unseen)]) };

/** What the routes ask of the store. */
export function createAnswers(reader, { clock, dataDir, log }) {
  let known;
  let faultSaid;

  /** Worked out again when the store changes, and each minute. */
  function standing() {
    const { held } = reader.ledger();
    const now = clock();
    const minute = Math.floor(now / MINUTE_MS);
    if (known?.held !== held || known.minute !== minute) {
      const today = dayNumberOf(stormDayOf(now));
      known = { held, minute, today, coverage: coverageOf(held, now) };
    }
    return known;
  }

  function historyAt(point, range) {
    const { held, today, coverage } = standing();
    const { hail, unseen } = pointHistory(reader, placeKeyPoint(point), daysAsked(range, today));
    const days = [...hail.keys()]
      .sort((a, b) => b - a)
      .map((day) => ({
        stormDay: stormDayNumbered(day),
        atPin: hail.get(day).atPin / 100 || null,
        max1: hail.get(day).max1 / 100,
        preliminary: held.get(day) !== null,
      }));
    return { days, ...withUnseen(coverage, unseen) };
  }

  /** `share` is of the cells' weight. A day on which no radar saw one of them is a gap. */
  function historyOver(cells, range) {
    const { held, today, coverage } = standing();
    const whole = cells.reduce((sum, { weight }) => sum + weight, 0);
    const tallies = [...areaHail(reader, cells, daysAsked(range, today))].sort(([a], [b]) => a - b);
    const days = tallies
      .filter(([, { largest }]) => largest > 0)
      .map(([day, { largest, withInch }]) => ({
        stormDay: stormDayNumbered(day),
        max: largest / 100,
        share: withInch / whole,
        preliminary: held.get(day) !== null,
      }));
    const unseen = tallies.filter(([, tally]) => tally.unseen > 0).map(([day]) => day);
    return { days, ...withUnseen(coverage, unseen) };
  }

  /** @returns {(lat: number, lon: number) => number} inches, or 0 where there is no estimate */
  function inchesOn(stormDay) {
    const { held, today } = standing();
    const day = dayNumberOf(stormDay);
    return day <= today && held.has(day) ? estimatesOn(reader, day) : () => 0;
  }

  function describe(stormDay) {
    const { held, today } = standing();
    const day = dayNumberOf(stormDay);
    if (day > today || !held.has(day)) {
      throw notFound(`Radar's estimate is not available for ${formatDate(stormDay)}.`);
    }
    const spans = held.get(day);
    const lacking = spans ? timesOverdue(stormDay, spans, clock()) : [];
    return { stormDay, preliminary: spans !== null, lacking };
  }

  /** A store that can't be read is one long gap, so that the storm reports are still served. */
  const orGap =
    (read, empty) =>
    (...inputs) => {
      try {
        return read(...inputs);
      } catch (error) {
        if (!isStorageFault(error)) throw error;
        const fault = explain(Object.assign(error, { file: storeFile(dataDir) }));
        if (fault !== faultSaid) log.warn((faultSaid = fault));
        return { ...empty, ...coverageOf(new Map(), clock()) };
      }
    };

  return {
    coverage: orGap(() => standing().coverage),
    historyAt: orGap(reader.atOnce(historyAt), { days: [] }),
    historyOver: orGap(reader.atOnce(historyOver), { days: [] }),
    inchesOn,
    day: describe,
    tile: reader.atOnce((stormDay, tile) => ({
      ...describe(stormDay),
      png: swathTile(reader, dayNumberOf(stormDay), tile),
    })),
    cells: reader.atOnce((stormDay, point) => ({
      ...describe(stormDay),
      cellDeg: GRID.step,
      cells: swathCells(reader, dayNumberOf(stormDay), point),
    })),
  };
}
