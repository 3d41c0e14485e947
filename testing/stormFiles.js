// Storm files in the agencies' formats, from reports of our own. Every field of a report is
// optional: `{ type, time (ISO or ms), sizeIn, windMph, lat, lon, state, county, comment,
// recordNumber, reporter, summary, windBasis, rating, endLat, endLon }`,
// and `cells` overrides columns by name. The default is 1-inch hail in Norman.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { HOUR_MS } from '../core/dates.js';
import { EARTH_RADIUS_MI, RADIANS } from '../core/geo.js';
import { STATE_BY_CODE } from '../core/states.js';
import { tempDir } from './tempDir.js';

export const NORMAN = { lat: 35.2226, lon: -97.4395 };
export const NCEI_PATH = 'www.ncei.noaa.gov/pub/data/swdi/stormevents/csvfiles/';
export const LSR_PATH = 'mesonet.agron.iastate.edu/cgi-bin/request/gis/lsr.py';

const NCEI_COLUMNS =
  'BEGIN_YEARMONTH,BEGIN_DAY,BEGIN_TIME,EVENT_ID,STATE,YEAR,EVENT_TYPE,CZ_NAME,CZ_TIMEZONE,SOURCE,MAGNITUDE,MAGNITUDE_TYPE,TOR_F_SCALE,BEGIN_LAT,BEGIN_LON,END_LAT,END_LON,EPISODE_NARRATIVE,EVENT_NARRATIVE,DATA_SOURCE';
const SEARCH_PAGE_COLUMNS =
  'EVENT_ID,CZ_NAME_STR,BEGIN_DATE,BEGIN_TIME,EVENT_TYPE,MAGNITUDE,TOR_F_SCALE,STATE_ABBR,CZ_TIMEZONE,MAGNITUDE_TYPE,SOURCE,BEGIN_LAT,BEGIN_LON,END_LAT,END_LON,EVENT_NARRATIVE,EPISODE_NARRATIVE';
const LSR_COLUMNS =
  'VALID,VALID2,LAT,LON,MAG,WFO,TYPECODE,TYPETEXT,CITY,COUNTY,STATE,SOURCE,REMARK,UGC,UGCNAME,QUALIFIER';
const NCEI_TYPES = { hail: 'Hail', wind: 'Thunderstorm Wind', tornado: 'Tornado' };
const LSR_TYPES = { hail: 'HAIL', wind: 'TSTM WND GST', tornado: 'TORNADO' };
const STANDARD_TIME = {
  'America/New_York': ['EST', -5],
  'America/Chicago': ['CST', -6],
  'America/Denver': ['MST', -7],
  'America/Phoenix': ['MST', -7],
  'America/Los_Angeles': ['PST', -8],
};

export const milesNorthOf = ({ lat, lon }, miles) => ({
  lat: lat + miles / EARTH_RADIUS_MI / RADIANS,
  lon,
});

function filledIn(report) {
  const { type = 'hail', time = report.occurredAtUtc ?? '2024-05-03T22:00Z' } = report;
  const sizeIn = type === 'hail' ? 1 : null;
  const defaults = { ...NORMAN, state: 'OK', county: 'Cleveland', comment: '', sizeIn };
  return { ...defaults, ...report, type, time: new Date(time).getTime() };
}

function standardTimeOf(report) {
  const { time, state } = filledIn(report);
  const [letters, offset] = STANDARD_TIME[STATE_BY_CODE.get(state)?.zone ?? 'America/Chicago'];
  return { wall: new Date(time + offset * HOUR_MS), zone: `${letters}${offset}` };
}

function nceiRow(given, index) {
  const report = filledIn(given);
  const { wall, zone } = standardTimeOf(report);
  return {
    BEGIN_YEARMONTH: wall.getUTCFullYear() * 100 + wall.getUTCMonth() + 1,
    BEGIN_DAY: wall.getUTCDate(),
    BEGIN_TIME: wall.getUTCHours() * 100 + wall.getUTCMinutes(),
    EVENT_ID: report.recordNumber ?? (wall.getUTCFullYear() - 2000) * 1_000_000 + index,
    STATE: (STATE_BY_CODE.get(report.state)?.name ?? report.state).toUpperCase(),
    YEAR: wall.getUTCFullYear(),
    EVENT_TYPE: NCEI_TYPES[report.type] ?? report.type,
    CZ_NAME: report.county.toUpperCase(),
    CZ_TIMEZONE: zone,
    MAGNITUDE: report.windMph ? (report.windMph / 1.150779).toFixed(2) : report.sizeIn,
    MAGNITUDE_TYPE: { measured: 'MG', estimated: 'EG' }[report.windBasis],
    TOR_F_SCALE: report.rating,
    BEGIN_LAT: report.lat,
    BEGIN_LON: report.lon,
    END_LAT: report.endLat,
    END_LON: report.endLon,
    SOURCE: report.reporter,
    EPISODE_NARRATIVE: report.summary,
    EVENT_NARRATIVE: report.comment,
    DATA_SOURCE: 'CSV',
    ...report.cells,
  };
}

