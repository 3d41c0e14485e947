// Both routes against a plain scan of every range, cell and report.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { addDays } from '../../core/dates.js';
import { distanceMi } from '../../core/geo.js';
import { seededRandom } from '../../core/random.js';
import { stormDayOf } from '../../core/stormDay.js';
import { archiveTest } from '../../testing/archiveTest.js';
import { sharedData, withoutSharedData } from '../../testing/sharedData.js';
import { nceiCsv, nceiFileName } from '../../testing/stormFiles.js';
import { block, writeAddrfeatZip } from '../../testing/streetFiles.js';
import { createSwaths } from '../mesh/blocks.js';
import { columnAt, rowAt } from '../mesh/grid.js';
import { paintCore } from '../mesh/paintCore.js';
import { changeStore } from '../mesh/store.js';
import { sidesOf } from '../places/streets/ranges.js';

const DAYS = Array.from({ length: 6 }, (_, at) => addDays('2024-05-01', at));
const WITH_GRID = DAYS.slice(1);

const several = (length, make) => Array.from({ length }, make);
const cellOf = ({ lat, lon }) => `${rowAt(lat)} ${columnAt(lon)}`;
const largest = (values) => values.reduce((most, value) => Math.max(most, value), 0);
const smallest = (values) => values.reduce((least, value) => Math.min(least, value));

function heldRanges(dataDir) {
  const db = new Database(join(dataDir, 'streets.db'));
  const rows = db.prepare('SELECT zip, name, series, ranges FROM streets').all();
  db.close();
  return rows.flatMap(({ zip, name, series, ranges }) => {
    let offset = 0;
    return sidesOf(ranges).map((points) => {
      const numbers = [ranges.readInt32LE(offset), ranges.readInt32LE(offset + 4)];
      offset += 16 + 8 * points.length;
      const [a, b] = [Math.floor, Math.ceil].map((round) => points[round((points.length - 1) / 2)]);
      const [lat, lon] = ['lat', 'lon'].map(
        (key) => Math.round(Math.round((a[key] + b[key]) * 1e5) / 2) / 1e5,
      );
      return { zip: String(zip), name, series, numbers, lat, lon, cell: cellOf({ lat, lon }) };
    });
  });
}

/** Swaths and reports around some of the ranges. Returns each day's cells, and the reports. */
async function seedStorms({ services, load }, ranges, random) {
  const zips = [...new Set(ranges.map(({ zip }) => zip))];
  const homes = zips.map((code) => ranges.find(({ zip }) => zip === code));
  const near = (home) => {
    const [lat, lon] = [home.lat, home.lon].map((at) => +(at + (random() - 0.5) * 0.16).toFixed(4));
    return { lat, lon };
  };
  const grids = new Map(WITH_GRID.map((day) => [day, new Map()]));
  changeStore(services.dataDir, (saveDay) => {
    for (const [stormDay, cells] of grids) {
      const swaths = createSwaths();
      const raiseCell = (row, column, value) => {
        swaths.raiseCell(row, column, value);
        cells.set(`${row} ${column}`, Math.max(value / 100, cells.get(`${row} ${column}`) ?? 0));
      };
      for (const home of homes.filter(() => random() < 0.4)) {
        const shape = { headingDeg: 180 * random(), alongMi: 9, acrossMi: 1 + 3 * random() };
        paintCore({ raiseCell }, { ...near(home), inches: 0.6 + 2 * random() ** 2, ...shape });
      }
      saveDay({ stormDay, blocks: swaths.close(), final: true });
    }
  });
  const reports = homes.flatMap((home) =>
    several(8, () => ({
      ...near(home),
      time: Date.parse(`${DAYS[0]}T12:00Z`) + Math.floor(random() * DAYS.length * 1440) * 60_000,
      sizeIn: 0.75 + Math.floor(random() * 9) / 4,
    })),
  );
  await load(nceiFileName(2024), nceiCsv(reports));
  return { grids, reports };
}

function scanDay(ranges, { grids, reports }, stormDay) {
  const hit = ranges.map((range) => ({
    ...range,
    inches: grids.get(stormDay)?.get(range.cell) ?? 0,
  }));
  const sizes = reports
    .filter(({ time }) => stormDayOf(time) === stormDay)
    .filter((report) => ranges.some((range) => distanceMi(range, report) <= 1))
    .map(({ sizeIn }) => sizeIn);
  const withInch = hit.filter(({ inches }) => inches >= 1);
  const day = {
    stormDay,
    radarMax: largest(hit.map(({ inches }) => inches)) || null,
    radarShare: grids.has(stormDay) ? withInch.length / ranges.length : null,
    reportMax: largest(sizes) || null,
  };
  const byStreet = new Map();
  for (const range of hit.filter(({ inches }) => inches >= 0.75)) {
    const key = `${range.zip} ${range.name}`;
    byStreet.set(key, [...(byStreet.get(key) ?? []), range]);
  }
  return { day, sizes, byStreet };
}

