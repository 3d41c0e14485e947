import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RADIANS, distanceMi } from '../../../core/geo.js';
import { placeKeyPoint } from '../../../core/place.js';
import { seededRandom } from '../../../core/random.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { archiveTest } from '../../../testing/archiveTest.js';
import {
  NORMAN,
  lsrCsv,
  milesNorthOf,
  nceiCsv,
  nceiFileName,
  searchPageCsv,
} from '../../../testing/stormFiles.js';
import { historyDayReply, historyReply } from './archiveSchemas.js';

async function holding(t, reports) {
  const made = await archiveTest(t);
  await made.load(nceiFileName(2024), nceiCsv(reports));
  return made;
}

/** The reply is put together as text, so nothing else holds it to its schema. */
function assertFits(schema, value, path = 'reply') {
  if (value === null) return assert.ok(schema.nullable, path);
  if (schema.type === 'array') return value.forEach((item) => assertFits(schema.items, item, path));
  if (schema.type !== 'object') return assert.equal(typeof value, schema.type, path);
  assert.deepEqual(Object.keys(value).sort(), schema.required.toSorted(), path);
  for (const [name, part] of Object.entries(value)) {
    assertFits(schema.properties[name], part, `${path}.${name}`);
  }
}

const away = (miles, sizeIn) => ({ ...milesNorthOf(NORMAN, miles), sizeIn });
const maximaOf = ({ rows }) => rows.map(({ max1, max3, max5 }) => [max1, max3, max5]);

test('a history has the largest hail in each ring, and its reports nearest first', async (t) => {
  const wind = { type: 'wind', windMph: 80 };
  const { history } = await holding(t, [away(4, 2.5), away(-0.8, 2), away(5.01, 4), wind]);
  const reply = await history();
  assert.deepEqual(maximaOf(reply), [[2, 2, 2.5]]);
  const [row] = reply.rows;
  assert.deepEqual(
    row.reports.map(({ distanceMi, bearingDeg }) => [distanceMi.toFixed(4), bearingDeg]),
    [
      ['0.8000', 180],
      ['4.0000', 0],
    ],
  );
  assertFits(historyReply, reply);
  assert.deepEqual(await history({ lat: NORMAN.lat + 0.00004, lon: NORMAN.lon }), reply);
});

test('a report with no size is listed and sets no maximum', async (t) => {
  const comment = 'He wrote "preliminary":true.';
  const { history } = await holding(t, [{ ...away(0.5, 'UNK'), comment }, away(2, 1.25)]);
  const reply = await history();
  assert.deepEqual(maximaOf(reply), [[null, 1.25, 1.25]]);
  assert.deepEqual([reply.rows[0].preliminary, reply.rows[0].reports[0].comment], [false, comment]);
});

test('a wind day has its strongest gust, and a tornado is as near as its track', async (t) => {
  const { lat, lon } = milesNorthOf(NORMAN, 2);
  const { history, load } = await holding(t, [
    { type: 'wind', windMph: 70, windBasis: 'measured', ...milesNorthOf(NORMAN, 3) },
    { type: 'wind', windMph: 99, ...milesNorthOf(NORMAN, 5.01) },
    { type: 'tornado', rating: 'EF2', lat, lon: lon - 0.2, endLat: lat, endLon: lon + 0.2 },
  ]);
  await load('lsr.csv', lsrCsv([{ type: 'TSTM WND DMG', time: '2024-07-01T22:00Z' }]));
  const reply = await history();
  assertFits(historyReply, reply);
  const [damage, storm] = reply.windDays;
  assert.deepEqual([damage.maxWindMph, damage.nearestTornadoMi], [null, null]);
  const [tornado, gust] = storm.reports;
  assert.deepEqual([storm.maxWindMph, storm.nearestTornadoMi], [70, tornado.distanceMi]);
  assert.deepEqual(
    [tornado.rating, tornado.distanceMi.toFixed(1), tornado.lon, gust.windBasis],
    ['EF2', '2.0', lon - 0.2, 'measured'],
  );
  assert.ok(Math.abs(tornado.bearingDeg - 180) > 179.9);
  assert.deepEqual([reply.rows, reply.nearestHail], [[], null]);
});

