// One small thing from each source, read as the server reads it. Of a large file, only its start.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { constants, gunzipSync } from 'node:zlib';
import { HOUR_MS, addDays } from '../../../core/dates.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { NCEI_FOLDER, listEditions } from '../../archive/sources/nceiFiles.js';
import { dayFile, gridUrl, hourFile, openAsked } from '../../mesh/source.js';
import { TIGER_YEAR, countyUrl } from '../../places/streets/census.js';
import { UpstreamError, isWebPage } from '../../upstream.js';
import { readBulletin } from '../../weather/forecast/bulletin.js';
import { SOURCES, bulletinUrl, cyclesDue } from '../../weather/forecast/guidance.js';

const START = { firstBytes: 64 * 1024 };
const NORMAN = { lat: 35.22, lon: -97.44 };
/** Calhoun County, Georgia. */
const SMALL_COUNTY = '13037';
/** Up to the last line's end that is outside quotes. */
const WHOLE_ROWS = /^(?:[^"]*"[^"]*")*[^"]*\n/;

async function fileAt(url, { upstream }, options) {
  const bytes = await upstream.bytes(url, options);
  if (isWebPage(bytes)) throw new UpstreamError(url, 'sent a web page');
  return bytes;
}

/** Asks for each until the source has one: the newest may not be out yet, and a few never come. */
const firstOf = ([first, ...others], ask) =>
  ask(first).catch((error) => {
    if (others.length > 0 && error.status < 500) return firstOf(others, ask);
    throw error;
  });

async function saved({ dataDir }, name, contents) {
  const file = join(dataDir, name);
  await writeFile(file, contents);
  return file;
}

async function askNcei(scratch) {
  const { upstream, archive } = scratch;
  const [{ name }] = await listEditions(upstream);
  const start = await fileAt(NCEI_FOLDER + name, scratch, START);
  const text = gunzipSync(start, { finishFlush: constants.Z_SYNC_FLUSH }).toString();
  await archive.importFile(await saved(scratch, 'ncei.csv', WHOLE_ROWS.exec(text)?.[0] ?? text));
}

const askMesh = (filesBy) => (scratch) =>
  firstOf(filesBy(scratch.clock()), async (file) => {
    const bytes = await fileAt(gridUrl(file), scratch);
    await openAsked(file, bytes, scratch.clock());
    await scratch.mesh.importFile(await saved(scratch, `${file.minutes}.grib2`, bytes));
  });
const lastDays = (now) => [1, 2, 3].map((back) => dayFile(addDays(stormDayOf(now), -back)));
const lastHours = (now) =>
  [0, 1, 2].map((back) => hourFile(now - (now % HOUR_MS) - back * HOUR_MS));

async function askCensus(scratch) {
  const edition = (year) => fileAt(countyUrl(SMALL_COUNTY, year), scratch);
  const bytes = await firstOf([TIGER_YEAR, TIGER_YEAR - 1], edition);
  await scratch.places.importFile(await saved(scratch, 'county.zip', bytes));
}

async function askForGuidance(scratch, source) {
  const startOf = (cycle) => fileAt(bulletinUrl(source, cycle, 'nbx'), scratch, START);
  const start = await firstOf(cyclesDue(scratch.clock()), startOf);
  for await (const { periods } of readBulletin(start.toString('latin1').split(/\r?\n/))) {
    if (periods.length > 0) return;
  }
  throw new Error('its bulletin holds no station');
}

/** `ask` is given the server's parts, on a folder of their own. */
export const FEEDS = [
  {
    name: 'Final storm reports (NCEI)',
    cost: 'Users will lack final reports, which are all but the last months of a hail history.',
    ask: askNcei,
  },
  {
    name: 'Preliminary storm reports (Iowa Environmental Mesonet)',
    cost: "Users will lack today's reports, and those of the last months.",
    ask: ({ archive }) => archive.syncRecent(),
  },
  {
    name: 'Radar hail, by the day (NOAA MRMS)',
    cost: "Users will lack radar's hail estimates.",
    ask: askMesh(lastDays),
  },
  {
    name: 'Radar hail, by the hour (NOAA MRMS)',
    cost: "Users will lack radar's estimate of today's hail.",
    ask: askMesh(lastHours),
  },
  {
    name: 'Streets (Census Bureau)',
    cost: 'Users will lack searches to the house in new counties, and get the ZIP or town.',
    ask: askCensus,
  },
  {
    name: 'Warnings (National Weather Service)',
    cost: 'Users will lack warnings.',
    ask: ({ alerts }) => alerts.pollWarnings(),
  },
  {
    name: 'Forecast offices (National Weather Service)',
    cost: 'Users will lack alert areas by city or ZIP, and digests of reports.',
    ask: ({ alerts }) => alerts.downloadCounties(),
  },
  {
    name: 'Forecast (National Weather Service)',
    cost: 'Users will lack the forecast.',
    ask: ({ weather }) => weather.forecast(NORMAN),
  },
  {
    name: 'Model guidance (NOAA National Blend of Models)',
    cost: 'Users will lack days 8 to 10 of the forecast.',
    ask: (scratch) => Promise.any(SOURCES.map((source) => askForGuidance(scratch, source))),
  },
  {
    name: 'Outlooks (Storm Prediction Center)',
    cost: 'Users will lack the risk gauge, the outlook layer and morning outlooks.',
    ask: ({ weather }) => weather.refreshOutlooks().then(() => weather.hailRisk(NORMAN)),
  },
  {
    name: 'Radar pictures (Iowa Environmental Mesonet)',
    cost: 'Users will lack live radar and replays.',
    ask: ({ weather }) => weather.radar.fetchNewest(),
  },
];
