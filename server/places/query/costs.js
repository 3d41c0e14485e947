// The one table by which the ways to read a text are compared. Lower is likelier. What a street's
// name and numbers cost against the typed ones is added by `streets/`, on the same scale.

/** Whatever is found is left for the user to confirm. */
const GUESS = 1;
/** Unless the street tables bear it out, the street may be a name or a note, and is not repeated. */
const UNSURE_STREET = 2;
/** Unless they bear it out, the words may be no place, and nothing stands in. */
const UNSURE_PLACE = 4;

const FAULTS = {
  // The house number.
  severalHouses: [0, GUESS], // 412 & 414 Maple St
  afterUnitWord: [1, GUESS], // Apt 412 Maple St
  numberLast: [2.5], // Maple St 412
  box: [3], // PO Box 7
  houseApart: [8, UNSURE_STREET], // 68069 | Karen Lane
  otherNumber: [8, UNSURE_STREET], // Claim 88123 Pat Lane
  numberInUse: [12, UNSURE_STREET | UNSURE_PLACE], // the 9 of "412 Hwy 9 Pat Lane"

  // The street.
  rareSuffix: [0.2], // Fox Hollow
  noSuffix: [0.3], // S Wabasha
  unitFollows: [0.4], // Forest Rd | 211
  noName: [8, UNSURE_STREET | UNSURE_PLACE], // 412 N
  mayBePerson: [5, UNSURE_STREET], // Jane 412 Sam Houston
  startUnsure: [8, UNSURE_STREET], // Pat Maple St 412
  twoNumbers: [8, UNSURE_STREET], // 7 412 Maple St
  spansCells: [8, UNSURE_STREET | GUESS], // Burns | Ave
  mayBeWords: [14, UNSURE_STREET], // 2 miles down the road
  runsOn: [14, UNSURE_STREET], // Elm Court Pat Lane

  // The town, county, state and ZIP.
  township: [0, GUESS], // Norman Township, taken for Norman
  stateMayBeWord: [-1], // Gary in, which is not firm but better than Gary alone
  wordsSkipped: [0.01], // for each, as the City of Garland City AR
  splitsTown: [0.15], // the Saint Paul of West Saint Paul
  smallTown: [1.2], // Hertford, with no state and far from the map
  townStarted: [1.5, GUESS],
  townTypo: [2, GUESS],
  oddZip: [2, GUESS], // Tulsa OK 73069
  bareCounty: [5.5], // Perquimans NC
  fewLetters: [0, UNSURE_PLACE], // 412 Maple St No

  // How the two belong together.
  placeFirst: [0.5], // Norman OK, 412 Maple St
  alone: [7], // 412 Maple St, Norman
  ledByIn: [-2], // 412 Maple St in Norman
  mayBeName: [4], // we are at 412 Maple St, Susan
  mayBeId: [12], // 412 Maple St | 44847, far from the map
  apart: [6, GUESS], // 412 Maple St, Pat Smith, Norman OK
  unmoored: [2, UNSURE_STREET], // wants 2 bids Pat Lane, Acme, Norman OK
  inSignature: [5], // look at 412 Maple St, Pat Smith, Tulsa OK
  adrift: [11, GUESS], // 412 Maple St, Pat Smith, Norman
  wordsBetween: [0.1], // for each
  proseBetween: [2], // for each, up to four
  amongWords: [4, UNSURE_PLACE | GUESS], // 412 Maple St, Austin Wilson
  anothers: [8, UNSURE_PLACE | GUESS], // it follows another street
  takesSuffix: [12, UNSURE_PLACE], // 412 Maple | Lane OK
  nowhere: [16, UNSURE_PLACE | GUESS], // 412 Maple St
};

/** The street tables may overrule a place that the text favors by this much, and no more. */
export const TABLES_SAY = 5;
/** Added where the tables have the street but not the house, and where they have neither. */
export const STREET_ONLY = 20;
export const NOT_FOUND = 40;
/** A rival is ruled out when it costs this much more. */
export const CLEAR_MARGIN = 2;

/** @param {Record<string, boolean | number>[]} lists faults, with whether or how often each applies */
export function priceOf(...lists) {
  let [cost, effects] = [0, 0];
  for (const faults of lists)
    for (const name in faults) {
      if (!faults[name]) continue;
      cost += FAULTS[name][0] * faults[name];
      effects |= FAULTS[name][1];
    }
  return {
    cost,
    isGuess: Boolean(effects & GUESS),
    isSureStreet: !(effects & UNSURE_STREET),
    isSurePlace: !(effects & UNSURE_PLACE),
  };
}
