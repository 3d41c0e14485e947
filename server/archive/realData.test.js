import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { haversineMi } from '../../core/geo.js';
import { historyOf } from '../../core/history/days.js';
import { evidenceOf } from '../../core/history/evidence.js';
import { linkWords, linksOf } from '../../core/history/links.js';
import { rangeQuestion } from '../../core/history/question.js';
import { sharedText } from '../../core/history/sharedText.js';
import { placeKeyPoint } from '../../core/place.js';
import { seededRandom } from '../../core/random.js';
import { archiveTest } from '../../testing/archiveTest.js';
import { sharedData, withoutSharedData } from '../../testing/sharedData.js';

const KNOWN = [
  [{ lat: 38.81, lon: -104.75 }, 48, ['2025-08-24', null, 1, 1]],
  [{ lat: 35.2226, lon: -97.4395 }, 34, ['2025-05-25', null, 2, 2.75]],
  [{ lat: 44.0805, lon: -103.231 }, 71, ['2025-07-19', null, null, 1]],
  [{ lat: 44.9537, lon: -93.09 }, 9, ['2025-07-27', null, null, 1.75]],
  [{ lat: 47.6062, lon: -122.3321 }, 0, undefined],
];

const [[SPRINGS], , [RAPID_CITY]] = KNOWN;
const MAYFIELD = { lat: 36.7417, lon: -88.6367 };
const KNOWN_DATES = [
  [SPRINGS, ['2018-06-11'], /No hail report.*Later, Jun 13, 2018/s],
  [SPRINGS, ['2018-06-13'], /\nHail reported: 3\.00 in, under 0\.1 mi/],
  [SPRINGS, ['2018-07-10'], /Earlier, Jun 30, 2018.*Later, Aug 6, 2018/s],
  [RAPID_CITY, ['2016-08-14'], /11:25 PM MDT \(Aug 15, 12:25 AM CDT\)\nHail reported/],
  [RAPID_CITY, ['2016-08-15'], /\nNo hail report/],
  [MAYFIELD, ['2021-12-10'], /9:16 PM CST \(10:16 PM EST\): EF4 tornado, track 0\.4 mi/],
  [MAYFIELD, ['2022-04-13'], /No hail report within 5 miles.*EF1 tornado/s],
  [MAYFIELD, ['2022-04-20'], /Earlier, Apr 13, 2022: EF1 tornado/],
  [{ lat: 44.9778, lon: -93.0402 }, ['2024-07-13'], /that night, after midnight/],
  [
    { lat: 32.05, lon: -100.11 },
    ['2024-05-31', '2024-12-31'],
    /^(?!.*2\.50).*Hail reported: 1\.00/s,
  ],
];

const figuresOf = ({ stormDay, max1, max3, max5 }) => [stormDay, max1, max3, max5];

/** Looks at every report, with no index. `spots` holds their points, for speed. */
function fullScan(hail, spots, point) {
  const near = [];
  for (let at = 0; at < hail.length; at += 1) {
    if (Math.abs(spots[2 * at] - point.lat) > 1) continue;
    const miles = haversineMi(point.lat, point.lon, spots[2 * at], spots[2 * at + 1]);
    if (miles <= 5) near.push({ report: hail[at], miles });
  }
  const days = [...new Set(near.map(({ report }) => report.stormDay))].sort().reverse();
  return days.map((day) => {
    const own = near.filter(({ report }) => report.stormDay === day);
    const sizes = (ring) =>
      own.filter(({ miles }) => miles <= ring).map(({ report }) => report.sizeIn);
    const maxima = [1, 3, 5].map((ring) => Math.max(0, ...sizes(ring)) || null);
    return [day, ...maxima, own.map(({ report }) => report.id).sort()];
  });
}

