import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { HOUR_MS } from '../../../core/dates.js';
import { sharedData, withoutSharedData } from '../../../testing/sharedData.js';
import {
  GRID_PATH,
  bulletinPath,
  bulletinReplies,
  forecastReplies,
  pointPath,
} from '../../../testing/weatherFiles.js';
import { failWith, weatherRig } from '../../../testing/weatherRig.js';
import {
  bulletinFile,
  countingWeather,
  forecastFile,
  stationsFile,
} from '../../sample/weatherFiles.js';

const HOUSE = { lat: 35.222567, lon: -97.439478 };
const URL = `/forecast?lat=${HOUSE.lat}&lon=${HOUSE.lon}`;
const FORECAST = `${GRID_PATH}/forecast`;
const central = (dayAndClock) => Date.parse(`2024-05-${dayAndClock}-05:00`);
const MORNING = central('21T10:00');
const CYCLE = Date.parse('2024-05-21T12:00Z');

async function rigAt(t, now, changes, options) {
  const replies = { ...forecastReplies(HOUSE, now), ...bulletinReplies(CYCLE), ...changes };
  const rig = await weatherRig(t, now, replies, options);
  rig.days = async () => (await rig.get(URL)).json().days;
  rig.sources = async () => (await rig.days()).map(({ source }) => source?.[0] ?? '-').join('');
  return rig;
}

const brief = ({ date, highF, lowF, precipChance }) => [date, highF, lowF, precipChance];

test("seven days are the forecasters', and three the model's from the nearest station it has", async (t) => {
  const rig = await rigAt(t, MORNING, bulletinReplies(CYCLE, { stations: ['KOKC', 'KOUN'] }));
  await rig.weather.refreshGuidance();
  const { days, modelStation } = (await rig.get(URL)).json();
  assert.equal(await rig.sources(), 'nnnnnnnmmm');
  assert.deepEqual(brief(days[0]), ['2024-05-21', 80, 61, 5]);
  assert.deepEqual(brief(days[9]), ['2024-05-30', 70, 50, 30]);
  assert.deepEqual([days[0].sky, days[9].sky, modelStation], ['clear', 'rain', 'KOUN Airport']);
});

test('days without guidance are unavailable: none loaded, too far away, or too old', async (t) => {
  const rig = await rigAt(t, MORNING);
  assert.deepEqual(brief((await rig.days())[7]), ['2024-05-28', null, null, null]);
  await rig.weather.refreshGuidance();
  rig.now = CYCLE + 37 * HOUR_MS;
  rig.fakeAgency.replies[FORECAST] = forecastFile(rig.now - 12 * HOUR_MS);
  assert.equal(await rig.sources(), 'nnnnnnn---');

  const far = await rigAt(t, MORNING, { [`${GRID_PATH}/stations`]: stationsFile({ KOUN: 51 }) });
  await far.weather.refreshGuidance();
  assert.equal(await far.sources(), 'nnnnnnn---');
});

test('in the evening today has no high, though the date in UTC has moved on', async (t) => {
  const rig = await rigAt(t, central('21T20:00'));
  await rig.weather.refreshGuidance();
  assert.deepEqual(brief((await rig.days())[0]), ['2024-05-21', null, 60, 0]);
  assert.equal(await rig.sources(), 'nnnnnnnmmm');
});

test("after midnight the leftover night is not tonight's low", async (t) => {
  const rig = await rigAt(t, central('22T01:00'));
  assert.deepEqual(brief((await rig.days())[0]), ['2024-05-22', 81, 62, 10]);
});

test('periods that ended before the reply was served are dropped', async (t) => {
  const rig = await rigAt(t, central('21T19:00'), { [FORECAST]: forecastFile(MORNING) });
  assert.deepEqual(brief((await rig.days())[0]), ['2024-05-21', null, 61, 5]);
});

