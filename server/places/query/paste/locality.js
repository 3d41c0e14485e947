import { distanceMi } from '../../../../core/geo.js';
import { leastBy } from '../../gazetteer/grid.js';
import { townFits } from '../../gazetteer/townNames.js';
import { inFull, keyOf, isStreetWord } from '../../names/words.js';
import { stateAt, zipOf } from '../ending.js';
import { isReference } from '../house.js';
import { streetEnds } from '../streetEnds.js';

/**
 * A run of words that says where: a town, county, state or ZIP, or several of them.
 * @typedef {object} Locality
 * @property {number} start
 * @property {number} end
 * @property {string[]} words its town, state and ZIP, in that order
 * @property {boolean} hasTown
 * @property {boolean} hasZip
 * @property {import('../../gazetteer/countyNames.js').NamedCounty} [county] if that is all there is
 * @property {boolean} isFirm two parts agree, which hardly happens by chance
 * @property {boolean} mayBeProse its state is a word too, as in "hope in time"
 * @property {boolean} binds it has a state or ZIP that is unlikely to be anything else
 * @property {boolean} isGuess a township was taken for the town of its name, or a county has no state
 * @property {boolean} isLed words before the town, such as "in", part it from the street
 */

const MOST_NAME_WORDS = 6;
const KIND_OF_TOWN = /^(city|town|village|borough)$/;
const TOWNSHIP = /^(township|twp)$/;
const COUNTY = /^(county|parish|co|cnty|cty)$/;
const ZIP_LABEL = /^(zip|postal|post)(code)?$/;
const EVERYDAY = /^(in|or|me|hi)$/;
const ARTICLE = /^(the|an?|my|our|your|his|her|their)$/;
const AMBIGUOUS = /^(in|or|me|hi|ok|oh|ms|al|co|id|la|de|pa|ma|md|ct|ne|mt|fl|pr)$/;

/** The place after the "in", "City of" or "City:" that may lead up to a town. */
function afterLead({ words, breaks }, start) {
  const at = words[start] === 'in' ? start + 1 : start;
  if (!KIND_OF_TOWN.test(words[at])) return at;
  if (words[at + 1] === 'of') return at + 2;
  return /^(city|town)$/.test(words[at]) && breaks.includes(at + 1) ? at + 1 : at;
}

function afterTownship(words, end) {
  const at = words[end] === 'charter' ? end + 1 : end;
  return TOWNSHIP.test(words[at]) ? at + 1 : end;
}

function zipAt(gazetteer, words, from) {
  const at = ZIP_LABEL.test(words[from])
    ? from + 1 + Number(/^(code|is)$/.test(words[from + 1]))
    : from;
  const code = at === from && isReference(words, at) ? undefined : zipOf(words[at]);
  return code && { code, place: gazetteer.zipWithCode(code), end: at + 1 };
}

const labeledStateAt = (words, at) => stateAt(words, words[at] === 'state' ? at + 1 : at);

function townsAt({ townIndex }, { words, breaks }, at) {
  const found = [];
  let key = '';
  for (let end = at + 1; end <= Math.min(words.length, at + MOST_NAME_WORDS); end += 1) {
    key += inFull(words[end - 1]);
    const places = townIndex.named(key);
    if (!places) break;
    if (places.length > 0) found.push({ places, words: words.slice(at, end), end });
    if (breaks.includes(end)) break;
  }
  return found;
}

/** A county goes by its bare name only before its state. With no state, the map chooses. */
function countyAt({ gazetteer, query: { words }, near }, from) {
  const at = words[from] === 'county' ? from + 1 : from;
  for (let end = at + 1; end <= Math.min(words.length, at + 3); end += 1) {
    const places = gazetteer.countiesNamed(keyOf(words.slice(at, end)));
    if (!places) continue;
    const inState = (next) =>
      places.find(({ state }) => state === labeledStateAt(words, next)?.code);
    if (COUNTY.test(words[end]) && (words[end] !== 'co' || inState(end + 1))) {
      const likeliest = leastBy(places, ({ town }) =>
        near ? distanceMi(town, near) : -town.population,
      );
      return { place: labeledStateAt(words, end + 1) ? inState(end + 1) : likeliest, end: end + 1 };
    }
    if (inState(end)) return { place: inState(end), end, isBare: true };
  }
}