function searchPageRow(given, index) {
  const { state, county } = filledIn(given);
  const [year, month, day] = standardTimeOf(given).wall.toISOString().split(/[-T]/);
  return {
    BEGIN_DATE: `${month}/${day}/${year}`,
    STATE_ABBR: state,
    CZ_NAME_STR: `${county.toUpperCase()} ${state === 'LA' ? 'PAR.' : 'CO.'}`,
    ...nceiRow(given, index),
  };
}

function lsrRow(given) {
  const report = filledIn(given);
  const minute = new Date(report.time).toISOString().slice(0, 16);
  return {
    VALID: minute.replace(/\D/g, ''),
    VALID2: minute.replaceAll('-', '/').replace('T', ' '),
    LAT: report.lat,
    LON: report.lon,
    MAG: report.windMph ?? report.sizeIn ?? 'None',
    WFO: 'OUN',
    TYPECODE: { hail: 'H', wind: 'G', tornado: 'T' }[report.type],
    TYPETEXT: LSR_TYPES[report.type] ?? report.type,
    CITY: 'Norman',
    COUNTY: report.county,
    STATE: report.state,
    SOURCE: report.reporter ?? 'Public',
    REMARK: report.comment.replaceAll(',', '_'),
    QUALIFIER: { measured: 'M', estimated: 'E' }[report.windBasis],
    ...report.cells,
  };
}

const quoted = (cell) => (/[",\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);

function csv(header, rows, escape = String) {
  const lineOf = (row) => header.split(',').map((name) => escape(String(row[name] ?? '')));
  return [header, ...rows.map(lineOf), ''].join('\n');
}

export const nceiCsv = (reports) => csv(NCEI_COLUMNS, reports.map(nceiRow), quoted);
export const searchPageCsv = (reports) =>
  csv(SEARCH_PAGE_COLUMNS, reports.map(searchPageRow), quoted);
export const lsrCsv = (reports) => csv(LSR_COLUMNS, reports.map(lsrRow));

export const nceiFileName = (year, edition = `${year + 1}0401`) =>
  `StormEvents_details-ftp_v1.0_d${year}_c${edition}.csv.gz`;

/**
 * NCEI's gzipped files by name, one for each year from `firstYear`. Each month up to `through`
 * (YYYY-MM; by default that of the last report) has rows of another event type, so none is a gap.
 */
export function nceiFiles(reports, { firstYear = 2015, through, edition } = {}) {
  const monthOf = (report) => standardTimeOf(report).wall.toISOString().slice(0, 7);
  const lastMonth = through ?? reports.map(monthOf).sort().at(-1) ?? '2024-12';
  const files = {};
  for (let year = firstYear; year <= Number(lastMonth.slice(0, 4)); year += 1) {
    const fillers = Array.from({ length: 120 }, (_, index) => ({
      type: 'Dense Fog',
      time: Date.UTC(year, index % 12, 1, 6),
    })).filter((filler) => monthOf(filler) <= lastMonth);
    const own = reports.filter((report) => monthOf(report).startsWith(year));
    files[nceiFileName(year, edition)] = gzipSync(nceiCsv([...own, ...fillers]));
  }
  return files;
}

/**
 * Writes `nceiFiles` into a new folder, for `--import`, and returns its path. A year with 100
 * reports or more from few states is taken for an extract: it is served, and stays a gap.
 */
export function writeNceiFolder(reports, options) {
  const folder = tempDir();
  for (const [name, bytes] of Object.entries(nceiFiles(reports, options))) {
    writeFileSync(join(folder, name), bytes);
  }
  return folder;
}

export const nceiIndex = (names) =>
  `<html><body>${names.map((name) => `<a href="${name}">${name}</a>`).join('\n')}</body></html>`;

/** Fake replies for NCEI's index and `nceiFiles`. */
export function nceiReplies(reports, options) {
  const files = Object.entries(nceiFiles(reports, options));
  return {
    [NCEI_PATH]: nceiIndex(files.map(([name]) => name)),
    ...Object.fromEntries(files.map(([name, bytes]) => [NCEI_PATH + name, bytes])),
  };
}

/** A fake reply for the feed, which gives those of `reports` that lie in the window asked for. */
export const lsrReplies = (reports) => ({
  [LSR_PATH](request, response) {
    const query = new URLSearchParams(request.url.split('?')[1]);
    const [start, end] = [query.get('sts'), query.get('ets')].map(Date.parse);
    response.end(lsrCsv(reports.map(filledIn).filter(({ time }) => time >= start && time < end)));
  },
});
