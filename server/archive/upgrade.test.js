import assert from 'node:assert/strict';
import { test } from 'node:test';
import { archiveTest } from '../../testing/archiveTest.js';
import { RELEASED_NOW, releasedDataDir } from '../../testing/releasedData.js';
import { NORMAN, lsrReplies, nceiFiles, nceiReplies } from '../../testing/stormFiles.js';

const YEARS = { firstYear: 2022, through: '2023-12' };
const WITH_TRACKS = [
  ...[401, 402, 403].map((recordNumber) => ({
    ...{ type: 'wind', time: '2022-06-01T23:00Z', recordNumber },
    ...{ windMph: 70, windBasis: 'measured' },
  })),
  ...[503, 504, 505].map((recordNumber) => ({
    ...{ type: 'tornado', time: '2023-02-27T03:20Z', recordNumber, rating: 'EF2' },
    ...{ lon: NORMAN.lon - 0.2, endLat: NORMAN.lat, endLon: NORMAN.lon + 0.2 },
  })),
];

const briefOf = ({ windDays, coverage }) => [
  coverage.lacksTracks,
  ...windDays.map(({ stormDay, maxWindMph, nearestTornadoMi, reports: [{ windBasis, rating }] }) =>
    [stormDay, maxWindMph, nearestTornadoMi?.toFixed(0), windBasis, rating].join(),
  ),
];

const WAYS = {
  sync: ({ archive }) => archive.sync(),
  async import({ load }) {
    for (const file of Object.entries(nceiFiles(WITH_TRACKS, YEARS))) await load(...file);
  },
};
for (const [way, loadAgain] of Object.entries(WAYS)) {
  test(`a folder of 0.1.0 serves its wind days, and gains tracks at the next ${way} of the same editions`, async (t) => {
    const replies = { ...nceiReplies(WITH_TRACKS, YEARS), ...lsrReplies([]) };
    const made = await archiveTest(t, { data: releasedDataDir(), now: RELEASED_NOW, replies });
    const preliminary = '2024-05-19,62,,,';
    const before = [true, preliminary, '2023-02-26,,3,,', '2022-06-01,70,,,'];
    assert.deepEqual(briefOf(await made.history()), before);
    await loadAgain(made);
    const after = [false, preliminary, '2023-02-26,,0,,EF2', '2022-06-01,70,,measured,'];
    assert.deepEqual(briefOf(await made.history()), after);
  });
}
