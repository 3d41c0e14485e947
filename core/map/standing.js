import { coverageOn, gapWarning, gapsWithin, lastCoveredDay } from '../coverage.js';
import { deviceClockOf, deviceDateOf, formatDate } from '../dates.js';
import { countOf, withCommas } from '../units.js';
import { isNarrowed, periodLabel, statesLabel } from './filter.js';

const OFFLINE = 'Offline – showing saved data';

function savedWords({ fetchedAt, reports, total = reports.length, lacksComments }) {
  const day = formatDate(deviceDateOf(fetchedAt), { short: true, year: false });
  const when = `from ${day}, ${deviceClockOf(fetchedAt)}.`;
  if (reports.length < total) {
    const kept = `${withCommas(reports.length)} of ${countOf(total, 'report')}`;
    return `${when} Partial: only the newest ${kept}, without comments.`;
  }
  return lacksComments ? `${when} Partial: some comments were left out.` : when;
}

function faultWords(error, answer) {
  if (error.status === 422) {
    return `${countOf(error.data.count, 'report')} are too many to map. Choose fewer states or days.`;
  }
  if (!answer) return `Reports didn't load. ${error.message}`;
  const opening = error.isUnreachable ? OFFLINE : `${error.message} Showing data`;
  return `${opening} ${savedWords(answer)}`;
}

function gapWords(coverage, range, stormDay) {
  const warning = gapWarning(gapsWithin(coverageOn(coverage, stormDay), range));
  const last = lastCoveredDay(coverage);
  if (!warning || !last || last >= range.from) return warning;
  const end = formatDate(last, { short: true });
  return `No data after ${end}, so these days can't be shown. Search an address for its hail history up to then.`;
}

function quietWords(filter) {
  const where = statesLabel(filter.states).replace('All states', 'any state');
  const when = filter.singleDay
    ? formatDate(filter.singleDay)
    : periodLabel(filter.period).replace('Last', 'the last');
  return `No ${isNarrowed(filter) ? 'matching' : 'storm'} reports in ${where} for ${when}.`;
}

/**
 * What the map must say about its reports. It calls a period quiet only on a fresh answer with no
 * gap in it.
 * @param {{ answer?: object, error?: object, shownCount: number, filter: Filter, range: Range,
 *   stormDay: string }} state `stormDay` is the current one
 * @returns {{ kind: 'tooMany' | 'fault' | 'gap' | 'quiet', text: string }[]}
 */
export function standingOf({ answer, error, shownCount, filter, range, stormDay }) {
  const gap = answer && gapWords(answer.coverage, range, stormDay);
  const isQuiet = answer && !error && !gap && shownCount === 0;
  return [
    error && { kind: error.status === 422 ? 'tooMany' : 'fault', text: faultWords(error, answer) },
    gap && { kind: 'gap', text: gap },
    isQuiet && { kind: 'quiet', text: quietWords(filter) },
  ].filter(Boolean);
}
