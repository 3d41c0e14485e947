import { distanceMi, isInCoverageBox } from '../../../core/geo.js';
import { leastBy } from '../gazetteer/grid.js';
import { splitHouseNumber } from '../names/house.js';
import { splitsOf } from '../names/streetName.js';
import { splitWords } from '../names/words.js';
import { packRange, toBytes } from './ranges.js';

/**
 * A stretch of street between two corners.
 * @typedef {object} Segment
 * @property {string} name
 * @property {{ lat: number, lon: number }[]} line
 * @property {{ side: 'L' | 'R', from: string, to: string, parity?: string, zip?: string }[]} sides
 */

const MOST_LANDMARKS = 1000;

const tidy = (name) =>
  name
    .replace(/\bI- /, 'I-')
    .replace(/[\s,]+/g, ' ')
    .trim();

function readRange({ from, to, parity }) {
  const [first, last] = [from, to].map((text) => splitHouseNumber(text ?? ''));
  if (!first || !last || first.series !== last.series) return null;
  const step = parity === 'B' || (first.number - last.number) % 2 !== 0 ? 1 : 2;
  return { series: first.series, from: first.number, to: last.number, step };
}

/** Gathers one county's segments into a row for each street, ZIP and series of house numbers. */
export function createTable(knownZips) {
  const streets = new Map();
  const withoutZip = [];
  const counts = { rangeCount: 0, skipped: 0 };

  function file({ name, range, line, side }, zip) {
    const { series, from, to } = range;
    const key = `${zip} ${series} ${name}`;
    if (!streets.has(key)) {
      streets.set(key, { zip, name, series, low: from, high: from, numbers: [], point: line[0] });
    }
    const street = streets.get(key);
    street.low = Math.min(street.low, from, to);
    street.high = Math.max(street.high, from, to);
    street.numbers.push(...packRange(range, line, side));
    counts.rangeCount += 1;
  }

  /** @param {Segment} segment */
  function add({ name, line, sides }) {
    const usable = /[a-z0-9]/i.test(name) && line.length > 1 && line.every(isInCoverageBox);
    for (const each of sides) {
      const range = usable && readRange(each);
      const zip = [each, ...sides]
        .map((one) => Number(one.zip))
        .find((code) => knownZips.has(code));
      const entry = { name: tidy(name), range, line, side: each.side };
      if (!range) counts.skipped += 1;
      else if (zip) file(entry, zip);
      else withoutZip.push(entry);
    }
  }

  /** Streets are found by ZIP, so a range with none, or a retired one, takes a neighbor's. */
  function placeRangesWithoutZip() {
    const every = Math.ceil(streets.size / MOST_LANDMARKS);
    const landmarks = [...streets.values()].filter((street, at) => at % every === 0);
    for (const entry of withoutZip) {
      const nearest = leastBy(landmarks, ({ point }) => distanceMi(point, entry.line[0]));
      if (nearest) file(entry, nearest.zip);
      else counts.skipped += 1;
    }
  }

  function finish() {
    placeRangesWithoutZip();
    const all = [...streets.values()];
    const rows = all.flatMap(({ numbers, point, ...street }) => {
      const [split] = splitsOf(splitWords(street.name).words);
      return split ? { ...street, ...split, ranges: toBytes(numbers) } : [];
    });
    return { ...counts, streets: rows, points: all.map(({ point }) => point) };
  }

  return { add, finish };
}
