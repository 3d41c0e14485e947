// One report or one storm day in a few words, for the screen, the day's map and the PDF.
import { deviceDateOf, monthAndDay, shortDate } from '../dates.js';
import { formatSize, formatSpeed } from '../units.js';
import { RADAR_DAY_IN, clockAtPin, leadingWindOf } from './atPin.js';
import { estimateWords } from './radarWords.js';
import { formatOffset } from './rows.js';

export const capitalized = (text) => text[0].toUpperCase() + text.slice(1);

export const joined = (...parts) => parts.filter(Boolean).join(' · ');

/**
 * "8:30 PM CDT", with its date unless that is `knownDate`. Where the clock at the pin and the
 * state's main one are on different dates, it gives both.
 */
export function timeWords(report, zone, knownDate = report.stormDay) {
  const { localDate, localTimeLabel } = report;
  const stated = `${monthAndDay(localDate)}, ${localTimeLabel}`;
  const here = clockAtPin(report, zone);
  if (here.date !== localDate) return `${monthAndDay(here.date)}, ${here.label} here (${stated})`;
  return localDate === knownDate ? localTimeLabel : stated;
}

/** "1.75 in, 1.2 mi NE": a size is never given without its distance. */
export const hailReportWords = (report, units) =>
  `${report.sizeIn === null ? 'no size given' : formatSize(report.sizeIn, units)}, ${formatOffset(report)}`;

/** "64 mph measured gust", "Wind damage" or "EF4 tornado". */
export function windKindWords({ type, windMph, windBasis, rating }, units) {
  if (type === 'tornado') return rating ? `${rating} tornado` : 'Tornado';
  if (windMph === null) return 'Wind damage';
  return `${formatSpeed(windMph, units)} ${windBasis ? `${windBasis} ` : ''}gust`;
}

/** "2.1 mi NE". A tornado's is to its track, or to its start when no track is known. */
export function windOffsetWords(report) {
  if (report.type !== 'tornado') return formatOffset(report);
  return `${report.endLat === null ? 'start' : 'track'} ${formatOffset(report)}`;
}

export const windReportWords = (report, units) =>
  `${windKindWords(report, units)}, ${windOffsetWords(report)}`;

/** The closest tornado and the strongest gust of a Day's `wind`, a line each. */
export const windLines = (wind, units) =>
  leadingWindOf(wind).map((report) => windReportWords(report, units));

export const savedWords = (savedAt) => `Saved ${shortDate(deviceDateOf(savedAt))}`;

/** When reports fell, if that is not simply on the storm day's own date. */
function nightWords(reports, zone) {
  const twoDated = reports.find((report) => clockAtPin(report, zone).date !== report.localDate);
  if (twoDated) return timeWords(twoDated, zone);
  const late = reports.filter(({ localDate, stormDay }) => localDate !== stormDay);
  if (late.length === 0) return null;
  return `${late.length < reports.length ? 'Some early' : 'Early'} on ${monthAndDay(late[0].localDate)}`;
}

function radarOnlyWords({ atPin, max1 }, units) {
  return atPin >= RADAR_DAY_IN
    ? 'Radar only'
    : `Radar: ${estimateWords(max1, units)} within a mile`;
}

/** The one short line under a row of the hail table, or '' when its figures say it all. */
export function hailRowLine({ hail, radar, savedAt }, zone, units) {
  return joined(
    hail ? nightWords(hail.reports, zone) : radarOnlyWords(radar, units),
    (hail?.preliminary || radar?.preliminary) && 'Preliminary',
    savedAt && savedWords(savedAt),
  );
}

/** The same for a row of the wind list. */
export const windRowLine = ({ wind, savedAt }, zone) =>
  joined(
    nightWords(wind.reports, zone),
    wind.reports[0].preliminary && 'Preliminary',
    savedAt && savedWords(savedAt),
  );