/** The state and the ZIP at `from`, in either order. */
function stateAndZipAt(gazetteer, query, from, zipBefore) {
  const { words } = query;
  const zipFirst = zipBefore ?? zipAt(gazetteer, words, from);
  const state = labeledStateAt(words, Math.max(from, zipFirst?.end ?? 0));
  const zip = zipFirst ?? (state && zipAt(gazetteer, words, state.end));
  if (!state || !zip || zip.place?.state === state.code) return { state, zip };
  // Where they disagree, the state may be a word: "Oak Ct 55106", "55106 in the back".
  if (zipFirst) return { zip };
  if (zip.place && isStreetWord(state.words[0])) return {};
  // In "Milton FL 12345 Munson Hwy" the digits are the house's, and in "FL 88123456" a claim's.
  const isOthers = /^\d{6}/.test(words[zip.end - 1]) || streetEnds(query, zip.end).length > 0;
  return isOthers ? { state } : { state, zip };
}

function readWith(text, start, town, zipBefore) {
  const { gazetteer, query } = text;
  const { words, breaks } = query;
  const afterTown = town.places ? afterTownship(words, town.end) : town.end;
  const county = countyAt(text, afterTown);
  const { state, zip } = stateAndZipAt(gazetteer, query, county?.end ?? afterTown, zipBefore);
  const end = Math.max(afterTown, county?.end ?? 0, state?.end ?? 0, zip?.end ?? 0);
  const inState = (town.places ?? []).filter((place) => !state || place.state === state.code);
  const fitsZip = Boolean(zip?.place) && inState.some((place) => townFits(place, zip.place));
  const zipInState = Boolean(state) && zip?.place?.state === state.code;
  if (end === start || (town.places && inState.length === 0)) return undefined;
  if (zipBefore && !fitsZip && !(zipInState && (!town.places || isStreetWord(words[start - 1]))))
    return undefined;
  const isCounty = town.places
    ? inState.some(({ zips }) => zips.some((each) => each.county === county?.place?.fips))
    : breaks.includes(start) || isStreetWord(words[start - 1]);
  if (county?.isBare && !isCounty) return undefined;

  const stateEndsClause = state && (breaks.includes(state.end) || state.end === words.length);
  const mayBeProse =
    Boolean(state) &&
    !zip &&
    EVERYDAY.test(state.words[0]) &&
    !stateEndsClause &&
    !breaks.includes(state.end - 1);
  const isSentence = mayBeProse && ARTICLE.test(words[end]);
  const onlyCounty = town.places || zip ? undefined : county?.place;
  const townWords = town.words ?? (state?.code === 'DC' && !zip ? ['washington'] : []);
  const hasTown = townWords.length > 0;
  const stateWords = state?.words ?? (onlyCounty ? [onlyCounty.state.toLowerCase()] : []);
  return {
    start,
    end,
    words: [...townWords, ...stateWords, ...(zip ? [zip.code] : [])],
    hasTown,
    county: onlyCounty,
    isFirm: Boolean(onlyCounty || fitsZip || zipInState || (hasTown && state && !isSentence)),
    mayBeProse,
    hasZip: Boolean(zip?.place),
    binds: Boolean(
      zip?.place ||
      (state && (zip || !AMBIGUOUS.test(state.words.join('')))) ||
      (stateEndsClause && breaks.includes(start)),
    ),
    isGuess: afterTown > town.end || Boolean(onlyCounty && !state),
  };
}

// "Lincoln NE" is the town before it is the county.
const rankOf = ({ isFirm, start, end, hasTown }) =>
  (isFirm ? 100 : 0) + 2 * (end - start) + hasTown;

/** @returns {Locality | undefined} the fullest that starts at this word */
export function localityAt(text, start) {
  const { gazetteer, query } = text;
  const { words } = query;
  const zip = zipAt(gazetteer, words, start);
  const led = afterLead(query, start);
  const starts = [[start], led > start && [led], zip && [zip.end, zip]];
  let best;
  for (const [at, zipBefore] of starts.filter(Boolean)) {
    for (const town of [{ end: at }, ...townsAt(gazetteer, query, at)]) {
      const found = readWith(text, start, town, zipBefore);
      // "55106 Saint Paul Ave" is a house.
      const namesStreet = zipBefore && found?.end === town.end && isStreetWord(words[town.end]);
      if (found?.words.length > 0 && !namesStreet && (!best || rankOf(found) > rankOf(best)))
        best = { ...found, isLed: at > start };
    }
  }
  return best;
}

export const withLocalities = (text) => ({
  ...text,
  localities: text.query.words.map((word, at) => localityAt(text, at)),
});
