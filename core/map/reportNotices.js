import { coverageOn, formatRange, gapWarning, gapsWithin, lastCoveredDay } from '../coverage.js';
import { deviceClockOf, deviceDateOf, formatDate, monthAndDay, shortDate } from '../dates.js';
import { countOf, withCommas } from '../units.js';
import { isNarrowed, narrowingLabel, periodLabel, shownRange, statesLabel } from './filter.js';
import { shareSaved } from './savedCopy.js';

const OFFLINE = 'Offline – showing saved data';
const NOT_LOADED = "Reports didn't load";

const sentences = (...parts) => parts.filter(Boolean).join(' ');

export const isTooMany = (error) => error.status === 422;

function savedScopeWords({ savedFor, fetchedAt }, units) {
  const days = formatRange(shownRange(savedFor, deviceDateOf(fetchedAt)));
  const parts = [statesLabel(savedFor.states), days, narrowingLabel(savedFor, units)];
  return `Saved: only ${parts.filter(Boolean).join(', ')}.`;
}

function leftOutWords({ reports, total = reports.length, lacksComments }) {
  if (reports.length >= total) return lacksComments && 'Some comments were left out.';
  const kept = `${withCommas(reports.length)} of ${countOf(total, 'report')}`;
  return `It has only the newest ${kept}, without comments.`;
}

function faultNotice({ error, answer, units }, share) {
  if (isTooMany(error)) {
    const text = `${countOf(error.data.count, 'report')} are too many to map. Choose fewer states or days.`;
    return { kind: 'tooMany', brief: 'Too many reports', text };
  }
  const scope = answer && share !== 'all' && savedScopeWords(answer, units);
  if (share === 'none') {
    const text = sentences(`${NOT_LOADED}.`, error.message, scope);
    return { kind: 'fault', brief: NOT_LOADED, text };
  }
  const { fetchedAt, reports, total } = answer;
  const day = monthAndDay(deviceDateOf(fetchedAt));
  const opening = error.isUnreachable ? OFFLINE : `${error.message} Showing saved data`;
  const isPartial = share === 'some' || reports.length < total;
  const whole = error.isUnreachable ? OFFLINE : 'Showing saved data';
  return {
    kind: 'fault',
    brief: isPartial ? 'Partial saved data' : whole,
    text: sentences(
      `${opening} from ${day}, ${deviceClockOf(fetchedAt)}.`,
      isPartial && 'This map is partial.',
      leftOutWords(answer),
      scope,
    ),
  };
}

function gapWords(coverage, range, stormDay) {
  const warning = gapWarning(gapsWithin(coverageOn(coverage, stormDay), range));
  const last = lastCoveredDay(coverage);
  if (!warning || !last || last >= range.from) return warning;
  const end = shortDate(last);
  return `No data after ${end}, so these days can't be shown. Search an address for its hail history up to then.`;
}

function quietWords(filter) {
  const where = statesLabel(filter.states).replace('All states', 'any state');
  const when = filter.singleDay
    ? formatDate(filter.singleDay)
    : periodLabel(filter.period).replace('Last', 'the last');
  return `No ${isNarrowed(filter) ? 'matching' : 'storm'} reports in ${where} for ${when}.`;
}

/** A latest storm's card counts the reports of every state, and the map may show fewer. */
function otherStatesNotice({ states, stormView }) {
  const others = stormView?.hitStates?.filter((state) => !states.includes(state)) ?? [];
  if (others.length === 0) return null;
  const brief = `${statesLabel(states)} only`;
  const text = `Showing ${brief}. This day also has reports in ${statesLabel(others)}.`;
  return { kind: 'otherStates', brief, text };
}

function shareAnswered({ answer, filter, today }) {
  if (!answer) return 'none';
  return answer.savedFor ? shareSaved(answer, filter, today) : 'all';
}

/**
 * What the map must say about its reports. It calls a period quiet only on a fresh answer with no
 * gap in it.
 * @param {{ answer?: object, error?: object, shownCount: number, filter: Filter, units: string,
 *   today: string, stormDay: string }} state `stormDay` is the current one
 * @returns {{ kind: 'tooMany' | 'fault' | 'gap' | 'quiet' | 'otherStates', brief: string, text: string }[]}
 *   `brief` stands in for `text` where the map has no room
 */
export function reportNotices(state) {
  const { answer, error, shownCount, filter, today, stormDay } = state;
  const share = shareAnswered(state);
  const gap = share !== 'none' && gapWords(answer.coverage, shownRange(filter, today), stormDay);
  const isQuiet = answer && !error && !gap && shownCount === 0;
  return [
    error && faultNotice(state, share),
    gap && { kind: 'gap', brief: 'Data is missing', text: gap },
    isQuiet && { kind: 'quiet', brief: 'No reports', text: quietWords(filter) },
    filter && otherStatesNotice(filter),
  ].filter(Boolean);
}
