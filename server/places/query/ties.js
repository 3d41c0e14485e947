// What speaks against a Locality being a StreetLine's, as faults for costs.js.
import { distanceMi } from '../../../core/geo.js';
import { isLikelyTown } from '../gazetteer/townMatch.js';
import { isPlainSuffix } from '../names/streetName.js';
import { SUFFIXES } from '../names/words.js';
import { overlap } from './cells.js';
import { priceOf } from './costs.js';
import { isBoundary } from './labels.js';
import { isInView } from './localities.js';
import { BARE, CLOSED, PLAIN } from './streetLines.js';
import { LEADS_IN, LEADS_TO_TOWN, NAMES, isProse } from './vocabulary.js';

const MOST_BETWEEN = 20;
const MOST_PROSE = 4;
const FAR_MI = 200;

export const gapBetween = ({ gap }, line, { start, end }) =>
  start < line.start ? gap(end, line.start) : gap(line.end, start);

/** The Austin of "412 Maple St - Austin", but not of "412 Maple St, Austin" or with the map there. */
function mayBePerson(
  { words, breaks, stops, near },
  { start, end, towns: [town], states, faults },
  follows,
) {
  const word = words[states ? end - 1 : start];
  if (!NAMES.has(word) && !isProse(word)) return false;
  if (!town || !isLikelyTown(town) || faults.townStarted) return true;
  const isAfterComma = follows && breaks.has(start) && !stops.has(start) && breaks.has(end);
  return end === start + 1 && !isAfterComma && !isInView(town.place, near);
}

/** For a town, state or ZIP that has no second part to bear it out. */
function loneFaults(text, line, locality, gap) {
  const { words, breaks, stops } = text;
  const { start, end, towns, zip, states, faults } = locality;
  const follows = gap.words === 0 && start >= line.start;
  const ledByIn = LEADS_TO_TOWN.has(words[start - 1]);
  const smallTown = towns.length > 0 && !states && !isLikelyTown(towns[0]);
  const isName = mayBePerson(text, locality, follows);
  const isUnlikely = (smallTown && end === start + 1) || priceOf(faults).isGuess;
  const isWeak = !ledByIn && (isName || isUnlikely);
  const isSignedOff =
    isWeak &&
    (stops.has(start) ? isName || Boolean(text.near) : isName && isUnlikely && line.start > 0);
  const starts = follows
    ? !isSignedOff && (breaks.has(start) || !isWeak || line.ending !== BARE)
    : ledByIn || (!isWeak && breaks.has(start) && !NAMES.has(words[start]));
  const ends = breaks.has(end) || (!isWeak && isBoundary(text, end) && !/^\d/.test(words[end]));
  // "412 Maple St, Nowheresville, MI".
  const followsHamlet =
    !follows && start > line.start && !towns[0] && !zip && !isWeak && !gap.prose;
  return {
    smallTown,
    ledByIn,
    alone: follows,
    apart: followsHamlet,
    adrift: !follows && !followsHamlet,
    mayBeName: isWeak && follows,
    amongWords: faults.stateMayBeWord ? !follows : faults.bareCounty || !(zip || (starts && ends)),
  };
}

/** A town on a line of its own, well after a street in a sentence, may be the writer's. */
const isInSignature = ({ words, breaks, isLabel }, line, { start }, gap) =>
  start > line.start &&
  gap.words > 1 &&
  LEADS_IN.has(words[line.start - 1]) &&
  breaks.has(start) &&
  !isLabel[line.start - 1] &&
  !isLabel[start - 1];

/** @param {import('./streetLines.js').StreetLine[]} others the text's other addresses */
export function tieFaults(text, line, locality, others) {
  const { words, stops, near } = text;
  const { start, zip, parts } = locality;
  const gap = gapBetween(text, line, locality);
  const placeFirst = start < line.start;
  const follows = gap.words === 0 && !placeFirst;
  // "Marshall, Virginia" before a street is rather who lives there.
  const isPerson =
    placeFirst && !zip && parts.some((part) => part.states && NAMES.has(words[part.start]));
  const isFirm = (locality.isFirm && !isPerson) || (zip && follows);
  const isSuffix = isFirm ? isPlainSuffix(words[start]) : SUFFIXES.has(words[start]);
  const isClaimedBy = (other) =>
    other.end <= start
      ? !follows && text.gap(other.end, start).words === 0
      : !locality.isFirm &&
        other.ending === CLOSED &&
        (line.ending < CLOSED || text.breaks.has(start)) &&
        overlap(other, locality);
  return {
    placeFirst,
    mayBeId:
      isFirm && !locality.isFirm && stops.has(start) && near && distanceMi(zip, near) > FAR_MI,
    takesSuffix: line.isCutShort && line.ending < PLAIN && isSuffix && parts[0].end === start + 1,
    inSignature: isFirm && isInSignature(text, line, locality, gap),
    wordsBetween: Math.min(gap.words, MOST_BETWEEN),
    proseBetween: Math.min(gap.prose, MOST_PROSE),
    anothers: others.some(isClaimedBy),
    ...(isFirm ? { apart: gap.words > 0 } : loneFaults(text, line, locality, gap)),
  };
}
