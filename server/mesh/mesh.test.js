import assert from 'node:assert/strict';
import { closeSync, openSync, statSync, writeFileSync, writeSync } from 'node:fs';
import { test } from 'node:test';
import sharp from 'sharp';
import { distanceMi } from '../../core/geo.js';
import { placeKeyPoint } from '../../core/place.js';
import { FIRST_RADAR_DAY, SWATH_SCALE } from '../../core/radarHail.js';
import { seededRandom } from '../../core/random.js';
import { isWithin } from '../../core/ranges.js';
import {
  NO_COVERAGE,
  RECORDED_DAYS,
  hailCore,
  meshMessage,
  recordedGrid,
  writeMeshFolder,
} from '../../testing/meshFiles.js';
import { meshRig } from '../../testing/meshRig.js';
import { testApp, testServices } from '../../testing/services.js';
import { withoutSharedData } from '../../testing/sharedData.js';
import { writeNceiFolder } from '../../testing/stormFiles.js';
import { tempDir } from '../../testing/tempDir.js';
import { tileAt } from '../../testing/weatherFiles.js';
import { importFiles } from '../cli/importFiles.js';
import { loadGazetteer } from '../places/gazetteer/index.js';
import { NO_RADAR, createSwaths } from './blocks.js';
import { blockOf, columnAt, latOfRow, lonOfColumn, rowAt } from './grid.js';
import { dayFile } from './source.js';
import { statesBlocks } from './statesBlocks.js';
import { changeStore, storeFile } from './store.js';

const NOW = '2024-05-23T18:00Z';
const DAY = '2024-05-21';
// The first cell of a block, so that a mile around it lies in four.
const PIN = { lat: 35.155, lon: -97.515 };
const moved = (north, east) => ({ lat: PIN.lat + north / 100, lon: PIN.lon + east / 100 });
const dayOf = (patches, stormDay = DAY) => meshMessage({ ...dayFile(stormDay), patches });

/** Stores `[row, column, hundredths]` cells as a day, without the cost of a file. */
function store({ dataDir }, stormDay, cells) {
  const swaths = createSwaths();
  for (const cell of cells) swaths.raiseCell(...cell);
  changeStore(dataDir, (saveDay) =>
    saveDay({ stormDay, blocks: swaths.close(), final: true, replace: true }),
  );
}

const cellAt = ({ lat, lon }, hundredths) => [rowAt(lat), columnAt(lon), hundredths];

test('with no grid at all, every day is a gap', async (t) => {
  const { mesh } = await meshRig(t, NOW);
  const gaps = [{ from: FIRST_RADAR_DAY, to: '2024-05-23' }];
  assert.deepEqual(mesh.historyAt(PIN), {
    days: [],
    from: FIRST_RADAR_DAY,
    through: null,
    gaps,
    partial: [],
  });
  assert.equal(mesh.newestAt(), null);
});

test('imported grids are in /history, beside reports that they leave alone', async (t) => {
  const services = testServices(t, { now: Date.parse(NOW) });
  const grids = writeMeshFolder({
    '2024-05-19': [],
    '2024-05-20': [{ ...moved(-1, 0), inches: 0.5 }],
    [DAY]: [
      { ...PIN, inches: 1.94 },
      { ...moved(1, -1), inches: 4.27 },
      { ...moved(0, 2), inches: 5 },
    ],
  });
  await importFiles(services, [writeNceiFolder([], { firstYear: 2024 }), grids], {});
  const app = await testApp(t, services);
  const { rows, radar } = (await app.inject({ url: '/history', query: PIN })).json();
  assert.deepEqual(rows, []);
  const coverage = {
    from: FIRST_RADAR_DAY,
    through: DAY,
    partial: [],
    gaps: [
      { from: FIRST_RADAR_DAY, to: '2024-05-18' },
      { from: '2024-05-22', to: '2024-05-23' },
    ],
  };
  assert.deepEqual(radar, {
    days: [
      { stormDay: DAY, atPin: 1.94, max1: 4.27, preliminary: false },
      { stormDay: '2024-05-20', atPin: null, max1: 0.5, preliminary: false },
    ],
    ...coverage,
  });
  assert.deepEqual((await app.inject('/health')).json().radar, { ...coverage, loading: null });
});

