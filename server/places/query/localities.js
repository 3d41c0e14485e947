// Joins the spans that agree on one place, in whatever order they come.
import { distanceMi } from '../../../core/geo.js';
import { leastBy } from '../gazetteer/grid.js';
import { EXACT, STARTED, TYPO } from '../gazetteer/nameIndex.js';
import { isLikelyTown } from '../gazetteer/townMatch.js';
import { townFits } from '../gazetteer/townNames.js';
import { isStreetWord } from '../names/words.js';
import { isBoundary } from './labels.js';
import { GREETINGS, NAMES } from './vocabulary.js';

/**
 * A town, county, state or ZIP, or several of them.
 * @typedef {object} Locality
 * @property {import('./placeSpans.js').PlaceSpan[]} parts
 * @property {number} start
 * @property {number} end
 * @property {object[]} towns the matches that suit the other parts; empty if none was typed
 * @property {object} [county] typed in place of a town or ZIP
 * @property {string[]} [states]
 * @property {object} [zip]
 * @property {boolean} zipDisagrees the ZIP is in another state than the typed one
 * @property {boolean} isFirm it is labelled, or two parts agree, which hardly happens by chance
 * @property {object} faults as in costs.js
 */

const MOST_WORDS_BETWEEN = 8;
const MOST_NEIGHBORS = 32;
const FAMOUS = 200_000;
const IN_VIEW_MI = 30;

export const isInView = (place, near) => Boolean(near) && distanceMi(place, near) < IN_VIEW_MI;

const partsByKind = (parts) => Object.fromEntries(parts.map((part) => [part.kind, part]));

/** The place that some parts name together; undefined if they cannot be one. */
function resolve(text, parts) {
  const { town, county, state, zip: code } = partsByKind(parts);
  const zip = code?.zip;
  const inState = (place) => !state || state.states.includes(place.state);
  const counties = county?.counties.filter(inState);
  const inCounty = ({ zips }) =>
    !county || counties.some(({ fips }) => zips.some((each) => each.county === fips));
  const named = town?.towns.filter(({ place }) => inState(place) && inCounty(place)) ?? [];
  if ((town && named.length === 0) || counties?.length === 0) return undefined;

  // The end of "White Bear Ave N, S" is not North, SC.
  if (town?.needsOthers && named[0].quality === EXACT && state?.isWhole === false) return undefined;
  const fitting = zip ? named.filter(({ place }) => townFits(place, zip)) : named;
  const zipDisagrees = Boolean(zip) && !inState(zip);
  const isInCounty =
    !zip ||
    !county ||
    counties.some((each) =>
      county.faults.bareCounty ? each.fips === zip.county || town : each.state === zip.state,
    );
  const oddZip =
    Boolean(code) && (!zip || zipDisagrees || !isInCounty || (town && fitting.length === 0));
  if (oddZip) {
    // A ZIP that disagrees is a slip only in its usual place, after something that is no chance.
    const before = parts.at(-2);
    const isSure = state
      ? town || !isStreetWord(text.words[state.start])
      : named.some(isLikelyTown);
    const isGuessed = state
      ? !state.isWhole || (zipDisagrees && town?.needsOthers)
      : before?.needsOthers;
    if (before?.end !== code.start || !isBoundary(text, code.end) || !isSure || isGuessed)
      return undefined;
  }
  const likeliest = ({ town: seat }) =>
    text.near ? distanceMi(seat, text.near) : -seat.population;
  return {
    towns: fitting.length > 0 ? fitting : named,
    county: county && !town && !zip ? leastBy(counties, likeliest) : undefined,
    states: state?.states,
    zip,
    zipDisagrees,
    oddZip,
  };
}

/** "410 Oak Dr, Indiana" is in the state, unless the map is on the town of that name. */
const outweighsState = ({ place, quality }, { states }, near) =>
  quality === EXACT &&
  (place.state === states[0] || place.population >= FAMOUS || isInView(place, near));