test('a null chance stays unknown, Celsius is converted, and storms outrank sun', async (t) => {
  const file = forecastFile(MORNING, {
    weatherOf: countingWeather([
      'Sunny',
      'Chance Thunderstorms',
      'Sunny then Light Snow',
      'Clear',
      'Odd',
    ]),
  });
  const [day, night] = file.properties.periods;
  Object.assign(day, {
    temperature: 30,
    temperatureUnit: 'C',
    probabilityOfPrecipitation: { value: null },
  });
  Object.assign(night, {
    temperature: { value: 0, unitCode: 'wmoUnit:degC' },
    probabilityOfPrecipitation: null,
  });
  const days = await (await rigAt(t, MORNING, { [FORECAST]: file })).days();
  assert.deepEqual(brief(days[0]), ['2024-05-21', 86, 32, null]);
  assert.equal(days[0].summary, 'Sunny, then Chance Thunderstorms at night');
  assert.deepEqual(
    days.slice(0, 3).map(({ sky }) => sky),
    ['thunder', 'snow', null],
  );
});

test('a house is rounded before it goes upstream, shares its neighbours’ requests, and is not logged', async (t) => {
  const rig = await rigAt(t, MORNING);
  await Promise.all([rig.get(URL), rig.get('/forecast?lat=35.2211&lon=-97.4412')]);
  await rig.get(URL);
  assert.deepEqual(rig.fakeAgency.requests.toSorted(), [
    FORECAST,
    `${GRID_PATH}/stations`,
    'api.weather.gov/points/35.22,-97.44',
  ]);

  rig.fakeAgency.replies['api.weather.gov/points/36.11,-97.44'] = failWith(500);
  const failed = await rig.get('/forecast?lat=36.11&lon=-97.44');
  assert.equal(failed.statusCode, 503);
  assert.doesNotMatch(failed.body + rig.lines.join(), /36\.11/);
});

test('the forecast is asked for again after an hour, and the grid after a day', async (t) => {
  const rig = await rigAt(t, MORNING);
  for (const hours of [0, 0.9, 1.1, 25]) {
    rig.now = MORNING + hours * HOUR_MS;
    await rig.get(URL);
  }
  assert.deepEqual([rig.asked('/forecast'), rig.asked('/points')], [3, 2]);
});

test('a 500 is tried twice; then the saved copy serves with its age, until it is too old', async (t) => {
  const rig = await rigAt(t, MORNING);
  await rig.get(URL);
  rig.fakeAgency.replies[FORECAST] = failWith(500);
  rig.now += 2 * HOUR_MS;
  const { issuedAt, days } = (await rig.get(URL)).json();
  assert.deepEqual([issuedAt, days[0].highF], [new Date(MORNING).toISOString(), 80]);
  assert.equal(rig.asked('/forecast'), 3);
  rig.now += 35 * HOUR_MS;
  assert.equal((await rig.get(URL)).statusCode, 503);
});

test('with no forecast the model stands in, marked; with neither it is a 503', async (t) => {
  const rig = await rigAt(t, MORNING);
  for (const bad of [
    failWith(403, '<html>'),
    failWith(404),
    { title: 'Problem' },
    { properties: { periods: [] } },
  ]) {
    rig.fakeAgency.replies[FORECAST] = bad;
    assert.equal((await rig.get(URL)).statusCode, 503);
  }
  await rig.weather.refreshGuidance();
  assert.equal(await rig.sources(), 'mmmmmmmmmm');
});

test('a point that the service does not cover is a 404', async (t) => {
  const rig = await rigAt(t, MORNING);
  for (const reply of [failWith(404), { properties: { gridId: null, gridX: null, gridY: null } }]) {
    rig.fakeAgency.replies[pointPath(HOUSE)] = reply;
    assert.equal((await rig.get(URL)).statusCode, 404);
  }
});

test('one client gets 60 forecasts a minute', async (t) => {
  const rig = await rigAt(t, MORNING, {}, { rateLimit: 1200 });
  const replies = await Promise.all(Array.from({ length: 61 }, () => rig.get(URL)));
  assert.equal(replies.filter((reply) => reply.statusCode === 429).length, 1);
});