test(
  'the real days give their known answers, less the streak',
  { skip: withoutSharedData },
  async (t) => {
    const rig = await meshRig(t, '2025-06-01T00:00Z');
    for (const stormDay of RECORDED_DAYS) await rig.importBytes(recordedGrid(stormDay));
    const daysAt = (lat, lon) => rig.mesh.historyAt({ lat, lon }).days.map(Object.values);
    assert.deepEqual(daysAt(32.995, -98.075), [['2025-05-17', 1.94, 2.12, false]]);
    assert.deepEqual(daysAt(41.675, -89.265), [['2024-02-27', 1.79, 1.81, false]]);
    assert.deepEqual(daysAt(28.665, -100.985), [['2025-05-17', 4.27, 4.27, false]]);
    assert.deepEqual(daysAt(44.795, -75.215), []);
  },
);

test('a streak in clear air is dropped, and a core inside an echo is kept', async (t) => {
  const rig = await meshRig(t, NOW);
  const streak = [0, 1, 2, 3, 4, 5].map((east) => ({ ...moved(50, east), mm: 80 }));
  const underHalf = hailCore({ ...moved(-50, 0), inches: 12.6 / 25.4 });
  const summary = await rig.importBytes(
    dayOf([...streak, ...hailCore({ ...PIN, inches: 3 }), ...underHalf]),
  );
  assert.match(summary, /storm day 2024-05-21 .*false echoes: 6/);
  const atPins = [PIN, moved(50, 2), moved(-50, 0)].map(
    (point) => rig.mesh.historyAt(point).days[0]?.atPin,
  );
  assert.deepEqual(atPins, [3, undefined, undefined]);
});

test('a cell that no radar saw is a gap there, and only there', async (t) => {
  const rig = await meshRig(t, NOW);
  await rig.importBytes(meshMessage({ ...dayFile('2024-05-20'), background: NO_COVERAGE }));
  await rig.importBytes(dayOf([{ ...PIN, mm: NO_COVERAGE }]));
  store(rig.services, '2024-05-22', []);
  const today = { from: '2024-05-23', to: '2024-05-23' };
  const { days, gaps } = rig.mesh.historyAt(PIN);
  assert.deepEqual([days, gaps], [[], [{ from: FIRST_RADAR_DAY, to: DAY }, today]]);
  assert.deepEqual(rig.mesh.historyAt(moved(0, 1)).gaps, [
    { from: FIRST_RADAR_DAY, to: '2024-05-20' },
    today,
  ]);
  assert.deepEqual(rig.mesh.cells(DAY, PIN).cells, []);
});

test('a lack of radar is kept for every point that has a history', () => {
  const { towns, localityAt } = loadGazetteer();
  const random = seededRandom(4);
  const isKept = ({ lat, lon }) => statesBlocks()[blockOf(rowAt(lat), columnAt(lon))] === 1;
  const anywhere = Array.from({ length: 20_000 }, () => ({
    lat: 24 + 26 * random(),
    lon: -125 + 59 * random(),
  }));
  const leftOut = [...anywhere, ...towns].filter((point) => !isKept(point));
  assert.ok(leftOut.length > 5000);
  assert.deepEqual(leftOut.filter(localityAt), []);
});

test('a history and the cells around a point equal a scan of every cell', async (t) => {
  const { mesh, services } = await meshRig(t, NOW);
  const random = seededRandom(6);
  const near = (reach) => moved((random() - 0.5) * reach, (random() - 0.5) * reach);
  const cells = new Map(
    Array.from({ length: 600 }, () => cellAt(near(40), 50 + Math.floor(random() * 400))).map(
      (cell) => [String(cell.slice(0, 2)), cell],
    ),
  );
  store(services, DAY, cells.values());
  const all = [...cells.values()]
    .sort((a, b) => a[0] - b[0] || a[1] - b[1])
    .map(([row, column, value]) => ({
      lat: latOfRow(row),
      lon: lonOfColumn(column),
      inches: value / 100,
    }));
  for (let count = 0; count < 200; count += 1) {
    const point = placeKeyPoint(near(30));
    const within = (miles) => all.filter((cell) => distanceMi(point, cell) <= miles);
    const max1 = Math.max(0, ...within(1).map(({ inches }) => inches));
    const atPin = cells.get(String(cellAt(point).slice(0, 2)))?.[2] / 100 || null;
    assert.deepEqual(
      mesh.historyAt(point).days,
      max1 ? [{ stormDay: DAY, atPin, max1, preliminary: false }] : [],
    );
    assert.deepEqual(mesh.cells(DAY, point).cells, within(8));
  }
});