/** Halves the great circle again and again, and keeps to the nearer side. */
function milesToTrack(point, from, to) {
  if (distanceMi(from, to) < 1e-4) return distanceMi(point, from);
  const [latA, latB, turn] = [from.lat, to.lat, to.lon - from.lon].map((deg) => deg * RADIANS);
  const [x, y] = [
    Math.cos(latA) + Math.cos(latB) * Math.cos(turn),
    Math.cos(latB) * Math.sin(turn),
  ];
  const middle = {
    lat: Math.atan2(Math.sin(latA) + Math.sin(latB), Math.hypot(x, y)) / RADIANS,
    lon: from.lon + Math.atan2(y, x) / RADIANS,
  };
  const nearer = distanceMi(point, from) < distanceMi(point, to) ? from : to;
  return milesToTrack(point, nearer, middle);
}

test('wind days and the nearest hail equal a full scan at seeded points', async (t) => {
  const random = seededRandom(12);
  const around = ({ lat, lon }, reach) =>
    placeKeyPoint({ lat: lat + (random() - 0.5) * reach, lon: lon + (random() - 0.5) * reach });
  const reports = Array.from({ length: 400 }, (_, index) => {
    const type = index < 6 ? 'hail' : ['wind', 'tornado'][index % 2];
    const start = around(NORMAN, 1);
    const end = type === 'tornado' && index % 7 ? around(start, (index % 5) * 0.4) : undefined;
    const time = Date.UTC(2024, 4, 1, Math.floor(random() * 400));
    const windMph = type === 'wind' && index % 3 ? 50 + (index % 40) : null;
    const track = { ...start, endLat: end?.lat, endLon: end?.lon };
    return { type, time, windMph, recordNumber: `${index}`, end, ...track };
  });
  const { history } = await holding(t, reports);
  for (let count = 0; count < 150; count += 1) {
    const point = around(NORMAN, 1.4);
    const nearestFirst = reports
      .map((report) => ({ ...report, miles: milesToTrack(point, report, report.end ?? report) }))
      .sort((a, b) => a.miles - b.miles);
    const near = nearestFirst.filter(({ type, miles }) => type !== 'hail' && miles <= 5);
    const dayOf = ({ time }) => stormDayOf(time);
    const expected = [...new Set(near.map(dayOf))]
      .sort()
      .reverse()
      .map((day) => {
        const own = near.filter((report) => dayOf(report) === day);
        const strongest = Math.max(...own.map(({ windMph }) => windMph)) || null;
        const tornado = own.find(({ type }) => type === 'tornado');
        return [day, strongest, tornado?.recordNumber, own.map(({ recordNumber }) => recordNumber)];
      });
    const { windDays, nearestHail } = await history(point);
    const found = windDays.map(({ stormDay, maxWindMph, nearestTornadoMi, reports: own }) => [
      stormDay,
      maxWindMph,
      own.find((each) => each.distanceMi === nearestTornadoMi)?.recordNumber,
      own.map(({ recordNumber }) => recordNumber),
    ]);
    assert.deepEqual(found, expected);
    const milesOf = new Map(near.map(({ recordNumber, miles }) => [recordNumber, miles]));
    for (const report of windDays.flatMap((day) => day.reports)) {
      assert.ok(Math.abs(report.distanceMi - milesOf.get(report.recordNumber)) < 1e-3);
    }
    const hail = nearestFirst.find(({ type }) => type === 'hail');
    assert.equal(nearestHail?.recordNumber, hail.miles > 5 ? hail.recordNumber : undefined);
  }
});

