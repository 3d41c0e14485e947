// One report or one storm day in a few words, for the screen, the day's map and the PDF.
import { deviceDateOf, monthAndDay, shortDate } from '../dates.js';
import { RADAR_DAY_IN } from '../radarHail.js';
import { formatSize, formatSpeed } from '../units.js';
import { clockAtPin } from './asked.js';
import { estimateWords } from './radarWords.js';
import { formatOffset } from './rows.js';

export const capitalized = (text) => text[0].toUpperCase() + text.slice(1);

export const joined = (...parts) => parts.filter(Boolean).join(' · ');

/** "8:30 PM CDT" at the pin, with its date unless that is `knownDate`; then the state's clock, if another. */
export function timeWords(report, zone, knownDate = report.stormDay) {
  const onDate = (date, label, known) =>
    date === known ? label : `${monthAndDay(date)}, ${label}`;
  const { date, label } = clockAtPin(report, zone);
  const here = onDate(date, label, knownDate);
  const { localDate, localTimeLabel } = report;
  return label === localTimeLabel ? here : `${here} (${onDate(localDate, localTimeLabel, date)})`;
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

export const savedWords = (savedAt) => `Saved ${shortDate(deviceDateOf(savedAt))}`;

/** When a row's reports fell, if that is not simply on the storm day's own date. */
function whenWords({ only, stormDay }, reports, zone) {
  if (only) return `${monthAndDay(only)} only`;
  const twoDated = reports.find(({ date, localDate }) => date !== localDate);
  if (twoDated) return timeWords(twoDated, zone);
  const late = reports.filter(({ date }) => date !== stormDay);
  if (late.length === 0) return null;
  return `${late.length < reports.length ? 'Some early' : 'Early'} on ${monthAndDay(late[0].date)}`;
}

/** The one short line under a DayEvidence's row in the "hail" or "wind" `list`; '' if it needs none. */
export function rowLine(day, list, { zone, units }) {
  const { reports } = day[list];
  const estimate = list === 'hail' ? day.radar.estimate : null;
  // Its figures would not show why it is a row.
  const isNearMiss = reports.length === 0 && estimate?.atPin < RADAR_DAY_IN;
  return joined(
    whenWords(day, reports, zone),
    isNearMiss && `Radar: ${estimateWords(estimate.max1, units)} within a mile`,
    (reports[0]?.preliminary || estimate?.preliminary) && 'Preliminary',
    day.savedAt && savedWords(day.savedAt),
  );
}