test('a second grid of a day erases no storm, unless it is forced', async (t) => {
  const rig = await meshRig(t, NOW);
  const state = () => [PIN, moved(90, 0)].map((point) => rig.mesh.historyAt(point).days[0]?.atPin);
  store(rig.services, DAY, [cellAt(PIN, 200), cellAt(moved(90, 0), 60)]);
  await rig.importBytes(dayOf([]));
  assert.deepEqual(state(), [2, 0.6]);
  await rig.importBytes(dayOf(hailCore({ ...moved(90, 0), inches: 1 })));
  assert.deepEqual(state(), [2, 1]);
  await rig.importBytes(dayOf([]), { force: true });
  assert.deepEqual(state(), [undefined, undefined]);
});

test('a cell that any hour missed is unseen, until a whole day has seen it', async (t) => {
  const { mesh, services } = await meshRig(t, NOW);
  const span = { from: dayFile('2024-05-20').endsAt, to: dayFile(DAY).endsAt };
  const isGapAfter = ([final, isSeen]) => {
    const swaths = createSwaths();
    if (!isSeen) swaths.raiseCell(...cellAt(PIN, NO_RADAR));
    const grid = { stormDay: DAY, blocks: swaths.close(), final, span };
    changeStore(services.dataDir, (saveDay) => saveDay(grid));
    return isWithin(mesh.historyAt(PIN).gaps, DAY);
  };
  const hours = [true, false, true].map((isSeen) => [false, isSeen]);
  assert.deepEqual(hours.map(isGapAfter), [false, true, true]);
  const days = [false, true, false].map((isSeen) => [true, isSeen]);
  assert.deepEqual(days.map(isGapAfter), [true, false, false]);
});

test('up to 100 absurd cells are dropped, and a grid with more is refused', async (t) => {
  const rig = await meshRig(t, NOW);
  const absurd = [0, 1, 2, 3].map((step) => ({ ...moved(-90, 10 * step), mm: 1437, reach: 2 }));
  await rig.importBytes(dayOf([...hailCore({ ...PIN, inches: 2 }), ...absurd]));
  const more = [...hailCore({ ...PIN, inches: 3 }), ...absurd, { ...moved(-900, 0), mm: 5000 }];
  await assert.rejects(rig.importBytes(dayOf(more)), /over 100 impossible cells/);
  const largest = [PIN, moved(-90, 0)].map((point) => rig.mesh.historyAt(point).days[0]?.max1);
  assert.deepEqual(largest, [2, undefined]);
});

async function colorAt(rig, point, z) {
  const { x, y, row, column } = tileAt(point, z);
  const reply = await rig.get(`/radar/hail?day=${DAY}&z=${z}&x=${x}&y=${y}`);
  const pixels = await sharp(reply.rawPayload).ensureAlpha().raw().toBuffer();
  const pixel = pixels.subarray((row * 256 + column) * 4).subarray(0, 4);
  return pixel[3] ? `#${pixel.toString('hex', 0, 3).toUpperCase()}` : null;
}

test("tiles draw each size in the scale's colour, in its place, at every zoom", async (t) => {
  const rig = await meshRig(t, NOW);
  const spots = SWATH_SCALE.flatMap(({ fromIn, color }, step) => [
    { ...moved(0, 100 * step), value: fromIn * 100, color },
    {
      ...moved(100, 100 * step),
      value: fromIn * 100 - 1,
      color: SWATH_SCALE[step - 1]?.color ?? null,
    },
  ]);
  store(
    rig.services,
    DAY,
    spots.map((spot) => cellAt(spot, spot.value)),
  );
  for (const spot of spots) {
    for (const z of [9, 22]) assert.equal(await colorAt(rig, spot, z), spot.color);
  }
  for (const beside of [moved(0.6, 0), moved(-0.6, 0), moved(0, 0.6), moved(0, -0.6)]) {
    assert.equal(await colorAt(rig, beside, 12), null);
  }

  // From afar a lone cell is still drawn, within two pixels of its place, and nothing else is.
  const lone = moved(3, 5);
  store(rig.services, DAY, [cellAt(lone, 150)]);
  for (let z = 0; z <= 8; z += 1) {
    const tile = tileAt(lone, z);
    const pixels = await sharp(rig.mesh.tile(DAY, tile).png).ensureAlpha().raw().toBuffer();
    const drawn = [...Array(256 * 256).keys()].filter((at) => pixels[at * 4 + 3]);
    assert.ok(drawn.length > 0, `zoom ${z}`);
    for (const at of drawn) {
      assert.equal(
        `#${pixels.toString('hex', at * 4, at * 4 + 3).toUpperCase()}`,
        SWATH_SCALE[3].color,
      );
      assert.ok(Math.abs((at >> 8) - tile.row) <= 2 && Math.abs((at & 255) - tile.column) <= 2);
    }
  }
});

