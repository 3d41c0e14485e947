import assert from 'node:assert/strict';
import { test } from 'node:test';
import { online, until } from '../../../testing/census.js';
import { placesWithStreets, testPlaces } from '../../../testing/places.js';
import {
  addrfeatPath,
  addrfeatZip,
  block,
  writeAddrfeatZip,
} from '../../../testing/streetFiles.js';

const BOX = { south: 35.21, north: 35.23, west: -97.45, east: -97.43 };
const NO_LEFT = { LFROMHN: '', LTOHN: '' };
const NO_RIGHT = { RFROMHN: '', RTOHN: '' };

const at = (name, lon, fields) => block({ name, zip: '73069', lat: 35.22, lon, ...fields });

/** Each street's lines, west to east, to four decimals: a side lies 0.00013 from its street. */
async function drawn(places, box = BOX) {
  const { streets } = await places.streetsWithin(box, {});
  const text = (line) => line.map((point) => point.map((degrees) => degrees.toFixed(4)).join());
  const sorted = (line) => text(line).sort().reverse().join(' ');
  return Object.fromEntries(streets.map(({ name, lines }) => [name, lines.map(sorted)]));
}

test('a street is one line down its middle, whichever sides have numbers', async (t) => {
  const places = await placesWithStreets({
    40027: [
      at('Maple St', -97.446, { first: 100, ...NO_RIGHT }),
      at('Maple St', -97.444, { first: 200, ...NO_LEFT }),
      at('Maple St', -97.442, { first: 300, ZIPR: '73072' }),
      at('Maple St', -97.442, { first: 900, ...NO_LEFT }),
      at('Maple St', -97.4, { first: 4000 }),
      at('Far St', -97.3),
    ],
  });
  t.after(() => places.close());
  assert.deepEqual(await drawn(places), {
    'Maple St': ['35.2200,-97.4460 35.2200,-97.4440 35.2200,-97.4420 35.2200,-97.4400'],
  });
});

test('a long block is drawn in a box that holds neither end, and a new import is seen', async (t) => {
  const places = await placesWithStreets({ 40027: [at('Maple St', -97.444)] });
  t.after(() => places.close());
  const narrow = { south: 35.219, north: 35.221, west: -97.4432, east: -97.4428 };
  assert.deepEqual(Object.keys(await drawn(places, narrow)), ['Maple St']);
  await places.importFile(writeAddrfeatZip('40027', [at('Elm St', -97.3), at('Oak St', -97.444)]));
  assert.deepEqual(Object.keys(await drawn(places, narrow)), ['Oak St']);
});

test('a county that is not held is asked for, and is said to be missing offline', async (t) => {
  const { places } = await online(t, { [addrfeatPath('40027')]: addrfeatZip() });
  assert.deepEqual(await places.streetsWithin(BOX, {}), { streets: [], pending: true });
  await until(() => places.queueDepth().asked === 0);
  const { streets, ...marks } = await places.streetsWithin(BOX, {});
  assert.deepEqual([streets.map(({ name }) => name), marks], [['Maple St'], {}]);

  const offline = testPlaces();
  t.after(() => offline.close());
  assert.deepEqual(await offline.streetsWithin(BOX, {}), { streets: [], unchecked: true });
  const ocean = { south: 0, north: 0.1, west: 0, east: 0.1 };
  assert.deepEqual(await offline.streetsWithin(ocean, {}), { streets: [] });
});