test("NCEI's files since 2015", { skip: withoutSharedData }, async (t) => {
  const { archive, history, get } = await archiveTest(t, { now: '2026-06-01T18:00Z' });
  for (const name of readdirSync(sharedData('storms'))) {
    await archive.importFile(sharedData(`storms/${name}`));
  }
  const all = archive.reportsBetween({ from: 0, to: Date.parse('2026-06-01') });
  const ofType = (type) => all.filter((report) => report.type === type);
  const hail = ofType('hail');

  await t.test('hold the known counts, with no gap before their end', async () => {
    const counts = ['hail', 'wind', 'tornado'].map((type) => ofType(type).length);
    assert.deepEqual(counts, [96_985, 195_120, 15_825]);
    assert.deepEqual(archive.coverage().gaps, [{ from: '2026-01-31', to: '2026-06-01' }]);
    assert.equal((await get('/reports?types=hail')).count, 96_985);
  });

  await t.test('give the known histories', async () => {
    for (const [point, count, newest] of KNOWN) {
      const rows = (await history(point)).rows.map(figuresOf);
      assert.deepEqual([rows.length, rows[0]], [count, newest]);
    }
    const night = (await history(KNOWN[0][0])).rows.find((row) => row.stormDay === '2018-06-12');
    assert.deepEqual(figuresOf(night), ['2018-06-12', 3, 3, 3]);
    assert.ok(night.reports.every(({ localDate }) => localDate === '2018-06-13'));
  });

  await t.test('answer the known dates', async () => {
    const now = Date.parse('2026-06-01T18:00Z');
    for (const [point, [from, to = from], words] of KNOWN_DATES) {
      const options = { place: { ...point, label: 'A pin', precision: 'point' }, units: 'us' };
      const held = historyOf(await history(point), now);
      const evidence = evidenceOf(held, rangeQuestion(from, to), now);
      const { nights, around } = linksOf(held, evidence, now, options);
      const links = from === to ? around.map((link) => `${link.title}: ${linkWords(link)}`) : [];
      assert.match([sharedText(evidence, nights, options), ...links].join('\n'), words);
    }
  });

  await t.test('give the known wind days', async () => {
    const daysAt = async (lat, lon) => (await history({ lat, lon })).windDays;
    const saintPaul = await daysAt(44.9778, -93.0402);
    const on = (day) => saintPaul.find(({ stormDay }) => stormDay === day);
    assert.equal(on('2024-08-26').maxWindMph, 64);
    assert.equal(on('2022-08-27').nearestTornadoMi.toFixed(2), '0.79');
    const [mayfield, washington] = [await daysAt(36.7417, -88.6367), await daysAt(38.92, -77.06)];
    assert.deepEqual([saintPaul.length, mayfield.length, washington.length], [14, 16, 88]);
    assert.equal(washington.flatMap(({ reports }) => reports).length, 239);
  });

  await t.test('equal a full scan at 1,000 seeded points', async () => {
    const random = seededRandom(2015);
    const spots = Float64Array.from(hail.flatMap(({ lat, lon }) => [lat, lon]));
    const off = () => (random() - 0.5) * 0.15;
    for (let count = 0; count < 1000; count += 1) {
      const { lat, lon } = hail[Math.floor(random() * hail.length)];
      const point = placeKeyPoint({ lat: lat + off(), lon: lon + off() });
      const rows = archive.history(point).rows.toJSON();
      const found = rows.map((row) => [...figuresOf(row), row.reports.map(({ id }) => id).sort()]);
      assert.deepEqual(found, fullScan(hail, spots, point));
    }
  });
});

test('real Local Storm Reports, with their corrections', { skip: withoutSharedData }, async (t) => {
  const { archive, get } = await archiveTest(t, { now: '2026-06-01T18:00Z' });
  for (const name of readdirSync(sharedData('lsr'))) {
    await archive.importFile(sharedData(`lsr/${name}`));
  }
  const { reports } = await get('/reports');
  const at = (lat, lon) =>
    reports
      .filter((report) => report.lat === lat && report.lon === lon)
      .map(({ type, localTimeLabel }) => `${type} ${localTimeLabel}`);
  assert.deepEqual(at(40.7, -91.32), ['hail 7:55 PM CDT']);
  assert.deepEqual(at(41.82, -93.54), ['tornado 4:55 PM CDT']);
  assert.deepEqual(at(41.13, -93.26), []);
});

test("what NCEI's search page saves", { skip: withoutSharedData }, async (t) => {
  const { archive, get } = await archiveTest(t);
  const summary = await archive.importFile(sharedData('exports/storm_data_search_results.csv'));
  assert.match(summary, /^215 hail.*285 before 2015.*closes no gap.*stops at 500/);
  const [last] = (await get('/reports')).reports;
  assert.deepEqual(
    [last.recordNumber, last.occurredAtUtc, last.county, last.state],
    ['1092086', '2023-04-02T20:40:00.000Z', 'Tarrant', 'TX'],
  );
});
