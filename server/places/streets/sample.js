import { createTable } from './table.js';

const COUNTY = '40027';
const CORNER = { lat: 35.2215, lon: -97.4415 };
const BLOCK = { lat: 0.0015, lon: 0.0018 };
const BLOCKS = 9;
const BLOCKS_APART = 12;

const DOWNTOWN = {
  eastWest: ['Sample St', 'Example St', 'Specimen Dr', 'Pretend Ln', 'Imaginary Blvd'],
  northSouth: ['Demo Ave', 'Mockup Ave', 'Fiction Rd', 'Placebo Way', 'Makebelieve Ct'],
};

/** As on a map, with downtown in the middle. A column's ZIP is under it. */
// prettier-ignore
const NEIGHBORHOODS = [
  ['Fable',    'Mirage',   'Figment', 'Whimsy',  'Daydream'],
  ['Invented', 'Notional', null,      'Phantom', 'Storybook'],
  ['Fantasy',  'Replica',  'Sketch',  'Legend',  'Rehearsal'],
];
const ZIPS = ['73072', '73069', '73069', '73071', '73071'];

const streetsNamed = (name) => ({
  eastWest: ['St', 'Dr', 'Ln', 'Blvd', 'Trl'].map((suffix) => `${name} ${suffix}`),
  northSouth: ['Ave', 'Rd', 'Way', 'Ct', 'Pl'].map((suffix) => `${name} ${suffix}`),
});

function segmentsOf(name, zip, cornerAt) {
  return Array.from({ length: BLOCKS }, (_, block) => {
    const first = 100 * (block + 1);
    const side = (letter, from) => ({ side: letter, from: `${from}`, to: `${from + 98}`, zip });
    return {
      name,
      line: [cornerAt(block), cornerAt(block + 1)],
      sides: [side('L', first), side('R', first + 1)],
    };
  });
}

function gridOf({ eastWest, northSouth }, zip, north, east) {
  const at = (row, column) => ({
    lat: CORNER.lat + (north * BLOCKS_APART + row) * BLOCK.lat,
    lon: CORNER.lon + (east * BLOCKS_APART + column) * BLOCK.lon,
  });
  return [
    ...eastWest.flatMap((name, row) => segmentsOf(name, zip, (block) => at(2 * row, block))),
    ...northSouth.flatMap((name, column) =>
      segmentsOf(name, zip, (block) => at(block, 2 * column)),
    ),
  ];
}

/** Grids of made-up streets in Norman, OK, numbered 100 to 999. Downtown holds SAMPLE_ADDRESS. */
export function sampleCounty() {
  const table = createTable(new Set(ZIPS.map(Number)));
  NEIGHBORHOODS.flatMap((names, row) =>
    names.flatMap((name, column) =>
      gridOf(name ? streetsNamed(name) : DOWNTOWN, ZIPS[column], 1 - row, column - 2),
    ),
  ).forEach(table.add);
  return { fips: COUNTY, year: 0, ...table.finish() };
}