test('the swath routes answer for a held day, and refuse any other', async (t) => {
  const rig = await meshRig(t, NOW);
  store(rig.services, DAY, [cellAt(PIN, 194)]);
  const routes = (day) => [
    `/radar/hail/day?day=${day}`,
    `/radar/hail/cells?day=${day}&lat=35.2&lon=-97.5`,
    `/radar/hail?day=${day}&z=3&x=7&y=7`,
  ];
  const [day, cells, tile] = await Promise.all(routes(DAY).map(rig.get));
  const facts = { stormDay: DAY, preliminary: false, lacking: [] };
  assert.deepEqual(day.json(), facts);
  assert.deepEqual(cells.json(), { ...facts, cellDeg: 0.01, cells: [{ ...PIN, inches: 1.94 }] });
  assert.equal(cells.headers['cache-control'], 'no-store');
  assert.equal(tile.headers['cache-control'], 'public, max-age=86400');
  for (const [typed, status] of [
    ['2024-05-20', 404],
    ['2015-05-20', 404],
    ['2999-01-01', 404],
    ['2024-02-30', 400],
  ]) {
    for (const reply of await Promise.all(routes(typed).map(rig.get))) {
      assert.deepEqual([reply.statusCode, reply.headers['cache-control']], [status, 'no-store']);
    }
  }
  assert.equal((await rig.get(`/radar/hail?day=${DAY}&z=3&x=8&y=0`)).statusCode, 400);
});

test('a damaged store is a gap and never calm weather, whether or not it opens', async (t) => {
  const data = tempDir();
  store({ dataDir: data }, DAY, [cellAt(PIN, 194)]);
  const descriptor = openSync(storeFile(data), 'r+');
  writeSync(descriptor, Buffer.alloc(statSync(storeFile(data)).size - 4096, 0xff), {
    position: 4096,
  });
  closeSync(descriptor);
  const unopenable = tempDir();
  writeFileSync(storeFile(unopenable), 'not a database'.repeat(100));
  for (const dataDir of [data, unopenable]) {
    const { mesh, lines } = await meshRig(t, NOW, { data: dataDir });
    const { days, gaps } = mesh.historyAt(PIN);
    assert.deepEqual([days, gaps], [[], [{ from: FIRST_RADAR_DAY, to: '2024-05-23' }]]);
    assert.equal(mesh.coverage().through, null);
    assert.equal(lines.filter((line) => /mesh\.db (is|was) damaged/.test(line)).length, 1);
  }
});

test('the sample has a swath under each hail report, and never mixes with real grids', async (t) => {
  const services = testServices(t, { sample: true, now: Date.parse(NOW) });
  const { archive, mesh } = services;
  await archive.loadSample();
  await mesh.loadSample();
  const reports = archive.reportsBetween({ from: Date.parse('2024-04-01'), to: Date.parse(NOW) });
  const hail = reports.filter(({ type }) => type === 'hail');
  assert.ok(hail.length > 100);
  for (const report of hail) {
    const { days, gaps } = mesh.historyAt(report);
    assert.ok(days.find(({ stormDay }) => stormDay === report.stormDay).atPin > report.sizeIn / 3);
    assert.deepEqual(gaps, []);
  }
  const before = mesh.historyAt(hail[0]);
  await mesh.loadSample();
  assert.deepEqual(mesh.historyAt(hail[0]), before);
  await assert.rejects(mesh.importFile('any.grib2'), /takes no real grids/);

  const real = testServices(t, { sample: true });
  store(real, DAY, []);
  assert.throws(real.mesh.refuseIfReal, /takes no sample data/);
});
