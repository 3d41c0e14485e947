import { openPlaces } from '../server/places/index.js';
import { createUpstream } from '../server/upstream.js';
import { writeAddrfeatZip } from './streetFiles.js';
import { tempDir } from './tempDir.js';

/** The places service alone, offline unless given a fake agency's address. `lines` collects its log. */
export function testPlaces({ mirror, limits, ...surroundings } = {}) {
  const lines = [];
  const keep = (line) => lines.push(line);
  const places = openPlaces(
    {
      dataDir: tempDir(),
      clock: Date.now,
      upstream: createUpstream({ offline: !mirror, mirror }),
      log: { info: keep, warn: keep },
      ...surroundings,
    },
    { paceMs: 0, ...limits },
  );
  return Object.assign(places, { lines });
}

/** @param {Record<string, object[]>} counties the rows of each, by FIPS code */
export async function placesWithStreets(counties) {
  const places = testPlaces();
  for (const [fips, rows] of Object.entries(counties))
    await places.importFile(writeAddrfeatZip(fips, rows));
  return places;
}