test('a history names its place and zone, and a point outside the coverage is a 404', async (t) => {
  const { app, history } = await holding(t, [{}]);
  const reply = await history({ lat: 44.0805, lon: -103.231 });
  assertFits(historyReply, reply);
  assert.deepEqual(
    [reply.zone, reply.locality, Math.round(reply.nearestHail.distanceMi)],
    ['America/Denver', { town: 'Rapid City', county: 'Pennington', state: 'SD' }, 685],
  );
  for (const query of ['lat=43.65&lon=-79.38', 'lat=27&lon=-90']) {
    assert.equal((await app.inject(`/history?${query}`)).statusCode, 404);
  }
});

test('each report says who made it, as its source writes that', async (t) => {
  const { history, load } = await holding(t, [
    { reporter: 'Trained Spotter' },
    { ...away(1, 1) },
    { type: 'wind', reporter: 'A "mesonet" }' },
  ]);
  const june = { time: '2024-06-03T22:00Z', recordNumber: 9, reporter: 'CoCoRaHS' };
  await load('page.csv', searchPageCsv([june]));
  await load('lsr.csv', lsrCsv([{ time: '2024-07-01T22:00Z', reporter: 'Emergency Mngr' }]));
  const { rows, windDays } = await history();
  assert.deepEqual(
    [...rows, ...windDays].flatMap(({ reports }) => reports.map(({ reporter }) => reporter)),
    ['Emergency Mngr', 'CoCoRaHS', 'Trained Spotter', null, 'A "mesonet" }'],
  );
});

const dayPath = (day, { lat, lon } = NORMAN) => `/history/day?lat=${lat}&lon=${lon}&day=${day}`;

test("a day has each summary of its reports within 5 miles once, hail's first", async (t) => {
  const track = { ...milesNorthOf(NORMAN, -40), endLat: NORMAN.lat, endLon: NORMAN.lon };
  const { get } = await holding(t, [
    { type: 'tornado', ...track, summary: 'A long track.' },
    { ...away(3, 1), summary: 'A second storm.' },
    ...[1, 2].map((miles) => ({ ...away(miles, 1), summary: 'Hail, "wind"\nand rain.' })),
    away(0.5, 1),
    { ...away(5.01, 1), summary: 'Too far.' },
    { time: '2024-05-04T22:00Z', summary: 'Another day.' },
  ]);
  const reply = await get(dayPath('2024-05-03'));
  assertFits(historyDayReply, reply);
  assert.deepEqual(
    [reply.summaries, reply.nearestHail],
    [['Hail, "wind"\nand rain.', 'A second storm.', 'A long track.'], null],
  );
});

test("a day with no hail in the rings has that day's nearest, up to 25 miles", async (t) => {
  const east = (degrees) => ({ lon: NORMAN.lon + degrees });
  const { get } = await holding(t, [
    ...[away(6.4, 1), away(6.4, 1.5), away(-7, 3), { type: 'wind' }],
    { time: '2024-05-04T22:00Z', ...east(0.44) },
    { time: '2024-05-05T22:00Z', ...east(0.445) },
    { time: '2024-05-06T22:00Z', sizeIn: 'UNK' },
    { time: '2024-05-06T22:00Z', ...away(6, 1) },
  ]);
  const nearestOn = async (day) => {
    const reply = await get(dayPath(`2024-05-0${day}`));
    assertFits(historyDayReply, reply);
    const { nearestHail } = reply;
    return nearestHail && `${nearestHail.sizeIn} at ${nearestHail.distanceMi.toFixed(1)}`;
  };
  const found = await Promise.all([3, 4, 5, 6, 7].map(nearestOn));
  assert.deepEqual(found, ['1.5 at 6.4', '1 at 24.8', null, null, null]);
});

test('a day that is no storm day is refused, and so is an empty archive', async (t) => {
  const { app } = await archiveTest(t);
  for (const day of ['', '2024-02-30', '5/3/2024', '2014-12-30', '2024-09-11']) {
    const reply = await app.inject(dayPath(day));
    assert.deepEqual([reply.statusCode, reply.json().message.slice(0, 4)], [400, 'day ']);
  }
  assert.equal((await app.inject(dayPath('2024-05-03', { lat: 27, lon: -90 }))).statusCode, 404);
  assert.equal((await app.inject(dayPath('2024-05-03'))).statusCode, 503);
});