/** Whether a span with nothing to bear it out is rather a person, or a part of something else. */
function isOtherThing(text, span, spans) {
  const { words, breaks, colons, near } = text;
  const { kind, start, end } = span;
  if (span.needsOthers) return true;
  if (kind === 'zip') return false;
  if (GREETINGS.has(words[start - 1])) return true;
  if (kind === 'state') {
    const endsStreet = end === start + 1 && isStreetWord(words[start]) && words[start] !== 'mt';
    return !isBoundary(text, end) || colons.has(end) || (endsStreet && !breaks.has(start));
  }
  // A town gives way to a state that it is a word of, or that follows it and does not have it.
  const isOverruledBy = (state) =>
    state.start === end
      ? breaks.has(state.end) &&
        !colons.has(state.end) &&
        !(NAMES.has(words[end]) && text.stops.has(end))
      : state.end === end &&
        words[end - 1].length > 2 &&
        (state.start < start ||
          (state.start === start && !outweighsState(span.towns[0], state, near)));
  return kind === 'town' && spans.some((other) => other.isWhole && isOverruledBy(other));
}

function localityOf(text, parts, place, spans) {
  const { town, state, zip } = partsByKind(parts);
  const [{ start }, { end }] = [parts[0], parts.at(-1)];
  const quality = place.towns[0]?.quality;
  const isLongerName = (other) =>
    other.end === town.end &&
    other.start < town.start &&
    other.towns?.[0].quality === EXACT &&
    resolve(text, parts.with(parts.indexOf(town), other));
  const faults = Object.assign({}, ...parts.map((part) => part.faults), {
    oddZip: place.oddZip,
    wordsSkipped: parts.reduce((left, part) => left - (part.end - part.start), end - start),
    townStarted: quality === STARTED,
    townTypo: quality >= TYPO,
    splitsTown: Boolean(town) && spans.some(isLongerName),
  });
  const isLabelled =
    text.isLabel[start - 1] && /^(city|town|zip|zipcode|code)$/.test(text.words[start - 1]);
  // Eugene is in Lane County, and Eugene Lane is someone.
  const isChance = faults.stateMayBeWord || (faults.bareCounty && !state?.isWhole && !zip);
  const isFirm = (parts.length > 1 || (isLabelled && isBoundary(text, end))) && !isChance;
  return { parts, start, end, isFirm, faults, ...place };
}

/** The spans that may go on from a word: those beside it, or else the next that fills a cell. */
function spansAfter({ words, breaks, gap }, spans, end) {
  const later = spans.filter(({ start }) => start >= end && start <= end + MOST_WORDS_BETWEEN);
  const beside = later.filter(({ start }) => gap(end, start).words === 0);
  if (beside.length > 0 || !breaks.has(end)) return beside;
  const cells = later.filter((span) => breaks.has(span.start) && breaks.has(span.end));
  const passesNumber = words
    .slice(end, cells[0]?.start ?? end)
    .some((word) => /^\d{1,6}$/.test(word));
  return passesNumber ? [] : cells.filter(({ start }) => start === cells[0].start);
}

/** @returns {Locality[]} every way to join the spans, in the order of the text */
export function localitiesIn(text, allSpans) {
  function grown(parts, spans) {
    const place = resolve(text, parts);
    if (!place) return [];
    const longer = spansAfter(text, spans, parts.at(-1).end)
      .filter((next) => mayFollow(text, parts, next))
      .flatMap((next) => grown([...parts, next], spans));
    if (parts.length === 1 && isOtherThing(text, parts[0], spans)) return longer;
    return [localityOf(text, parts, place, spans), ...longer];
  }

  return allSpans.flatMap((span, nth) =>
    grown([span], allSpans.slice(Math.max(0, nth - MOST_NEIGHBORS), nth + MOST_NEIGHBORS)),
  );
}

/** Each kind comes once. A state or county leads its town only from a cell of its own. */
function mayFollow({ breaks }, parts, next) {
  const isName = next.kind === 'town' || next.kind === 'county';
  const mayLead = ({ kind, start, end }) =>
    kind === 'zip' ||
    kind === 'town' ||
    (breaks.has(start) && breaks.has(end) && breaks.has(next.end));
  return parts.every((part) => part.kind !== next.kind && (!isName || mayLead(part)));
}
