// Bringing saved addresses up to date, with as few storm days as will do.
import { MINUTE_MS, addDays, deviceClockOf, deviceDateOf, shortDate } from '../dates.js';
import { stormDaysOf } from '../history/asked.js';
import { coveredDays } from '../history/days.js';
import { summaryAfter, summaryOf } from '../history/summary.js';
import { MAX_HISTORIES } from '../lists/limits.js';
import { placeKey, placeKeyPoint } from '../place.js';
import { daysIn, earlier, later } from '../ranges.js';
import { MOST_VALUE_BYTES, bytesOf } from '../storedSize.js';
import { FIRST_STORM_DAY } from '../stormDay.js';
import { UNCHECKED } from './address.js';
import { withEach } from './addresses.js';
import { newHailAfter, watchAfter } from './newHail.js';

export const STALE_MS = 15 * MINUTE_MS;
/** A phone's screen stands still while it weighs a reply, so whole histories come a few at a time. */
const WHOLE_HISTORIES_A_REQUEST = 25;
/** The rest of a stored value is room for all else that the most addresses can hold. */
const MOST_SUMMARY_BYTES = MOST_VALUE_BYTES * 0.4;

export const inBatches = (items, size = MAX_HISTORIES) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );

/** A recent is followed once its history has been opened. */
export const isFollowed = ({ isKept, watch }) => isKept || watch !== null;

export const isStale = ({ summary }, now) =>
  !summary || Math.abs(now - summary.fetchedAt) >= STALE_MS;

/** When a Summary that is no longer fresh was fetched: the time if that was today, else the date. */
export function staleSince({ fetchedAt }, now) {
  if (now - fetchedAt < STALE_MS) return undefined;
  const date = deviceDateOf(fetchedAt);
  return date === deviceDateOf(now) ? deviceClockOf(fetchedAt) : shortDate(date);
}

/** Made-up storms and real ones are never compared. */
export const onServer = (address, sample) =>
  address.watch && address.watch.sample !== sample ? { ...address, ...UNCHECKED } : address;

/** It grows when the server loads old years, which a short check would never see. */
function daysHeldBefore(history, day) {
  const { hail, radar } = coveredDays({ ...history, span: { to: addDays(day, -1) } });
  return daysIn(hail) + daysIn(radar);
}

const firstDayAsked = ({ question }) =>
  question ? later(stormDaysOf(question).from, FIRST_STORM_DAY) : FIRST_STORM_DAY;

/** Where a check must start. A first reply, as `history`, may show that it must start earlier. */
function firstDayToCheck(address, history) {
  const { watch, summary, checkedAt } = address;
  if (!watch) return FIRST_STORM_DAY;
  const [awaited] = watch.preliminary;
  const hasTurnedFinal = awaited?.from <= history?.coverage.finalThrough;
  const from = hasTurnedFinal ? earlier(awaited.from, watch.from) : watch.from;
  const hasGrown = history && daysHeldBefore(history, watch.from) > watch.daysHeld;
  return summary?.fetchedAt === checkedAt && !hasGrown
    ? from
    : earlier(from, firstDayAsked(address));
}

function summaryFrom(address, history) {
  const { summary, question } = address;
  const hasAllAsked = !history.span || history.span.from <= firstDayAsked(address);
  // The old one goes first, so that a server with less data takes nothing away.
  const updated = summary && summaryAfter(summary, history, question);
  return updated ?? (hasAllAsked ? summaryOf(history, question) : null);
}

/** An address with what a History of its pin says. An older one can only answer a new question. */
export function afterCheck(saved, history) {
  const { fetchedAt, coverage } = history;
  const address = onServer(saved, coverage.sample);
  if (!history.span && fetchedAt <= address.checkedAt) {
    return address.summary ? address : { ...address, summary: summaryFrom(address, history) };
  }
  const watch = watchAfter(address.watch, history);
  return {
    ...address,
    summary: summaryFrom(address, history),
    checkedAt: fetchedAt,
    newHail: newHailAfter(address, history, watch),
    watch: { ...watch, sample: coverage.sample, daysHeld: daysHeldBefore(history, watch.from) },
  };
}

/** `afterCheck` for a history that the user has before them. An older copy lacks the new hail. */
export function afterReading(address, history) {
  const checked = afterCheck(address, history);
  return checked.newHail?.fetchedAt <= history.fetchedAt ? { ...checked, newHail: null } : checked;
}

/** @returns {Promise<{ before: SavedAddress, after: SavedAddress }[]>} for those within the coverage */
async function checkBatch(addresses, fetchHistories) {
  const checks = [];
  let asks = addresses.map((before) => ({ before, from: firstDayToCheck(before) }));
  while (asks.length > 0) {
    const histories = await fetchHistories(
      asks.map(({ before, from }) => ({ ...placeKeyPoint(before.place), from })),
    );
    asks = asks.flatMap(({ before, from }, at) => {
      const history = histories[at];
      if (!history) return [];
      const after = afterCheck(before, history);
      const known = onServer(
        { ...before, summary: after.summary && before.summary },
        history.coverage.sample,
      );
      const needed = firstDayToCheck(known, history);
      if (needed < from) return [{ before, from: needed }];
      checks.push({ before, after });
      return [];
    });
  }
  return checks;
}

/**
 * Gives `takeIn` the checks of `addresses` as they come, so that a failure loses none before it.
 * Two requests are out at a time: one travels while the other's reply is weighed.
 * @param {(places: { lat, lon, from }[]) => Promise<(History | null)[]>} fetchHistories
 */
export async function checkEach(addresses, fetchHistories, takeIn) {
  const needsAll = (address) => firstDayToCheck(address) !== address.watch?.from;
  const batches = [
    ...inBatches(addresses.filter((address) => !needsAll(address))),
    ...inBatches(addresses.filter(needsAll), WHOLE_HISTORIES_A_REQUEST),
  ];
  async function work() {
    while (batches.length > 0) await takeIn(await checkBatch(batches.shift(), fetchHistories));
  }
  await Promise.all([work(), work()]);
}

// Every reply, and every date typed on a history, measures the whole list.
const sizes = new WeakMap();
const sizeOf = (summary) => sizes.get(summary) ?? sizes.set(summary, bytesOf(summary)).get(summary);

/** A figure can be fetched again, and must never make the list too large to read back. */
function withinRoom(addresses) {
  let bytes = 0;
  return withEach(addresses, (address) =>
    address.summary && (bytes += sizeOf(address.summary)) > MOST_SUMMARY_BYTES
      ? { ...address, summary: null }
      : address,
  );
}

/** Takes in `checks`, except where the pin, the question or the last check has changed meanwhile. */
export function withChecks(addresses, checks) {
  const byId = new Map(checks.map((check) => [check.before.id, check]));
  const checked = withEach(addresses, (address) => {
    const { before, after } = byId.get(address.id) ?? {};
    const isStill =
      before !== after &&
      placeKey(before.place) === placeKey(address.place) &&
      before.question === address.question &&
      before.watch === address.watch;
    if (!isStill) return address;
    const { summary, checkedAt, newHail, watch } = after;
    return { ...address, summary, checkedAt, newHail, watch };
  });
  return withinRoom(checked);
}
