import { STATES } from '../states.js';

const CONTACT_DETAILS = /\S+@\S+|https?:\S+|(\+?1[\s.-]?)?\(?\b\d{3}\)?[\s.-]?\d{3}[\s.-]?\d{4}\b/g;
const STREET_TYPE =
  'st|street|ave?|avenue|rd|road|dr|drive|ln|lane|blvd|boulevard|ct|court|cir|circle|way|pl|place|ter|terrace|trl|trail|pkwy|parkway|loop';
const ROUTE = '(hwy|highway|route|rte|cr|fm|sr|us|box)\\.? \\d+';
const WORD = "([a-z][\\w'’.-]*|\\d+(st|nd|rd|th))";
const HOUSE = '(?<![\\w#-])([nsew]\\d+ ?[nsew])?\\d{1,6}(-\\d{1,4})?[a-z]?( 1/2)?';
const STREET = `(( ${WORD}){0,2}? ${ROUTE}|( ${WORD}){1,4}? (${STREET_TYPE})\\b\\.?( [ns][ew]?\\b| [ew]\\b)?)`;
const STATE = STATES.flatMap(({ code, name }) => [name, code]).join('|');
const TOWN = `(,? ${WORD}){0,5}?,? (\\d{5}|(${STATE})\\b(,? \\d{5})?)(?=$|[\\s,.-])`;

// The surest first.
const SHAPES = [
  `${HOUSE}${STREET}${TOWN}`,
  // Typed, not pasted: the few words after the street are its town.
  `^${HOUSE}${STREET}(,? ${WORD}){1,3}$`,
  `${HOUSE}${STREET}`,
  `${HOUSE} ${WORD}${TOWN}`,
  `${HOUSE}( ${WORD}| \\d+){1,4}`,
].map((shape) => new RegExp(shape, 'i'));

/**
 * The address within a text that version 1 of the recents stored as it was pasted. It has no
 * tables to go by, since a migration must work offline.
 */
export function addressWithin(text) {
  const rest = text.replace(CONTACT_DETAILS, ',').replace(/\s+/g, ' ');
  const [address] = SHAPES.map((shape) => shape.exec(rest)).find(Boolean) ?? [rest];
  return address.replace(/^[\s,]+|[\s,]+$/g, '');
}
