import { stormDaysOf } from '../../../core/history/asked.js';
import { summaryOf } from '../../../core/history/summary.js';
import { placeKey, placeKeyPoint } from '../../../core/place.js';
import { withEach } from '../../../core/search/addresses.js';
import {
  afterCheck,
  afterReading,
  checkEach,
  inBatches,
  isFollowed,
  isStale,
  onServer,
  withChecks,
} from '../../../core/search/checking.js';
import { fetchHistories } from '../../api/histories';
import { addressesRecord } from './addressesRecord';
import { loadHistory, savedIndexRecord } from './savedHistories';

const takeIn = (checks) => addressesRecord.update((addresses) => withChecks(addresses, checks));

/** Checks the stale addresses, or `all` that are followed. */
export async function checkAddresses({ all, signal }) {
  const followed = (await addressesRecord.load()).filter(isFollowed);
  const due = followed.filter((address) => all || isStale(address, Date.now()));
  await checkEach(due, (places) => fetchHistories(places, signal), takeIn);
  return due.length;
}

/** The user has the `history` of `address` before them. */
export const noteRead = (address, history) =>
  takeIn([{ before: address, after: afterReading(address, history) }]);

/** Resolves to `[address, history]` for each of `addresses` that has a saved history. */
async function withSavedHistories(addresses, sample) {
  const index = await savedIndexRecord.load();
  const keys = new Set(index.filter((entry) => entry.sample === sample).map(({ key }) => key));
  const pairs = addresses
    .filter(({ place }) => keys.has(placeKey(place)))
    .map(async (address) => [address, await loadHistory(placeKey(address.place), sample)]);
  return (await Promise.all(pairs)).filter(([, history]) => history);
}

/** Drops the figures that came from the other kind of server. */
export const keepFiguresOf = (sample) =>
  addressesRecord.update((all) => withEach(all, (address) => onServer(address, sample)));

/** Gives each address that has no figure the one in its saved history. It asks no server. */
export async function answerFromSaved(sample) {
  const unanswered = (await addressesRecord.load()).filter(({ summary }) => !summary);
  const pairs = await withSavedHistories(unanswered, sample);
  await takeIn(pairs.map(([before, history]) => ({ before, after: afterCheck(before, history) })));
}

// Both answer one question for many addresses, with a Summary for each placeKey, and store nothing.

export async function savedAnswers(addresses, question, sample) {
  const pairs = await withSavedHistories(addresses, sample);
  return new Map(
    pairs.map(([{ place }, history]) => [placeKey(place), summaryOf(history, question)]),
  );
}

export async function fetchAnswers(addresses, question, signal) {
  const points = new Map(addresses.map(({ place }) => [placeKey(place), placeKeyPoint(place)]));
  const answers = new Map();
  for (const batch of inBatches([...points.values()])) {
    const places = batch.map((point) => ({ ...point, ...stormDaysOf(question) }));
    for (const [at, history] of (await fetchHistories(places, signal)).entries()) {
      if (history) answers.set(placeKey(batch[at]), summaryOf(history, question));
    }
  }
  return answers;
}