test('guidance falls back to the second source and the cycle before, and is fetched once', async (t) => {
  const source = 'noaa-nbm-grib2-pds.s3.amazonaws.com';
  const replies = bulletinReplies(CYCLE - 12 * HOUR_MS, { source });
  const rig = await rigAt(t, MORNING, { ...replies, [bulletinPath('nbe', CYCLE)]: failWith(403) });
  await rig.weather.refreshGuidance();
  assert.equal(await rig.sources(), 'nnnnnnnmmm');

  const restarted = await rigAt(t, CYCLE + HOUR_MS, {}, { dataDir: rig.dataDir });
  await restarted.weather.refreshGuidance();
  assert.equal(restarted.asked('blend'), 0, 'a cycle is given two hours to appear');
  assert.equal(await restarted.sources(), 'nnnnnnnmmm');
});

test('half a pair, an error page or the wrong cycle leaves the stored guidance alone', async (t) => {
  const rig = await rigAt(t, MORNING);
  await rig.weather.refreshGuidance();
  const next = CYCLE + 24 * HOUR_MS;
  rig.now = next + 3 * HOUR_MS;
  Object.assign(rig.fakeAgency.replies, bulletinReplies(next, { stations: ['KOKC'] }));
  for (const bad of [failWith(404), '<html>Slow down</html>', bulletinFile('nbx', CYCLE)]) {
    rig.fakeAgency.replies[bulletinPath('nbx', next)] = bad;
    await assert.rejects(rig.weather.refreshGuidance());
    assert.equal((await rig.get(URL)).json().modelStation, 'KOUN Airport');
  }
});

test('a bulletin that stops short takes no station away, and is fetched once', async (t) => {
  const rig = await rigAt(t, MORNING);
  await rig.weather.refreshGuidance();
  const next = CYCLE + 12 * HOUR_MS;
  rig.now = next + 3 * HOUR_MS;
  Object.assign(rig.fakeAgency.replies, bulletinReplies(next, { stations: ['KABQ'] }));
  await rig.weather.refreshGuidance();
  await rig.weather.refreshGuidance();
  assert.deepEqual([await rig.sources(), rig.asked('blend')], ['nnnnnnnmmm', 4]);
});

test('an earlier forecast and an empty list of stations replace nothing', async (t) => {
  const rig = await rigAt(t, MORNING);
  await rig.weather.refreshGuidance();
  await rig.get(URL);
  rig.now += 25 * HOUR_MS;
  rig.fakeAgency.replies[FORECAST] = forecastFile(MORNING - 48 * HOUR_MS);
  rig.fakeAgency.replies[`${GRID_PATH}/stations`] = stationsFile({});
  const { issuedAt, modelStation } = (await rig.get(URL)).json();
  assert.deepEqual([Date.parse(issuedAt), modelStation], [MORNING, 'KOUN Airport']);
});

test('what was cached by a clock that ran ahead is asked for again once that is set right', async (t) => {
  const rig = await rigAt(t, MORNING);
  for (const hours of [120, 2]) {
    rig.now = MORNING + hours * HOUR_MS;
    await rig.get(URL);
  }
  assert.equal(rig.asked('/forecast'), 2);
});

test('reads the recorded New York replies', { skip: withoutSharedData }, async (t) => {
  const recorded = (name) => readFileSync(sharedData(`feeds/nws/forecast/${name}.json`));
  const cycle = Date.parse('2026-01-20T12:00Z');
  const rig = await weatherRig(t, Date.parse('2026-01-20T18:40Z'), {
    'api.weather.gov/points/40.71,-74.01': recorded('points_nyc'),
    'api.weather.gov/gridpoints/OKX/33,35/forecast': recorded('forecast_OKX_33_35'),
    'api.weather.gov/gridpoints/OKX/33,35/stations': recorded('stations_OKX_33_35'),
    ...bulletinReplies(cycle, { stations: ['KJFK', 'KLGA'] }),
  });
  await rig.weather.refreshGuidance();
  const { days, modelStation } = (await rig.get('/forecast?lat=40.7128&lon=-74.006')).json();
  assert.deepEqual(brief(days[0]), ['2026-01-20', 22, 16, 0]);
  assert.equal(
    days.map(({ sky }) => sky).join(),
    'clear,clear,clear,partly,snow,snow,snow,rain,rain,rain',
  );
  assert.match(modelStation, /La Guardia/);
});
