import { createTable } from './table.js';

const COUNTY = '40027';
const ZIP = '73069';
const CORNER = { lat: 35.2215, lon: -97.4415 };
const BLOCK = { lat: 0.0015, lon: 0.0018 };
const EAST_WEST = ['Sample St', 'Example St', 'Specimen Dr', 'Pretend Ln', 'Imaginary Blvd'];
const NORTH_SOUTH = ['Demo Ave', 'Mockup Ave', 'Fiction Rd', 'Placebo Way', 'Makebelieve Ct'];
const BLOCKS = 9;

function segmentsOf(name, cornerAt) {
  return Array.from({ length: BLOCKS }, (_, block) => {
    const first = 100 * (block + 1);
    const side = (letter, from) => ({
      side: letter,
      from: `${from}`,
      to: `${from + 98}`,
      zip: ZIP,
    });
    return {
      name,
      line: [cornerAt(block), cornerAt(block + 1)],
      sides: [side('L', first), side('R', first + 1)],
    };
  });
}

/** A grid of made-up streets in Norman, OK, numbered 100 to 999. It holds SAMPLE_ADDRESS. */
export function sampleCounty() {
  const at = (row, column) => ({
    lat: CORNER.lat + row * BLOCK.lat,
    lon: CORNER.lon + column * BLOCK.lon,
  });
  const table = createTable(new Set([Number(ZIP)]));
  [
    ...EAST_WEST.flatMap((name, row) => segmentsOf(name, (block) => at(2 * row, block))),
    ...NORTH_SOUTH.flatMap((name, column) => segmentsOf(name, (block) => at(block, 2 * column))),
  ].forEach(table.add);
  return { fips: COUNTY, year: 0, ...table.finish() };
}
