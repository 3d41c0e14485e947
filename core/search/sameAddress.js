// Whether two searches were for one address. In doubt they were not: a twin is a nuisance, but two
// houses taken for one share a claim.
import { distanceMi } from '../geo.js';
import { addressOf, placeKey } from '../place.js';
import { isFinerThan } from './pins.js';
import { plainSpelling } from './searchText.js';
import { isDirection } from './spellings.js';

/** A new street table shifts a house along its block. Under another town's name it does not move. */
const SAME_HOUSE_MI = { sameTown: 0.25, otherTown: 0.03 };

const ZIP_AT_END = / (\d{5})$/;

/** One street can be both "W Cottage Ave" and "Cottage Ave W". With two directions, their order counts. */
function lineOf(address) {
  const words = plainSpelling(address.split(',')[0]).split(' ');
  const isLone = words.length > 3 && words.filter(isDirection).length === 1;
  if (isLone && isDirection(words[1])) words.push(...words.splice(1, 1));
  return words.join(' ');
}

/** A stand-in's `line` runs on into its town where only the streets can say which words are whose. */
function partsOf(place) {
  const whole = plainSpelling(addressOf(place));
  return {
    line: lineOf(addressOf(place)),
    town: addressOf(place).replace(/^[^,]*/, ''),
    withTown: whole.replace(ZIP_AT_END, ''),
    zip: ZIP_AT_END.exec(whole)?.[1],
  };
}

function isSameHouse(a, b) {
  const [one, other] = [partsOf(a), partsOf(b)];
  if (a.precision === 'address' && b.precision === 'address' && !a.sample === !b.sample) {
    const mostMi = SAME_HOUSE_MI[one.town === other.town ? 'sameTown' : 'otherTown'];
    return one.line === other.line && distanceMi(a, b) <= mostMi;
  }
  const isSpelledAlike = one.withTown === other.withTown;
  if (!one.zip || !other.zip) return isSpelledAlike;
  return one.zip === other.zip && (isSpelledAlike || one.line === other.line);
}

const searchedFor = ({ place }) => place.origin ?? place;

/** The same for twins, and for few others. */
function roughKeyOf({ place, unit }) {
  const house = addressOf(place);
  return house ? `${/\d+/.exec(house)} ${unit}` : `${placeKey(place)} ${place.label}`;
}

/** For two SavedAddresses. A stand-in for a house that was not read is the twin of none. */
export function isSameAddress(a, b) {
  if (roughKeyOf(a) !== roughKeyOf(b)) return false;
  if (!addressOf(a.place)) return !a.place.standIn && !b.place.standIn;
  return isSameHouse(searchedFor(a), searchedFor(b));
}

/** Returns `twinOf(address)`, which finds the first of `addresses` that is the same. */
export function twinFinder(addresses) {
  const alike = new Map(addresses.map((address) => [roughKeyOf(address), []]));
  for (const address of addresses) alike.get(roughKeyOf(address)).push(address);
  return (address) => alike.get(roughKeyOf(address))?.find((each) => isSameAddress(each, address));
}

/**
 * Of two pins for one address, the one to have: `saved` if the user placed it or it is more exact.
 * A demo's made-up point gives way to whatever a real server finds.
 */
export function betterPin(saved, found) {
  if (saved.sample && !found.sample) return found;
  return saved.placedBy === 'hand' || isFinerThan(found, saved) ? saved : found;
}
