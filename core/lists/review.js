// What keeping a pasted list would do, before anything is saved.
import { addressOf } from '../place.js';
import { addressFrom, claimLine, joined, overwritten } from '../search/address.js';
import { MOST_KEPT, keptOf } from '../search/addresses.js';
import { twinFinder } from '../search/sameAddress.js';
import { cleanQuery } from '../search/searchText.js';
import { linesOf } from './pastedText.js';

/**
 * @typedef {object} ListLine
 * @property {number} line
 * @property {string} pasted
 * @property {'found' | 'standIn' | 'unsure' | 'none'} kind as it was read, whatever the user has done
 * @property {{ lossDate?: string, claimNumber?: string }} details which outlast a correction
 * @property {string} [unreadDate] what stands where a date of loss may be meant
 * @property {Place | null} result
 * @property {SavedAddress | null} address the result, unsaved
 * @property {boolean} isTaken
 *
 * @typedef {{ result?: Place, isTaken?: boolean }} LineEdit what the user has made of a line
 */

/** A ZIP or a town that stands in for no house could be told from no other in the kept list. */
export const isKeepable = (place) => Boolean(addressOf(place)) || place.precision === 'point';

export const lossLine = (address) =>
  [address.question?.label, claimLine(address)].filter(Boolean).join(' · ');

function kindOf({ place, unsure }) {
  if (!place || !isKeepable(place)) return 'none';
  if (place.standIn && !unsure) return 'standIn';
  return place.clear ? 'found' : 'unsure';
}

const detailsOf = ({ lossDate, claimNumber }) => ({
  ...(lossDate && { lossDate }),
  ...(claimNumber && { claimNumber }),
});

/** A kept address shows no doubt, so a guess is taken only on the user's word. */
function lineOf(row, texts, edit) {
  const { line, lastLine = line, place, unreadDate } = row;
  const kind = kindOf(row);
  const result = edit?.result ?? (kind === 'none' ? null : place);
  return {
    line,
    pasted: cleanQuery(texts.slice(line - 1, lastLine).join('\n')).replace(/[\n\t]+/g, ', '),
    kind,
    details: detailsOf(place ?? row),
    unreadDate,
    result,
    address: result && addressFrom(result),
    isTaken: edit?.isTaken ?? (kind === 'found' || kind === 'standIn'),
  };
}

/** The lines of one address, made one wherever they do not contradict each other. */
function accountsOf(lines) {
  const accounts = [];
  for (const { line, result, address } of lines) {
    const same = accounts.find((each) => overwritten(each.address, address).length === 0);
    if (!same) accounts.push({ line, result, address });
    else {
      same.address = joined(same.address, address);
      const details = { ...detailsOf(same.result), ...detailsOf(result) };
      same.result = { ...same.address.place, unit: result.unit, ...details };
    }
  }
  return accounts;
}

/** Each way that an address could end up. The first loses nothing that is saved. */
function versionsOf(saved, lines) {
  const accounts = accountsOf(lines);
  if (!saved) return accounts;
  const agrees = ({ address }) => overwritten(saved, address).length === 0;
  const [{ result, address }] = accounts;
  const asSaved = { line: null, result: { ...address.place, unit: result.unit }, address: saved };
  const first = accounts.find(agrees) ?? asSaved;
  return [first, ...accounts.filter((account) => account !== first)].map((version) => ({
    ...version,
    address: joined(saved, version.address),
  }));
}

function housesOf(taken, addresses, choices) {
  const twinOf = twinFinder([...addresses, ...taken.map(({ address }) => address)]);
  const linesByTwin = new Map();
  for (const line of taken) {
    const twin = twinOf(line.address);
    if (!linesByTwin.has(twin)) linesByTwin.set(twin, []);
    linesByTwin.get(twin).push(line);
  }
  return [...linesByTwin].map(([twin, lines]) => {
    const [{ line }] = lines;
    const versions = versionsOf(twin.id && twin, lines);
    const chosen = versions.find((version) => version.line === choices[line]) ?? versions[0];
    return { line, versions, chosen, isKept: twin.isKept };
  });
}

/**
 * @param {{ text: string, rows: object[] }} list with the rows that the server read in it
 * @param {SavedAddress[]} addresses
 * @param {{ edits?: Record<number, LineEdit>, choices?: Record<number, number | null> }} decisions
 *   `choices` maps the `line` of one of the `disputes` to that of its chosen version
 * @returns the `results` are those to keep, and `excess` is how many of them there is no room for
 */
export function reviewOf({ text, rows }, addresses, { edits = {}, choices = {} } = {}) {
  const texts = linesOf(text);
  const lines = rows.map((row) => lineOf(row, texts, edits[row.line]));
  const taken = lines.filter(({ isTaken }) => isTaken);
  const houses = housesOf(taken, addresses, choices);
  const newCount = houses.filter(({ isKept }) => !isKept).length;
  return {
    lines,
    disputes: houses.filter(({ versions }) => versions.length > 1),
    results: houses.map(({ chosen }) => chosen.result),
    leftOutCount: lines.length - taken.length,
    unreadCount: taken.filter(({ unreadDate }) => unreadDate).length,
    repeatCount: taken.length - houses.length,
    keptCount: houses.length - newCount,
    excess: Math.max(0, keptOf(addresses).length + newCount - MOST_KEPT),
  };
}