/** @returns how many days and streets were compared */
async function assertEqualsScan({ get }, name, allRanges, storms) {
  const area = await get(`/area?${name}`);
  const ranges = allRanges.filter(({ zip }) => area.zips.includes(zip));
  assert.equal(area.rangeCount, ranges.length, name);
  const scans = DAYS.toReversed().map((stormDay) => scanDay(ranges, storms, stormDay));
  assert.deepEqual(
    area.days.map(({ reports, preliminary, ...figures }) => figures),
    scans.map(({ day }) => day).filter((day) => day.reportMax || day.radarMax >= 0.75),
    name,
  );
  assert.deepEqual(
    area.lesserDays,
    scans
      .filter(({ day }) => !day.reportMax && day.radarMax && day.radarMax < 0.75)
      .map(({ day: { stormDay, radarMax } }) => ({ stormDay, radarMax })),
  );

  let streetCount = 0;
  for (const { day, sizes, byStreet } of scans) {
    const { streets, reports, ...reply } = await get(`/area/streets?${name}&day=${day.stormDay}`);
    assert.deepEqual(reports.map(({ sizeIn }) => sizeIn).sort(), sizes.sort());
    assert.deepEqual([streets.length, reply.streetCount], [byStreet.size, byStreet.size]);
    streets.forEach((street, at) => {
      const own = byStreet.get(`${street.zip} ${street.name}`);
      assert.equal(street.inches, largest(own.map(({ inches }) => inches)));
      assert.ok(at === 0 || street.inches <= streets[at - 1].inches);
      assert.equal(storms.grids.get(day.stormDay).get(cellOf(street)), street.inches);
      assert.ok(own.some((range) => distanceMi(range, street) < 0.006));
      if (own.some(({ series }) => series)) return;
      const numbers = own.flatMap((range) => range.numbers);
      assert.deepEqual([street.from, street.to], [smallest(numbers), largest(numbers)]);
    });
    streetCount += streets.length;
  }
  return { dayCount: area.days.length, streetCount };
}

async function compareAreas(rig, names, seed) {
  const ranges = heldRanges(rig.services.dataDir);
  const storms = await seedStorms(rig, ranges, seededRandom(seed));
  for (const name of names) {
    const { dayCount, streetCount } = await assertEqualsScan(rig, name, ranges, storms);
    assert.ok(dayCount > 0 && streetCount > 0, `${name} had no hail to compare`);
  }
}

test('generated counties equal a plain scan', async (t) => {
  const rig = await archiveTest(t);
  const random = seededRandom(4);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const anyBlock = () => {
    const first = 100 * Math.ceil(random() * 40);
    return block({
      name: `${pick(['Oak', 'Elm', 'Ash', 'Fir', 'Yew', 'Cañon'])} ${pick(['St', 'Ave', 'Ln'])}`,
      zip: pick(['73069', '73071', '73072', '73160', '73170']),
      lat: 35.15 + 0.2 * random(),
      lon: -97.55 + 0.2 * random(),
      first,
      ...(random() < 0.4 && { LFROMHN: first + 98, LTOHN: first }),
    });
  };
  for (const fips of ['40027', '40109']) {
    await rig.services.places.importFile(writeAddrfeatZip(fips, several(120, anyBlock)));
  }
  await compareAreas(rig, ['town=Norman, OK', 'zip=73069', 'zip=73160'], 5);
});

test('the real counties equal a plain scan', { skip: withoutSharedData }, async (t) => {
  const rig = await archiveTest(t);
  for (const name of readdirSync(sharedData('streets')).filter((each) => each.endsWith('.zip'))) {
    await rig.services.places.importFile(sharedData(`streets/${name}`));
  }
  const towns = ['Saint Paul, MN', 'Milton, FL', 'Hertford, NC', 'Brownsville, TN'];
  const zips = ['55106', '55449', '59645', '39846'];
  await compareAreas(
    rig,
    [...towns.map((town) => `town=${town}`), ...zips.map((zip) => `zip=${zip}`)],
    6,
  );
});
